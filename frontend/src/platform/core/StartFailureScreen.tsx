import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { Alert, StyleSheet, View } from 'react-native';

import Logo from '@/components/common/Logo';
import { selectLanguage } from '@/domain/settings/settings';
import { useTheme } from '@/hooks/useTheme';
import { createI18n } from '@/i18n/createI18n';
import { readLocale } from '@/platform/core/readLocale';

const LOGO_SIZE = 160;

async function showFailureAlert(): Promise<void> {
  const { t } = await createI18n(selectLanguage(readLocale().languageCodes));
  Alert.alert(t('common.crash.startTitle'), t('routes.book.failed.message'), [
    // A reload, because the failed attempt has left listeners on the device.
    { text: t('common.tryAgain'), onPress: () => void reloadAppAsync() },
  ]);
}

/**
 * Replaces the app when its services could not be created. The app's own controls and language
 * setting depend on them, so this uses a system alert in the device's language.
 */
export default function StartFailureScreen(): ReactNode {
  const { colors } = useTheme();
  useEffect(() => {
    SplashScreen.hide();
    void showFailureAlert();
  }, []);

  return (
    <View style={[styles.screen, { backgroundColor: colors.hero }]}>
      <Logo size={LOGO_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
