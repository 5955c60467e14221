import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import UploadNote from '@/components/account/UploadNote';
import Button from '@/components/common/Button';
import Screen from '@/components/common/Screen';
import StatusView from '@/components/common/StatusView';
import { CODE_LENGTH, isPlausibleEmail } from '@/domain/sync/credentials';
import { useCloseScreen } from '@/hooks/account/useCloseScreen';
import { useSignInMutation } from '@/hooks/queries/accountMutations';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

const INVALID_LINK_CODES: (string | null)[] = ['invalid_code', 'invalid_email', 'invalid_request'];

type Props = { email: string; code: string };

export default function LinkVerification({ email, code }: Props): ReactNode {
  const navigation = useNavigation();
  const { account } = useServices();
  const { t } = useFormatter();
  const [entryState] = useState(account.store.getState);
  const isSignedIn = useStore(account.store, ({ status }) => status === 'signedIn');
  const wasSignedIn = entryState.status === 'signedIn';
  const closeScreen = useCloseScreen(isSignedIn && !wasSignedIn);
  const { mutate: signIn, isIdle, errorCode, errorText } = useSignInMutation(email);
  const isComplete = isPlausibleEmail(email) && code.length === CODE_LENGTH;
  // Anyone can send a link to their own account, and signing in uploads this phone's routes to it.
  const isAutomatic = isComplete && !wasSignedIn && entryState.codeRequest?.email === email;

  useEffect(() => {
    if (isAutomatic) signIn(code);
  }, [isAutomatic, signIn, code]);

  function renderStatus(): ReactNode {
    if (wasSignedIn) {
      return (
        <StatusView
          isSpoken
          icon="account-check-outline"
          title={t('account.link.signedInTitle')}
          message={t('account.link.signedInMessage', { email: entryState.user?.email })}
        >
          <Button label={t('common.done')} onPress={closeScreen} />
        </StatusView>
      );
    }
    const isInvalid = !isComplete || INVALID_LINK_CODES.includes(errorCode);
    const failureText = isInvalid ? t('account.link.invalid') : errorText;
    if (failureText) {
      return (
        <StatusView
          isSpoken
          icon={isInvalid ? 'link-variant-off' : 'cloud-off-outline'}
          tone="warning"
          title={t('account.link.failedTitle')}
          message={failureText}
        >
          {isInvalid ? (
            <Button
              label={t('account.signIn.sendCode')}
              onPress={() =>
                navigation.dispatch(StackActions.replace('SignIn', { needsNewCode: true }))
              }
            />
          ) : (
            <Button label={t('common.tryAgain')} onPress={() => signIn(code)} />
          )}
        </StatusView>
      );
    }
    if (isAutomatic || !isIdle) return <StatusView title={t('account.link.verifying')} />;
    return (
      <StatusView
        isSpoken
        icon="account-question-outline"
        title={t('account.link.confirmTitle')}
        message={t('account.link.confirmMessage', { email })}
      >
        {entryState.user && <UploadNote email={email} />}
        <Button label={t('account.link.confirm')} onPress={() => signIn(code)} />
        <Button label={t('common.cancel')} tone="text" onPress={closeScreen} />
      </StatusView>
    );
  }

  return (
    <Screen title={t('account.signIn.action')} onClose={closeScreen}>
      {renderStatus()}
    </Screen>
  );
}
