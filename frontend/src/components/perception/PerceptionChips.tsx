import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Button from '@/components/common/Button';
import Chip from '@/components/common/Chip';
import type { IconName } from '@/components/common/Icon';
import { STATUS_APPEARANCES } from '@/components/perception/statusAppearance';
import type { LightState } from '@/domain/perception/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { Tone } from '@/styles/theme';

const LIGHT_APPEARANCES: Record<LightState['state'], { icon: IconName; tone: Tone }> = {
  red: { icon: 'human-male', tone: 'danger' },
  green: { icon: 'walk', tone: 'primary' },
  unknown: { icon: 'traffic-light-outline', tone: 'neutral' },
};

export default function PerceptionChips(): ReactNode {
  const { t } = useFormatter();
  const { perception, permissions } = useServices();
  const status = useStore(perception.store, (state) => state.status);
  const light = useStore(perception.store, (state) => state.light);
  if (status === 'idle') return null;

  const { icon, tone, chip } = STATUS_APPEARANCES[status];
  const label = t(`perception.detectionChip.${chip}`);
  // The camera tile explains a status only to the eye.
  const explanation = status === 'on' ? [] : [t(`perception.explanation.${status}`)];
  return (
    <>
      <Chip
        icon={icon}
        tone={tone}
        label={label}
        accessibleName={[label, ...explanation].join('\n')}
      />
      {light && <Chip {...LIGHT_APPEARANCES[light]} label={t(`perception.lightChip.${light}`)} />}
      {status === 'noPermission' && (
        <Button
          size="small"
          icon="camera"
          label={t('perception.allowCamera')}
          onPress={() => void permissions.request('camera')}
        />
      )}
    </>
  );
}
