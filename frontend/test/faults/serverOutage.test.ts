import { AxiosError } from 'axios';

import { getSyncStatus } from '@/services/account/syncState';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { createUnavailableError, startApp } from '@test/faults/faultSupport';
import { buildRoute, storeRoute } from '@test/support/routeFixtures';
import { createSignedInPhone, createTestBackend } from '@test/support/syncPhone';
import { standAt } from '@test/support/walkPath';

const ROUTE_COUNT = 12;

describe.each([
  ['is unreachable', (config) => new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)],
  ['answers 503', createUnavailableError],
])('when the server %s', (_, createError) => {
  const startAppInOutage = () =>
    startApp(
      createSimulatedDevice({ httpAdapter: (config) => Promise.reject(createError(config)) }),
    );

  test('a walker who leaves a saved route is guided back and arrives', async () => {
    const app = await startAppInOutage();
    await storeRoute(app.routeRepository, buildRoute());
    await app.routeBook.startWalk('route-1');

    await app.walk('0,0 0,40 -45,40 0,40 0,100 150,100');

    const kinds = app.device.transcript.getState().map(({ kind }) => kind);
    expect(kinds).toEqual(expect.arrayContaining(['offRoute', 'guideBack', 'arrival']));
  });

  test('a description gives the street of the route and the offline message', async () => {
    const app = await startAppInOutage();
    app.startNewWalk();
    await app.walk('0,0 0,30');

    app.sceneDescription.open();
    await standAt(app.device, [0, 30], 30);

    const lines = app.device.transcript.getState();
    expect(lines.filter(({ kind }) => kind === 'sceneDescription')).toMatchObject([
      { text: expect.stringContaining('Mill Street') },
      { text: expect.stringContaining('Scene description offline') },
    ]);
  });

  describe('after the third upload of a sync', () => {
    let backend, phone;

    beforeEach(async () => {
      backend = createTestBackend();
      phone = await createSignedInPhone(backend);
      await phone.setOnline(false);
      for (let index = 0; index < ROUTE_COUNT; index++) await phone.saveRoute(`Route ${index}`);
      let uploadCount = 0;
      phone.getFault = (config) => {
        if (config.method === 'put') uploadCount++;
        if (uploadCount > 3) throw createError(config);
      };
      await phone.setOnline(true);
    });

    test('the failure is shown, and only the uploaded routes count as synced', () => {
      expect(getSyncStatus(phone.account.syncStore.getState())).toBe('serverFailure');
      expect(phone.listRoutes().filter(({ isSynced }) => isSynced)).toHaveLength(3);
    });

    test('the pass does not send the remaining routes', () => {
      const uploads = phone.requests.filter((request) => request.startsWith('put'));

      expect(uploads.length).toBeLessThan(ROUTE_COUNT);
    });

    test('every route reaches the account when the server returns', async () => {
      phone.getFault = () => null;

      await backend.clock.advance(60_000);

      expect((await createSignedInPhone(backend)).listRoutes()).toHaveLength(ROUTE_COUNT);
    });
  });
});
