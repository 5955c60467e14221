import { memo, type ReactNode } from 'react';

import ControlTile from '@/components/common/ControlTile';
import WrapRow from '@/components/common/WrapRow';
import MarkHazardControl from '@/components/routes/MarkHazardControl';
import SaveRecordingButton from '@/components/routes/SaveRecordingButton';
import DescribeControl from '@/components/scene/DescribeControl';
import DoneButton from '@/components/walk/DoneButton';
import EndWalkControl from '@/components/walk/EndWalkControl';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/styles/theme';

type Props = { hasArrived: boolean };

/** Memoized, because Navigate renders for every location fix. */
export default memo(function WalkControls({ hasArrived }: Props): ReactNode {
  const { t } = useFormatter();
  const { navigationSession } = useServices();

  return (
    <>
      <WrapRow gap={spacing.md}>
        <DescribeControl />
        <MarkHazardControl />
        {!hasArrived && (
          <>
            <ControlTile
              icon="replay"
              label={t('walk.repeat')}
              accessibleName={t('walk.repeatInstruction')}
              onPress={navigationSession.repeatInstruction}
            />
            <EndWalkControl />
          </>
        )}
      </WrapRow>
      {hasArrived && (
        <>
          <SaveRecordingButton />
          <DoneButton />
        </>
      )}
    </>
  );
});
