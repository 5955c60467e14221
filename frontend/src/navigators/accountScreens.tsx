import type { ReactElement } from 'react';

export type AccountParamList = { SignIn: undefined };

/** The `Stack.Screen` elements of this feature. */
export const accountScreens: ReactElement = <></>;
