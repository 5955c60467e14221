import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { LANGUAGE_NAMES } from '@/components/settings/languageNames';
import type { Language } from '@/domain/settings/settings';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/styles/theme';

type Props = { language: Language; onPress: () => void };

export default function LanguageOption({ language, onPress }: Props): ReactNode {
  const { t, language: currentLanguage } = useFormatter();
  const isCurrent = language === currentLanguage;
  const nativeName = LANGUAGE_NAMES[language];
  // The screen reader's voice may be unable to read the native name in another script.
  const translatedName = t(`settings.language.names.${language}`);

  return (
    <Touchable
      role="radio"
      label={isCurrent ? nativeName : `${nativeName}, ${translatedName}`}
      voiceLabel={translatedName}
      isChecked={isCurrent}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.names}>
        <Text variant="button" style={styles.nativeName}>
          {nativeName}
        </Text>
        {!isCurrent && <Text color="secondaryText">{translatedName}</Text>}
      </View>
      <Icon
        name={isCurrent ? 'check-circle' : 'circle-outline'}
        size={28}
        color={isCurrent ? 'primary' : 'outline'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  // The app's typeface covers Latin script only, and this list mixes scripts.
  nativeName: { fontFamily: 'System', fontWeight: '700' },
});
