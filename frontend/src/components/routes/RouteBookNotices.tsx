import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import LocationNotice from '@/components/routes/LocationNotice';
import UnsavedRecordings from '@/components/routes/UnsavedRecordings';
import { useRouteChange } from '@/hooks/routes/useRouteChange';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useSpokenMessage } from '@/hooks/useSpokenMessage';

export default function RouteBookNotices(): ReactNode {
  const { t } = useFormatter();
  const { routeRepository } = useServices();
  const { runChange } = useRouteChange();
  const count = useStore(routeRepository.store, ({ unreadableCount }) => unreadableCount);
  const unreadableText = count > 0 ? t('routes.book.unreadable', { count }) : null;
  useSpokenMessage(unreadableText);

  return (
    <>
      {unreadableText && (
        <Notice icon="file-alert-outline" text={unreadableText}>
          <Button
            label={t('routes.book.dismiss')}
            tone="neutral"
            size="small"
            onPress={() => runChange(routeRepository.acknowledgeUnreadable)}
          />
        </Notice>
      )}
      <LocationNotice />
      <UnsavedRecordings />
    </>
  );
}
