import type { ReactNode } from 'react';

import type { PlaceCategory } from '@/api/mapApi';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import Section from '@/components/common/Section';
import { CATEGORY_ICONS } from '@/components/plan/categoryIcons';
import VoiceCommandButton from '@/components/voice/VoiceCommandButton';
import { useFormatter } from '@/hooks/useFormatter';

const SUGGESTED_CATEGORIES: PlaceCategory[] = [
  'busStop',
  'pharmacy',
  'supermarket',
  'cafe',
  'toilets',
];

type Props = { onSelect: (query: string) => void };

export default function SearchSuggestions({ onSelect }: Props): ReactNode {
  const { t } = useFormatter();
  return (
    <Section title={t('plan.search.suggestions')} control={<VoiceCommandButton />}>
      <Card>
        {SUGGESTED_CATEGORIES.map((category) => {
          const name = t(`plan.categories.${category}`);
          return (
            <ListRow
              key={category}
              icon={CATEGORY_ICONS[category]}
              title={name}
              onPress={() => onSelect(name)}
            />
          );
        })}
      </Card>
    </Section>
  );
}
