import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import UploadNote from '@/components/account/UploadNote';
import Button from '@/components/common/Button';
import Screen from '@/components/common/Screen';
import TextField from '@/components/common/TextField';
import DictationButton from '@/components/voice/DictationButton';
import { isPlausibleEmail, MAX_EMAIL_LENGTH, normalizeEmail } from '@/domain/sync/credentials';
import { useAccountMutation } from '@/hooks/queries/accountMutations';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

type Props = { initialEmail: string; onEnterCode: (email: string) => void; onBack: () => void };

export default function EmailForm({ initialEmail, onEnterCode, onBack }: Props): ReactNode {
  const { account } = useServices();
  const { t } = useFormatter();
  const [email, setEmail] = useState(initialEmail);
  const [isMalformed, setIsMalformed] = useState(false);
  const enterCode = (): void => onEnterCode(normalizeEmail(email));
  const request = useAccountMutation(() => account.requestCode(email).then(enterCode));

  function changeEmail(text: string): void {
    setEmail(text);
    setIsMalformed(false);
    if (!request.isPending) request.reset();
  }

  function validateEmail(): boolean {
    const isPlausible = isPlausibleEmail(email);
    setIsMalformed(!isPlausible);
    return isPlausible;
  }

  function submitEmail(): void {
    if (!validateEmail() || request.isPending) return;
    Keyboard.dismiss();
    request.mutate();
  }

  return (
    <Screen
      title={t('account.signIn.action')}
      subtitle={t('account.signIn.subtitle')}
      onBack={onBack}
      footer={
        <Button
          label={t('account.signIn.sendCode')}
          icon="email-fast-outline"
          isBusy={request.isPending}
          onPress={submitEmail}
        />
      }
    >
      <TextField
        label={t('account.signIn.emailLabel')}
        value={email}
        error={isMalformed ? t('account.errors.invalidEmail') : request.errorText}
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        control={<DictationButton onText={(text) => changeEmail(normalizeEmail(text))} />}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
      />
      <UploadNote email={email} />
      <Button
        label={t('account.signIn.haveCode')}
        tone="text"
        size="small"
        onPress={() => validateEmail() && enterCode()}
      />
    </Screen>
  );
}
