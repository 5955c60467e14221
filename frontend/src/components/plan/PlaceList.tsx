import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { Place } from '@/api/mapApi';
import Card from '@/components/common/Card';
import Section from '@/components/common/Section';
import PlaceRow from '@/components/plan/PlaceRow';

type Props = { title: string; places: Place[]; control?: ReactNode };

/** Places that each open their route preview. */
export default function PlaceList({ title, places, control }: Props): ReactNode {
  const navigation = useNavigation();

  function openPreview({ name, lat, lon }: Place): void {
    Keyboard.dismiss();
    navigation.navigate('Preview', { destination: { name, lat, lon } });
  }

  return (
    <Section title={title} control={control}>
      <Card>
        {places.map((place) => (
          <PlaceRow
            key={`${place.name} ${place.lat} ${place.lon}`}
            place={place}
            onPress={() => openPreview(place)}
          />
        ))}
      </Card>
    </Section>
  );
}
