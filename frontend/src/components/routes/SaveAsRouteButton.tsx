import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import Button from '@/components/common/Button';
import type { Destination, RoutePlan } from '@/domain/guidance/routePlan';
import { useRouteChange } from '@/hooks/routes/useRouteChange';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

type Props = { destination: Destination; plan: RoutePlan };

/** After saving it opens the route instead, so a second press makes no duplicate. */
export default function SaveAsRouteButton({ destination, plan }: Props): ReactNode {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { routeBook } = useServices();
  const { isBusy, runChange } = useRouteChange();
  const [routeId, setRouteId] = useState<string | null>(null);

  function savePlan(): void {
    const successText = t('routes.save.done', { name: destination.name });
    void runChange(() => routeBook.savePlan(destination, plan).then(setRouteId), { successText });
  }

  return (
    <Button
      label={t(routeId ? 'routes.save.openSaved' : 'routes.save.asRoute')}
      icon={routeId ? 'bookmark-check' : 'bookmark-plus-outline'}
      tone="text"
      isBusy={isBusy}
      onPress={routeId ? () => navigation.navigate('RouteDetail', { routeId }) : savePlan}
    />
  );
}
