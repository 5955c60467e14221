import { type ReactNode, useMemo } from 'react';

import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import { MANEUVER_ICONS } from '@/components/common/maneuverIcons';
import Section from '@/components/common/Section';
import HazardRow from '@/components/routes/HazardRow';
import { convertToPlan } from '@/domain/routes/routeEdits';
import { listRouteItems, type RouteItem } from '@/domain/routes/routeItems';
import type { SavedRoute } from '@/domain/routes/savedRoute';
import { useFormatter } from '@/hooks/useFormatter';
import { formatStep } from '@/i18n/guidance/formatStep';

type Props = { route: SavedRoute };

/** Each step and each hazard is one screen-reader element, in walking order. */
export default function RouteItemList({ route }: Props): ReactNode {
  const formatter = useFormatter();
  const { plan, items } = useMemo(
    () => ({ plan: convertToPlan(route), items: listRouteItems(route) }),
    [route],
  );

  function renderItem(item: RouteItem): ReactNode {
    if (item.kind === 'hazard') return <HazardRow key={item.hazard.id} hazard={item.hazard} />;
    const { index, maneuver } = item.step;
    const { instruction, detail } = formatStep(formatter, plan, index);
    return (
      <ListRow key={index} icon={MANEUVER_ICONS[maneuver]} title={instruction} subtitle={detail} />
    );
  }

  if (items.length === 0) return null;
  return (
    <Section title={formatter.t('routes.detail.items')}>
      <Card>{items.map(renderItem)}</Card>
    </Section>
  );
}
