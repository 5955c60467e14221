import { memo, type ReactNode } from 'react';

import Button from '@/components/common/Button';
import ControlTile from '@/components/common/ControlTile';
import WrapRow from '@/components/common/WrapRow';
import MarkHazardControl from '@/components/routes/MarkHazardControl';
import SaveRecordingButton from '@/components/routes/SaveRecordingButton';
import DescribeControl from '@/components/scene/DescribeControl';
import VoiceCommandButton from '@/components/voice/VoiceCommandButton';
import EndWalkControl from '@/components/walk/EndWalkControl';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useServices } from '@/hooks/useServices';
import { spacing, touchSizes } from '@/styles/theme';

type Props = { hasArrived: boolean };

/** Memoized, because Navigate renders for every location fix. */
export default memo(function WalkControls({ hasArrived }: Props): ReactNode {
  const { t } = useFormatter();
  const { navigationSession } = useServices();
  const hasLargeText = useHasLargeText();

  return (
    <>
      <WrapRow gap={spacing.md}>
        <DescribeControl />
        {hasLargeText && <VoiceCommandButton size={touchSizes.primary} />}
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
          <Button
            label={t('common.done')}
            tone="neutral"
            icon="check"
            onPress={navigationSession.endWalk}
          />
        </>
      )}
    </>
  );
});
