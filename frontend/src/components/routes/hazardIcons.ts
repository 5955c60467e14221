import type { IconName } from '@/components/common/Icon';
import type { HazardType } from '@/domain/routes/savedRoute';

export const HAZARD_ICONS: Record<HazardType, IconName> = {
  railingGap: 'fence',
  construction: 'traffic-cone',
  steps: 'stairs',
  hangingObject: 'sign-real-estate',
  other: 'alert-outline',
};
