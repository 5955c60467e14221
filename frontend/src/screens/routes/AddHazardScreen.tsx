import { type ReactNode, useState } from 'react';

import HazardForm from '@/components/routes/HazardForm';
import MapPreview from '@/components/routes/MapPreview';
import RoutePositionPicker from '@/components/routes/RoutePositionPicker';
import RouteUnavailable from '@/components/routes/RouteUnavailable';
import { createRouteLine, getPointAtOffset } from '@/domain/geo/routeLine';
import { convertToPlan } from '@/domain/routes/routeEdits';
import { useSavedRoute } from '@/hooks/routes/useSavedRoute';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigators/stack';

const MAP_HEIGHT = 170;

/** Adds a hazard without walking the route. */
export default function AddHazardScreen({
  route: { params },
}: ScreenProps<'AddHazard'>): ReactNode {
  const { t } = useFormatter();
  const { routeBook } = useServices();
  const state = useSavedRoute(params.routeId);
  const [offsetM, setOffsetM] = useState(0);
  if (state.status !== 'ready') return <RouteUnavailable state={state} />;

  const { route } = state;
  const position = getPointAtOffset(createRouteLine(route.points), offsetM);
  return (
    <HazardForm
      title={t('routes.hazard.add')}
      subtitle={route.name}
      onSave={(input) => routeBook.addHazard(route.id, { ...input, position })}
    >
      <MapPreview points={route.points} hazards={[position]} height={MAP_HEIGHT} />
      <RoutePositionPicker plan={convertToPlan(route)} offsetM={offsetM} onChange={setOffsetM} />
    </HazardForm>
  );
}
