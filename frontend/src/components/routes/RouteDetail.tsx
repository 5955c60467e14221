import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import AccessibleGroup from '@/components/common/AccessibleGroup';
import ActionButtons, { type Action } from '@/components/common/ActionButtons';
import Button from '@/components/common/Button';
import Heading from '@/components/common/Heading';
import Notice from '@/components/common/Notice';
import Text from '@/components/common/Text';
import MapScreen from '@/components/map/MapScreen';
import StepRow from '@/components/plan/StepRow';
import HazardRow from '@/components/routes/HazardRow';
import LocationNotice from '@/components/routes/LocationNotice';
import { convertToPlan } from '@/domain/routes/routeEdits';
import { listRouteItems } from '@/domain/routes/routeItems';
import { isMapped } from '@/domain/routes/routePoints';
import type { RouteSummary } from '@/domain/routes/routeSummary';
import type { SavedRoute } from '@/domain/routes/savedRoute';
import { useRouteActions } from '@/hooks/routes/useRouteActions';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { describeRoute } from '@/i18n/routes/formatRoute';

type Props = { route: SavedRoute; summary: RouteSummary };

/** A whole screen. Each step and each hazard is one row, in walking order. */
export default function RouteDetail({ route, summary }: Props): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const { clock } = useServices().adapters;
  const navigation = useNavigation();
  const { canWalk, walkRoute, renameRoute, deleteRoute, dialog } = useRouteActions(
    navigation.goBack,
  );
  const { plan, items } = useMemo(
    () => ({ plan: convertToPlan(route), items: listRouteItems(route) }),
    [route],
  );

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
    onPress: () => navigation.navigate('AddHazard', { routeId: route.id }),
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
      list={{
        title: t('routes.detail.items'),
        items,
        getKey: (item) => (item.kind === 'hazard' ? item.hazard.id : String(item.step.index)),
        renderItem: (item) =>
          item.kind === 'hazard' ? (
            <HazardRow hazard={item.hazard} />
          ) : (
            <StepRow plan={plan} step={item.step} />
          ),
      }}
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
      {dialog}
    </MapScreen>
  );
}
