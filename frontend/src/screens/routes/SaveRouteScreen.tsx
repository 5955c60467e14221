import { type ReactNode, useState } from 'react';

import RouteUnavailable from '@/components/routes/RouteUnavailable';
import SaveRouteForm from '@/components/routes/SaveRouteForm';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigators/stack';

export default function SaveRouteScreen({
  route,
}: ScreenProps<'SaveRoute' | 'SaveRouteOnArrival'>): ReactNode {
  const { walkRecorder } = useServices();
  // Read once: the recorder drops the recording on saving, while this screen is still closing.
  const [recording] = useState(() =>
    walkRecorder.store.getState().recordings.find(({ id }) => id === route.params.recordingId),
  );
  if (!recording) return <RouteUnavailable state={{ status: 'missing' }} />;
  return <SaveRouteForm recording={recording} canDiscard={route.name === 'SaveRoute'} />;
}
