import type { ReactElement } from 'react';

export type SceneParamList = { Describe: undefined };

/** The `Stack.Screen` elements of this feature. */
export const sceneScreens: ReactElement = <></>;
