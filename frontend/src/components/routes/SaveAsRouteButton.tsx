import type { ReactNode } from 'react';
import type { Destination, RoutePlan } from '@/domain/guidance/routePlan';

type Props = { destination: Destination; plan: RoutePlan };

export default function SaveAsRouteButton(_props: Props): ReactNode {
  return null;
}
