import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import SearchPill from '@/components/plan/SearchPill';
import DictationButton from '@/components/voice/DictationButton';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/styles/theme';

/** How far the field reaches up into the teal block. */
export const SEARCH_OVERLAP = 32;

type Props = { onSearch: (query: string) => void };

export default function SearchLauncher({ onSearch }: Props): ReactNode {
  const { t } = useFormatter();
  return (
    <SearchPill style={styles.pill}>
      <Touchable label={t('home.searchLabel')} onPress={() => onSearch('')} style={styles.field}>
        <Icon name="magnify" size={28} color="primary" />
        <Text variant="lead" color="secondaryText">
          {t('plan.search.label')}
        </Text>
      </Touchable>
      <DictationButton variant="accent" onText={onSearch} />
    </SearchPill>
  );
}

const styles = StyleSheet.create({
  pill: { marginTop: -SEARCH_OVERLAP - spacing.lg },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
