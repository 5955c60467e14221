import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import Screen from '@/components/common/Screen';
import StatusView from '@/components/common/StatusView';
import VirtualList from '@/components/common/VirtualList';
import EmptyRouteBook from '@/components/routes/EmptyRouteBook';
import ReadFailureView from '@/components/routes/ReadFailureView';
import RouteBookNotices from '@/components/routes/RouteBookNotices';
import RouteCard from '@/components/routes/RouteCard';
import { useRouteActions } from '@/hooks/routes/useRouteActions';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/styles/theme';

export default function RouteBookScreen(): ReactNode {
  const { t } = useFormatter();
  const { routeRepository } = useServices();
  const { status, visibleRoutes } = useStore(routeRepository.store);
  const routeActions = useRouteActions();
  const hasRoutes = status === 'ready' && visibleRoutes.length > 0;

  return (
    <Screen title={t('common.tabs.routeBook')} isScrollable={!hasRoutes}>
      {status === 'loading' && <StatusView title={t('routes.book.loading')} />}
      {status === 'failed' && (
        <ReadFailureView title={t('routes.book.failed.title')} onRetry={routeRepository.load} />
      )}
      {status === 'ready' && !hasRoutes && (
        <>
          <RouteBookNotices />
          <EmptyRouteBook canWalk={routeActions.canWalk} />
        </>
      )}
      {hasRoutes && (
        <VirtualList
          data={visibleRoutes}
          renderItem={({ item }) => <RouteCard route={item} routeActions={routeActions} />}
          ListHeaderComponent={RouteBookNotices}
          ListHeaderComponentStyle={styles.notices}
          contentContainerStyle={styles.list}
        />
      )}
      {routeActions.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  notices: { gap: spacing.md },
});
