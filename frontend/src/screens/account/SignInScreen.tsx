import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import CodeForm from '@/components/account/CodeForm';
import EmailForm from '@/components/account/EmailForm';
import { CODE_LIFETIME_MS } from '@/domain/sync/credentials';
import { useCloseScreen } from '@/hooks/account/useCloseScreen';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigators/stack';

export default function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactNode {
  const { account, adapters } = useServices();
  const { status, user, codeRequest } = useStore(account.store);
  const closeScreen = useCloseScreen(status === 'signedIn');
  const [email, setEmail] = useState(codeRequest?.email ?? user?.email ?? '');
  const [isEnteringCode, setIsEnteringCode] = useState(
    () =>
      !route.params?.needsNewCode &&
      codeRequest !== null &&
      adapters.clock.getNowMs() - codeRequest.requestedAtMs < CODE_LIFETIME_MS,
  );

  function enterCode(codeEmail: string): void {
    setEmail(codeEmail);
    setIsEnteringCode(true);
  }

  return isEnteringCode ? (
    <CodeForm email={email} onChangeEmail={() => setIsEnteringCode(false)} onBack={closeScreen} />
  ) : (
    <EmailForm initialEmail={email} onEnterCode={enterCode} onBack={closeScreen} />
  );
}
