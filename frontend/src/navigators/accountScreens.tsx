import type { ReactElement } from 'react';

import { Stack } from '@/navigators/stack';
import AccountScreen from '@/screens/account/AccountScreen';
import SignInLinkScreen from '@/screens/account/SignInLinkScreen';
import SignInScreen from '@/screens/account/SignInScreen';
import SyncStatusScreen from '@/screens/account/SyncStatusScreen';

export type AccountParamList = {
  Account: undefined;
  /** Goes back by itself once the user is signed in. */
  SignIn: { needsNewCode: boolean } | undefined;
  /** Opened by waychime://sign-in, so its parameters are untrusted. */
  SignInLink: { email?: string; code?: string } | undefined;
  SyncStatus: undefined;
};

/** The `Stack.Screen` elements of this feature. */
export const accountScreens: ReactElement = (
  <>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
    <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
  </>
);
