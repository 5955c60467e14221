import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Section from '@/components/common/Section';
import Text from '@/components/common/Text';
import WrapRow from '@/components/common/WrapRow';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/theme';

type Props = { title: string; phrases: string[] };

export default function PhraseList({ title, phrases }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Section title={title}>
      <WrapRow>
        {phrases.map((phrase) => (
          <Text
            key={phrase}
            variant="label"
            color="primary"
            style={[styles.phrase, { backgroundColor: colors.primaryTint }]}
          >
            {phrase}
          </Text>
        ))}
      </WrapRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  phrase: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.tile },
});
