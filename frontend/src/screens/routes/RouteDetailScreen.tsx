import type { ReactNode } from 'react';

import RouteDetail from '@/components/routes/RouteDetail';
import RouteUnavailable from '@/components/routes/RouteUnavailable';
import { useSavedRoute } from '@/hooks/routes/useSavedRoute';
import type { ScreenProps } from '@/navigators/stack';

export default function RouteDetailScreen({ route }: ScreenProps<'RouteDetail'>): ReactNode {
  const state = useSavedRoute(route.params.routeId);
  if (state.status !== 'ready') return <RouteUnavailable state={state} />;
  return <RouteDetail route={state.route} summary={state.summary} />;
}
