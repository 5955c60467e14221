import type { ReactNode } from 'react';

import type { Place } from '@/api/mapApi';
import PlaceList from '@/components/plan/PlaceList';
import { useFormatter } from '@/hooks/useFormatter';

const MAX_PLACE_COUNT = 3;

type Props = { places: Place[] };

export default function NearbyPlaces({ places }: Props): ReactNode {
  const { t } = useFormatter();
  if (places.length === 0) return null;
  return <PlaceList title={t('home.nearby')} places={places.slice(0, MAX_PLACE_COUNT)} />;
}
