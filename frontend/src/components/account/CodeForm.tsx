import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import Screen from '@/components/common/Screen';
import TextField from '@/components/common/TextField';
import DictationButton from '@/components/voice/DictationButton';
import { CODE_LENGTH, normalizeCode } from '@/domain/sync/credentials';
import { useAccountMutation, useSignInMutation } from '@/hooks/queries/accountMutations';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useTextStyle } from '@/hooks/useTextStyle';
import { spacing } from '@/styles/theme';

type Props = { email: string; onChangeEmail: () => void; onBack: () => void };

export default function CodeForm({ email, onChangeEmail, onBack }: Props): ReactNode {
  const { account } = useServices();
  const { t } = useFormatter();
  const codeStyle = useTextStyle('button');
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const signIn = useSignInMutation(email);
  const resend = useAccountMutation(() => account.requestCode(email).then(() => changeCode('')), {
    getSuccessText: () => t('account.code.resent'),
    showsErrorToast: true,
  });

  function submitCode(digits: string): void {
    const isComplete = digits.length === CODE_LENGTH;
    setIsIncomplete(!isComplete);
    if (isComplete && !signIn.isPending) signIn.mutate(digits);
  }

  function changeCode(text: string): void {
    const digits = normalizeCode(text).slice(0, CODE_LENGTH);
    if (digits === code || signIn.isPending) return;
    setCode(digits);
    setIsIncomplete(false);
    signIn.reset();
    // The iOS number pad has no return key.
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  return (
    <Screen
      title={t('account.code.title')}
      subtitle={t('account.code.subtitle', { email })}
      onBack={onBack}
      footer={
        <Button
          label={t('account.signIn.action')}
          isBusy={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <TextField
        label={t('account.code.label')}
        hint={t('account.code.hint')}
        value={code}
        error={isIncomplete ? t('account.errors.incompleteCode') : signIn.errorText}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[codeStyle, styles.code]}
        control={<DictationButton onText={changeCode} />}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
      />
      <Card>
        <ListRow
          icon="email-sync-outline"
          title={t('account.code.resend')}
          isDisabled={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <ListRow icon="pencil" title={t('account.code.changeEmail')} onPress={onChangeEmail} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: spacing.xs, writingDirection: 'ltr' } });
