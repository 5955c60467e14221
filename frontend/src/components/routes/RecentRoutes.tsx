import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Card from '@/components/common/Card';
import IconButton from '@/components/common/IconButton';
import ListRow from '@/components/common/ListRow';
import Section from '@/components/common/Section';
import UnsavedRecordings from '@/components/routes/UnsavedRecordings';
import type { RouteSummary } from '@/domain/routes/routeSummary';
import { useRouteActions } from '@/hooks/routes/useRouteActions';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { describeRoute } from '@/i18n/routes/formatRoute';

const MAX_ROUTE_COUNT = 3;

export default function RecentRoutes(): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const { adapters, routeRepository } = useServices();
  const { walkRoute, dialog } = useRouteActions();
  const visibleRoutes = useStore(routeRepository.store, (state) => state.visibleRoutes);
  const routes = visibleRoutes.filter(({ isWalkable }) => isWalkable).slice(0, MAX_ROUTE_COUNT);

  function renderRoute(route: RouteSummary): ReactNode {
    const { facts, spoken } = describeRoute(formatter, route, adapters.clock.getNowMs());
    const walkAction = {
      label: t('routes.actions.walkNamed', { name: route.name }),
      onPress: () => walkRoute(route),
    };
    return (
      <ListRow
        key={route.id}
        icon="map-marker-path"
        title={route.name}
        subtitle={facts}
        label={`${route.name}, ${spoken}`}
        onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
        actions={[walkAction]}
        controls={<IconButton icon="navigation" tone="solid" size={52} {...walkAction} />}
      />
    );
  }

  return (
    <>
      <UnsavedRecordings />
      {routes.length > 0 && (
        <Section title={t('routes.book.recent')}>
          <Card>{routes.map(renderRoute)}</Card>
        </Section>
      )}
      {dialog}
    </>
  );
}
