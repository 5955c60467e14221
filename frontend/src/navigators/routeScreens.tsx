import type { ReactElement } from 'react';

export type RouteParamList = { RouteDetail: { routeId: string } };

/** The `Stack.Screen` elements of this feature. */
export const routeScreens: ReactElement = <></>;
