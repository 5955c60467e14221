import type { ReactNode } from 'react';

import type { Place } from '@/api/mapApi';
import ListRow from '@/components/common/ListRow';
import { CATEGORY_ICONS } from '@/components/plan/categoryIcons';
import { useFormatter } from '@/hooks/useFormatter';

type Props = { place: Place; onPress: () => void };

export default function PlaceRow({ place, onPress }: Props): ReactNode {
  const { t, formatShortDistance, formatSpokenDistance } = useFormatter();
  const details = [t(`plan.categories.${place.category}`), place.address].filter(Boolean);
  return (
    <ListRow
      icon={CATEGORY_ICONS[place.category]}
      title={place.name}
      subtitle={details.join(' · ')}
      value={formatShortDistance(place.distanceM)}
      label={[place.name, formatSpokenDistance(place.distanceM), ...details].join(', ')}
      onPress={onPress}
    />
  );
}
