import type { ReactNode } from 'react';

import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import { CATEGORY_ICONS } from '@/components/plan/categoryIcons';
import PendingRow from '@/components/scene/PendingRow';
import { useFormatter } from '@/hooks/useFormatter';
import { formatHeading, formatSpokenLandmark } from '@/i18n/scene/formatScene';
import type { SurroundingsReport } from '@/services/scene/surroundings';

const MISSING_ICONS = { location: 'crosshairs-off', map: 'cloud-off-outline' } as const;

type Props = { report: SurroundingsReport | null };

export default function SurroundingsCard({ report }: Props): ReactNode {
  const formatter = useFormatter();
  const { t, formatShortDistance } = formatter;
  if (!report) {
    return (
      <Card>
        <PendingRow label={t('scene.locating')} />
      </Card>
    );
  }

  const { streetName, headingDeg, landmarks, missing } = report;
  return (
    <Card>
      <ListRow
        icon="compass-outline"
        title={streetName ?? t('scene.streetUnknown')}
        subtitle={formatHeading(formatter, headingDeg)}
      />
      {landmarks.map((landmark) => (
        <ListRow
          key={landmark.name}
          icon={CATEGORY_ICONS[landmark.category]}
          title={landmark.name}
          subtitle={t(`scene.landmark.${landmark.side}`, {
            distance: formatShortDistance(landmark.distanceM),
          })}
          label={formatSpokenLandmark(formatter, landmark)}
        />
      ))}
      {missing && (
        <ListRow
          icon={MISSING_ICONS[missing]}
          tone="warning"
          title={t(`scene.missing.${missing}`)}
        />
      )}
      {!missing && landmarks.length === 0 && (
        <ListRow icon="map-marker-off" title={t('scene.noLandmarks')} />
      )}
    </Card>
  );
}
