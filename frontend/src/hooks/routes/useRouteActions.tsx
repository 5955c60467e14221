import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import ConfirmDialog from '@/components/common/ConfirmDialog';
import RenameRouteDialog from '@/components/routes/RenameRouteDialog';
import { isWalkInProgress } from '@/domain/guidance/walk';
import type { RouteSummary } from '@/domain/routes/routeSummary';
import { useRouteChange } from '@/hooks/routes/useRouteChange';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

export type RouteActions = {
  /** False without the location permission. */
  canWalk: boolean;
  walkRoute: (route: RouteSummary) => void;
  renameRoute: (route: RouteSummary) => void;
  deleteRoute: (route: RouteSummary) => void;
  /** The open dialog, which the caller renders. */
  dialog: ReactNode;
};

type OpenDialog = { kind: 'replaceWalk' | 'rename' | 'delete'; route: RouteSummary };

export function useRouteActions(onDeleted?: () => void): RouteActions {
  const { t } = useFormatter();
  const { routeBook, navigationSession, permissions } = useServices();
  const { runChange } = useRouteChange();
  const canWalk = useStore(permissions.store, ({ location }) => location === 'granted');
  const [openDialog, setOpenDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  function startWalk({ id }: RouteSummary): void {
    closeDialog();
    void runChange(() => routeBook.startWalk(id));
  }

  function confirmDeletion({ id }: RouteSummary): void {
    closeDialog();
    const successText = t('routes.delete.done');
    void runChange(() => routeBook.deleteRoute(id), { successText, onSuccess: onDeleted });
  }

  function renderDialog({ kind, route }: OpenDialog): ReactNode {
    if (kind === 'rename') return <RenameRouteDialog route={route} onClose={closeDialog} />;
    const confirm = kind === 'delete' ? confirmDeletion : startWalk;
    return (
      <ConfirmDialog
        title={t(`routes.${kind}.title`, { name: route.name })}
        message={t(`routes.${kind}.message`, { name: route.name })}
        confirmLabel={t(`routes.${kind}.confirm`)}
        onConfirm={() => confirm(route)}
        onCancel={closeDialog}
      />
    );
  }

  return {
    canWalk,
    walkRoute: (route) => {
      const { walk } = navigationSession.store.getState();
      if (isWalkInProgress(walk)) setOpenDialog({ kind: 'replaceWalk', route });
      else startWalk(route);
    },
    renameRoute: (route) => setOpenDialog({ kind: 'rename', route }),
    deleteRoute: (route) => setOpenDialog({ kind: 'delete', route }),
    dialog: openDialog && renderDialog(openDialog),
  };
}
