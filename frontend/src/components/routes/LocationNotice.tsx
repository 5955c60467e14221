import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

/** Explains why no route can be walked while the location permission is missing. */
export default function LocationNotice(): ReactNode {
  const { t } = useFormatter();
  const { permissions } = useServices();
  const status = useStore(permissions.store, ({ location }) => location);
  if (status === 'granted') return null;

  return (
    <Notice icon="crosshairs-off" text={t('routes.book.locationDenied')}>
      <Button
        label={t('plan.position.allow')}
        size="small"
        onPress={() => permissions.request('location')}
      />
    </Notice>
  );
}
