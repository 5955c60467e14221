import type { CoreServices } from '@/services/core/createCoreServices';

/** Reads only these sources, none of which holds a position, a route or a credential. */
export function formatDiagnostics({ adapters, settings, permissions }: CoreServices): string {
  const diagnostics = {
    appVersion: adapters.support.appVersion,
    systemVersion: adapters.support.systemVersion,
    isOnline: adapters.isOnline.getState(),
    isScreenReaderEnabled: adapters.screenReader.isEnabled.getState(),
    permissions: permissions.store.getState(),
    settings: settings.store.getState(),
  };
  return JSON.stringify(diagnostics, null, 2);
}
