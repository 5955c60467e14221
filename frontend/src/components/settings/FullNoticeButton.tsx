import type { ReactNode } from 'react';

import Button from '@/components/common/Button';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

export default function FullNoticeButton(): ReactNode {
  const { t, language } = useFormatter();
  const { adapters, httpClient, messages } = useServices();

  function openNotice(): void {
    if (!adapters.isOnline.getState()) {
      messages.showToast({ tone: 'error', text: t('settings.notice.offline') });
      return;
    }
    adapters.support
      .openPage(httpClient.getUri({ url: '/safety-notice', params: { language } }))
      .catch(() => messages.showToast({ tone: 'error', text: t('settings.notice.noBrowser') }));
  }

  return <Button tone="text" label={t('settings.notice.readFull')} onPress={openNotice} />;
}
