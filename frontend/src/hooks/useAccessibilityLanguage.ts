import type { Language } from '@/domain/settings/settings';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSettings';

/**
 * Returns the language in which VoiceOver reads an element. It is undefined while the app is in the
 * phone's language, which keeps the user's own voice and dialect.
 */
export function useAccessibilityLanguage(): Language | undefined {
  const [systemLanguage] = useServices().adapters.locale.languageCodes;
  const language = useSetting('language');
  return language === systemLanguage ? undefined : language;
}
