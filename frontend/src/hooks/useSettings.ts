import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings/settings';
import { useServices } from '@/hooks/useServices';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useServices().settings.store, (settings) => settings[name]);
}

/** Returns a function that applies and stores settings, and reports a failed write. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings, messages, getFormatter } = useServices();
  return (changes) => {
    settings.update(changes).catch(() => {
      messages.showToast({ tone: 'error', text: getFormatter().t('common.saveFailed') });
    });
  };
}
