import type { LinkingOptions } from '@react-navigation/native';

import type { StackParamList } from '@/navigators/stack';

export const linking: LinkingOptions<StackParamList> = { prefixes: ['waychime://'] };
