import type { IconName } from '@/components/common/Icon';
import type { Maneuver } from '@/domain/guidance/routePlan';

export const MANEUVER_ICONS: Record<Maneuver, IconName> = {
  depart: 'navigation',
  straight: 'arrow-up-bold',
  slightLeft: 'arrow-top-left-thick',
  left: 'arrow-left-top-bold',
  sharpLeft: 'arrow-bottom-left-thick',
  slightRight: 'arrow-top-right-thick',
  right: 'arrow-right-top-bold',
  sharpRight: 'arrow-bottom-right-thick',
  uTurn: 'arrow-u-down-left-bold',
  cross: 'walk',
  stairs: 'stairs',
  arrive: 'flag-checkered',
};
