import type { ReactNode } from 'react';

import LinkVerification from '@/components/account/LinkVerification';
import { normalizeCode, normalizeEmail } from '@/domain/sync/credentials';
import type { ScreenProps } from '@/navigators/stack';

export default function SignInLinkScreen({ route }: ScreenProps<'SignInLink'>): ReactNode {
  // A parameter that the link repeats arrives as an array.
  const email = normalizeEmail(String(route.params?.email ?? ''));
  const code = normalizeCode(String(route.params?.code ?? ''));
  // A second link updates the parameters of this screen, and needs its own confirmation.
  return <LinkVerification key={`${email} ${code}`} email={email} code={code} />;
}
