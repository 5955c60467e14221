import type { ReactNode } from 'react';

import Button from '@/components/common/Button';
import Dialog from '@/components/common/Dialog';
import LimitedTextField from '@/components/routes/LimitedTextField';
import type { RouteSummary } from '@/domain/routes/routeSummary';
import { useRouteNameForm } from '@/hooks/routes/useRouteNameForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

type Props = { route: RouteSummary; onClose: () => void };

export default function RenameRouteDialog({ route, onClose }: Props): ReactNode {
  const { t } = useFormatter();
  const { routeBook } = useServices();
  const { fieldProps, isBusy, submit } = useRouteNameForm({
    initialName: route.name,
    saveName: (name) => routeBook.renameRoute(route.id, name),
    successKey: 'routes.name.renamed',
    onSuccess: onClose,
  });

  return (
    <Dialog title={t('routes.name.renameTitle')} onDismiss={onClose}>
      <LimitedTextField {...fieldProps} />
      <Button label={t('common.save')} isBusy={isBusy} onPress={submit} />
      <Button label={t('common.cancel')} tone="text" onPress={onClose} />
    </Dialog>
  );
}
