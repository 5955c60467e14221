import type { ReactElement } from 'react';

import { Stack } from '@/navigators/stack';
import CreditsScreen from '@/screens/settings/CreditsScreen';
import LanguageScreen from '@/screens/settings/LanguageScreen';
import MountScreen from '@/screens/settings/MountScreen';
import PermissionsScreen from '@/screens/settings/PermissionsScreen';
import SafetyNoticeScreen from '@/screens/settings/SafetyNoticeScreen';
import SoundsScreen from '@/screens/settings/SoundsScreen';
import SupportScreen from '@/screens/settings/SupportScreen';

export type SettingsParamList = {
  Credits: undefined;
  Language: undefined;
  Mount: undefined;
  Permissions: undefined;
  SafetyNotice: undefined;
  Sounds: undefined;
  Support: undefined;
};

/** The `Stack.Screen` elements of this feature. */
export const settingsScreens: ReactElement = (
  <>
    <Stack.Screen name="Credits" component={CreditsScreen} />
    <Stack.Screen name="Language" component={LanguageScreen} />
    <Stack.Screen name="Mount" component={MountScreen} />
    <Stack.Screen name="Permissions" component={PermissionsScreen} />
    <Stack.Screen name="SafetyNotice" component={SafetyNoticeScreen} />
    <Stack.Screen name="Sounds" component={SoundsScreen} />
    <Stack.Screen name="Support" component={SupportScreen} />
  </>
);
