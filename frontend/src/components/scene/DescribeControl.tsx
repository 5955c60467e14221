import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import ControlTile from '@/components/common/ControlTile';
import DescribeModal from '@/components/scene/DescribeModal';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

/** The tile, and the modal that it, a nod or a voice command opens. */
export default function DescribeControl(): ReactNode {
  const { t } = useFormatter();
  const { sceneDescription } = useServices();
  const description = useStore(sceneDescription.store);
  return (
    <>
      <ControlTile
        icon="eye"
        tone="accent"
        label={t('scene.describe')}
        onPress={sceneDescription.open}
      />
      {description && <DescribeModal description={description} />}
    </>
  );
}
