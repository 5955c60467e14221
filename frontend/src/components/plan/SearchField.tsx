import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import IconButton from '@/components/common/IconButton';
import SearchPill from '@/components/plan/SearchPill';
import DictationButton from '@/components/voice/DictationButton';
import { useAccessibilityLanguage } from '@/hooks/useAccessibilityLanguage';
import { useDirection } from '@/hooks/useDirection';
import { useFormatter } from '@/hooks/useFormatter';
import { useTextStyle } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';
import { touchSizes } from '@/styles/theme';

type Props = { text: string; onChangeText: (text: string) => void; onBack: () => void };

export default function SearchField({ text, onChangeText, onBack }: Props): ReactNode {
  const { t } = useFormatter();
  const { colors, scheme } = useTheme();
  const textStyle = useTextStyle('lead');
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';

  return (
    <SearchPill isActive>
      <IconButton icon="arrow-left" tone="plain" label={t('common.back')} onPress={onBack} />
      <TextInput
        aria-label={t('plan.search.label')}
        placeholder={t('plan.search.label')}
        placeholderTextColor={colors.secondaryText}
        value={text}
        onChangeText={onChangeText}
        autoFocus={text === ''}
        autoCorrect={false}
        enterKeyHint="search"
        accessibilityLanguage={useAccessibilityLanguage()}
        keyboardAppearance={scheme}
        style={[styles.input, textStyle, { color: colors.text, textAlign }]}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          tone="plain"
          label={t('plan.search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
      <DictationButton variant="accent" onText={onChangeText} />
    </SearchPill>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: touchSizes.minimum },
});
