import type { ReactElement } from 'react';

export type SettingsParamList = { Language: undefined };

/** The `Stack.Screen` elements of this feature. */
export const settingsScreens: ReactElement = <></>;
