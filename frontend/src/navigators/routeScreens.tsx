import type { ReactElement } from 'react';

import type { Hazard } from '@/domain/routes/savedRoute';
import DarkLayout from '@/navigators/DarkLayout';
import { Stack } from '@/navigators/stack';
import AddHazardScreen from '@/screens/routes/AddHazardScreen';
import EditHazardScreen from '@/screens/routes/EditHazardScreen';
import MarkHazardScreen from '@/screens/routes/MarkHazardScreen';
import RouteDetailScreen from '@/screens/routes/RouteDetailScreen';
import SaveRouteScreen from '@/screens/routes/SaveRouteScreen';
import type { HazardMark } from '@/services/routes/hazardMarker';

export type RouteParamList = {
  RouteDetail: { routeId: string };
  MarkHazard: { mark: HazardMark };
  AddHazard: { routeId: string };
  EditHazard: { hazard: Hazard };
  /** For a walk that is over. */
  SaveRoute: { recordingId: string };
  /** The same screen, dark and above Navigate. */
  SaveRouteOnArrival: { recordingId: string };
};

const FORM_OPTIONS = { animation: 'slide_from_bottom' } as const;

/** The `Stack.Screen` elements of this feature. */
export const routeScreens: ReactElement = (
  <>
    <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
    <Stack.Group screenOptions={FORM_OPTIONS}>
      <Stack.Screen name="MarkHazard" component={MarkHazardScreen} layout={DarkLayout} />
      <Stack.Screen name="AddHazard" component={AddHazardScreen} />
      <Stack.Screen name="EditHazard" component={EditHazardScreen} />
      <Stack.Screen name="SaveRoute" component={SaveRouteScreen} />
      <Stack.Screen name="SaveRouteOnArrival" component={SaveRouteScreen} layout={DarkLayout} />
    </Stack.Group>
  </>
);
