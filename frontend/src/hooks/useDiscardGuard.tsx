import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';

import ConfirmDialog from '@/components/common/ConfirmDialog';
import { useFormatter } from '@/hooks/useFormatter';

type DiscardGuard = {
  /** Leaves the screen without asking, as after a save. */
  closeScreen: () => void;
  /** The open question, which the caller renders. */
  dialog: ReactNode;
};

/** Asks before a form with changes is left by any means, Android's back button included. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isClosingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isClosingRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function closeScreen(): void {
    isClosingRef.current = true;
    navigation.goBack();
  }

  const dialog = blockedAction && (
    <ConfirmDialog
      title={t('common.discard.title')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { closeScreen, dialog };
}
