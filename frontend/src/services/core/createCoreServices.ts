import type { AxiosInstance } from 'axios';
import type { i18n as I18n } from 'i18next';

import { createHttpClient } from '@/api/httpClient';
import { createMapApi, type MapApi } from '@/api/mapApi';
import { createI18n } from '@/i18n/createI18n';
import { createFormatter, type Formatter } from '@/i18n/formatter';
import type { Adapters } from '@/ports/adapters';
import { type ControlRegistry, createControlRegistry } from '@/services/core/controlRegistry';
import { createPermissionService, type PermissionService } from '@/services/core/permissionService';
import { createPositionService, type PositionService } from '@/services/core/positionService';
import { createSettingsService, type SettingsService } from '@/services/core/settingsService';

export type CoreServices = {
  adapters: Adapters;
  settings: SettingsService;
  permissions: PermissionService;
  position: PositionService;
  i18n: I18n;
  /** Returns the formatter for the current language and units. */
  getFormatter: () => Formatter;
  httpClient: AxiosInstance;
  mapApi: MapApi;
  controls: ControlRegistry;
};

export async function createCoreServices(adapters: Adapters): Promise<CoreServices> {
  const settings = await createSettingsService(adapters);
  const i18n = await createI18n(settings.store.getState().language);
  settings.store.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });
  const httpClient = createHttpClient(adapters.apiUrl, adapters.httpAdapter);

  return {
    adapters,
    settings,
    permissions: await createPermissionService(adapters),
    position: createPositionService(adapters),
    i18n,
    getFormatter: () => {
      const { language, units } = settings.store.getState();
      return createFormatter(i18n, language, units, adapters.locale.uses24HourClock);
    },
    httpClient,
    mapApi: createMapApi(httpClient, () => settings.store.getState().language),
    controls: createControlRegistry(),
  };
}
