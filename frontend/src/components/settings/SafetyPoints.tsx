import type { ReactNode } from 'react';

import PointList from '@/components/settings/PointList';
import { useFormatter } from '@/hooks/useFormatter';

export default function SafetyPoints(): ReactNode {
  const { t } = useFormatter();
  const texts = t('settings.notice', { returnObjects: true });
  return (
    <PointList
      points={[
        { icon: 'human-white-cane', ...texts.aids },
        { icon: 'traffic-light', ...texts.crossing },
        { icon: 'camera-outline', ...texts.obstacles },
        { icon: 'ear-hearing', ...texts.position },
      ]}
    />
  );
}
