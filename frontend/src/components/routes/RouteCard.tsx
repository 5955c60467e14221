import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Action } from '@/components/common/ActionButtons';
import ActionRow from '@/components/common/ActionRow';
import Card from '@/components/common/Card';
import Chevron from '@/components/common/Chevron';
import Icon from '@/components/common/Icon';
import type { RouteSummary } from '@/domain/routes/routeSummary';
import type { RouteActions } from '@/hooks/routes/useRouteActions';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { describeRoute } from '@/i18n/routes/formatRoute';

type Props = { route: RouteSummary; routeActions: RouteActions };

export default function RouteCard({ route, routeActions }: Props): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const { adapters, routeRepository } = useServices();
  const isUnsynced = useStore(
    routeRepository.store,
    ({ ownerId }) => ownerId !== null && !route.isSynced,
  );
  const { name } = route;
  const { facts, lastWalked, spoken } = describeRoute(formatter, route, adapters.clock.getNowMs());
  const syncNotes = isUnsynced ? [t('routes.book.unsynced')] : [];

  const walkAction: Action = {
    label: t('routes.actions.walk'),
    accessibleName: t('routes.actions.walkNamed', { name }),
    icon: 'navigation',
    tone: 'solid',
    onPress: () => routeActions.walkRoute(route),
  };
  const actions: Action[] = [
    ...(route.isWalkable && routeActions.canWalk ? [walkAction] : []),
    {
      label: t('routes.actions.rename'),
      accessibleName: t('routes.actions.renameNamed', { name }),
      onPress: () => routeActions.renameRoute(route),
    },
    {
      label: t('common.delete'),
      accessibleName: t('routes.actions.deleteNamed', { name }),
      onPress: () => routeActions.deleteRoute(route),
    },
  ];

  return (
    <Card>
      <ActionRow
        icon={route.isWalkable ? 'map-marker-path' : 'alert-outline'}
        tone={route.isWalkable ? 'primary' : 'warning'}
        title={name}
        subtitle={[facts, lastWalked, ...syncNotes].join('\n')}
        label={[name, spoken, ...syncNotes].join(', ')}
        accessory={
          <>
            {isUnsynced && <Icon name="cloud-upload-outline" color="secondaryText" />}
            <Chevron />
          </>
        }
        onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
        actions={actions}
      />
    </Card>
  );
}
