import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { createSimulatedDevice, type SimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { createTestServices } from '@test/support/createTestServices';
import { LIBRARY, LIBRARY_PLAN, parsePath } from '@test/support/routeFixtures';
import { walkPath } from '@test/support/walkPath';

export const CORRUPT_TEXT = '{"schemaVersion":1,"va';

export function createUnavailableError(config: InternalAxiosRequestConfig) {
  const data = { code: 'service_unavailable' };
  const response = { status: 503, statusText: '', headers: {}, config, data };
  return new AxiosError('Unavailable', AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

export async function startApp(device = createSimulatedDevice()) {
  const { services, getSpokenTexts } = await createTestServices(device);
  return {
    ...services,
    device,
    getSpokenText: () => getSpokenTexts().join(' '),
    startNewWalk: () =>
      services.navigationSession.startWalk({
        destination: LIBRARY,
        plan: LIBRARY_PLAN,
        routeId: null,
      }),
    walk: (path: string) => walkPath(device, parsePath(path)),
    getWalk: () => services.navigationSession.store.getState().walk,
    listRecordings: () => services.walkRecorder.store.getState().recordings,
    revokePermission: (permission: 'camera' | 'location') => {
      device.permissions.statuses[permission] = 'denied';
      return services.permissions.refresh();
    },
  };
}

/** Returns a device for the next launch. Its own clock leaves the killed process's timers behind. */
export function rebootDevice({ storage }: SimulatedDevice) {
  return createSimulatedDevice({ storage });
}

function findKey(storage: SimulatedDevice['storage'], keyPrefix: string) {
  const key = [...storage.items.keys()].find((name) => name.startsWith(keyPrefix));
  if (!key) throw new Error(`No stored key starts with "${keyPrefix}"`);
  return key;
}

export function corruptValue(storage: SimulatedDevice['storage'], keyPrefix: string) {
  const key = findKey(storage, keyPrefix);
  storage.items.set(key, CORRUPT_TEXT);
  return key;
}
