import type { ReactElement } from 'react';

import { Stack } from '@/navigators/stack';
import GestureTestScreen from '@/screens/gestures/GestureTestScreen';

export type SceneParamList = { GestureTest: undefined };

/** The `Stack.Screen` elements of this feature. */
export const sceneScreens: ReactElement = (
  <Stack.Screen name="GestureTest" component={GestureTestScreen} />
);
