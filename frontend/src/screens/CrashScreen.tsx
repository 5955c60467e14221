import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Button from '@/components/common/Button';
import ScreenFrame from '@/components/common/ScreenFrame';
import ScrollBody from '@/components/common/ScrollBody';
import StatusView from '@/components/common/StatusView';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

type Props = { onRetry: () => void };

/** Replaces a screen that failed to render. The walk lives outside React, so it goes on. */
export default function CrashScreen({ onRetry }: Props): ReactNode {
  const { t } = useFormatter();
  const { navigationSession } = useServices();
  const isWalking = useStore(navigationSession.store, ({ walk }) => walk !== null);

  return (
    <ScreenFrame>
      <ScrollBody>
        <StatusView
          isSpoken
          icon="alert"
          tone="warning"
          title={t('common.crash.title')}
          message={t(isWalking ? 'common.crash.duringWalk' : 'common.crash.message')}
        >
          <Button label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />
          {isWalking && (
            <>
              <Button
                label={t('walk.repeatInstruction')}
                tone="primary"
                onPress={navigationSession.repeatInstruction}
              />
              <Button
                label={t('walk.end.confirm')}
                tone="danger"
                onPress={navigationSession.endWalk}
              />
            </>
          )}
        </StatusView>
      </ScrollBody>
    </ScreenFrame>
  );
}
