import { type ComponentProps, type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import ConfirmDialog from '@/components/common/ConfirmDialog';
import ListRow from '@/components/common/ListRow';
import { useAccountMutation } from '@/hooks/queries/accountMutations';
import { useTheme } from '@/hooks/useTheme';

type Props = Pick<ComponentProps<typeof ListRow>, 'icon' | 'tone' | 'title' | 'subtitle'> & {
  question: string;
  message: string;
  successText: string;
  onConfirm: () => Promise<void>;
};

/** A row that asks, runs `onConfirm`, and reports the result in a toast. */
export default function ConfirmedActionRow({
  question,
  message,
  successText,
  onConfirm,
  ...rowProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useAccountMutation(onConfirm, {
    getSuccessText: () => successText,
    showsErrorToast: true,
  });

  function confirmAction(): void {
    setIsConfirming(false);
    action.mutate();
  }

  return (
    <>
      <ListRow
        {...rowProps}
        isDisabled={action.isPending}
        accessory={action.isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={question}
          message={message}
          confirmLabel={rowProps.title}
          onConfirm={confirmAction}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
