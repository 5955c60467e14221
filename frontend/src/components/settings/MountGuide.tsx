import type { ReactNode } from 'react';

import PointList from '@/components/settings/PointList';
import WalkerIllustration from '@/components/settings/WalkerIllustration';
import { useFormatter } from '@/hooks/useFormatter';

export default function MountGuide(): ReactNode {
  const { t } = useFormatter();
  const texts = t('settings.mount', { returnObjects: true });
  return (
    <>
      <WalkerIllustration scene="mount" />
      <PointList
        points={[
          { icon: 'cellphone', ...texts.upright },
          { icon: 'camera-outline', ...texts.clear },
          { icon: 'lock-outline', ...texts.pocket },
        ]}
      />
    </>
  );
}
