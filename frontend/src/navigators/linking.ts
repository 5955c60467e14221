import type { LinkingOptions } from '@react-navigation/native';

import type { StackParamList } from '@/navigators/stack';

/** A link can open only the screens listed here. */
export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['waychime://'],
  config: { initialRouteName: 'Tabs', screens: { SignInLink: 'sign-in' } },
};
