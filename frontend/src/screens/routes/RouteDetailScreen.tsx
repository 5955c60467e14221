import type { ReactNode } from 'react';

import AccessibleGroup from '@/components/common/AccessibleGroup';
import ActionButtons, { type Action } from '@/components/common/ActionButtons';
import Button from '@/components/common/Button';
import Heading from '@/components/common/Heading';
import Notice from '@/components/common/Notice';
import Text from '@/components/common/Text';
import MapScreen from '@/components/map/MapScreen';
import LocationNotice from '@/components/routes/LocationNotice';
import RouteItemList from '@/components/routes/RouteItemList';
import RouteUnavailable from '@/components/routes/RouteUnavailable';
import { isMapped } from '@/domain/routes/routePoints';
import { useRouteActions } from '@/hooks/routes/useRouteActions';
import { useSavedRoute } from '@/hooks/routes/useSavedRoute';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { describeRoute } from '@/i18n/routes/formatRoute';
import type { ScreenProps } from '@/navigators/stack';

export default function RouteDetailScreen({
  navigation,
  route: { params },
}: ScreenProps<'RouteDetail'>): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const { clock } = useServices().adapters;
  const state = useSavedRoute(params.routeId);
  const { canWalk, walkRoute, renameRoute, deleteRoute, dialog } = useRouteActions(
    navigation.goBack,
  );
  if (state.status !== 'ready') return <RouteUnavailable state={state} />;

  const { route, summary } = state;
  const {
    points,
    walkCount,
    hazards,
    steps: [start],
  } = route;
  const { facts, lastWalked, spoken } = describeRoute(formatter, summary, clock.getNowMs());
  const walkCounts = walkCount > 0 ? [t('routes.detail.walkCount', { count: walkCount })] : [];
  const addAction: Action = {
    label: t('routes.hazard.add'),
    onPress: () => navigation.navigate('AddHazard', params),
  };
  const actions: Action[] = [
    ...(summary.isWalkable ? [addAction] : []),
    { label: t('routes.actions.rename'), onPress: () => renameRoute(summary) },
    {
      label: t('common.delete'),
      accessibleName: t('routes.actions.deleteNamed', { name: route.name }),
      onPress: () => deleteRoute(summary),
    },
  ];

  return (
    <MapScreen
      map={{
        points,
        hazards: summary.activeHazards,
        focus: summary.isWalkable ? points : hazards,
        walker: start ? { lat: start.lat, lon: start.lon, headingDeg: start.bearingDeg } : null,
      }}
      onBack={navigation.goBack}
      footer={
        summary.isWalkable &&
        canWalk && (
          <Button
            label={t('routes.actions.walkThisRoute')}
            icon="navigation"
            onPress={() => walkRoute(summary)}
          />
        )
      }
    >
      <Heading variant="heading">{route.name}</Heading>
      <AccessibleGroup label={[spoken, ...walkCounts].join(', ')}>
        <Text color="secondaryText">{[facts, ...walkCounts].join(' · ')}</Text>
        <Text color="secondaryText">{lastWalked}</Text>
      </AccessibleGroup>
      <ActionButtons actions={actions} />
      <LocationNotice />
      {!summary.isWalkable && (
        <Notice icon="information-outline" text={t('routes.detail.hazardsOnly')} />
      )}
      {!points.every(isMapped) && (
        <Notice icon="satellite-variant" text={t('routes.detail.recordedByGps')} />
      )}
      <RouteItemList route={route} />
      {dialog}
    </MapScreen>
  );
}
