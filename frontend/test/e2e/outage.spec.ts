// Runs the app's services against a production server, database and worker that fail and recover.
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { getErrorCode } from '@/api/httpClient';
import { POLL_INTERVAL_MS } from '@/services/account/syncSession';
import { getSyncStatus } from '@/services/account/syncState';
import { createUniqueEmail } from '@dev/inbox';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { SILENT_FEED } from '@dev/standIns/account/createAccountStandIns';
import { toCoordinate } from '@test/support/buildPlan';
import { createTestServices } from '@test/support/createTestServices';
import { LIBRARY, parsePath } from '@test/support/routeFixtures';
import { createPhone, createSignedInPhone } from '@test/support/syncPhone';
import { standAt, walkPath } from '@test/support/walkPath';

import { createDeployment } from './support/deployment';
import { createRealBackend } from './support/realBackend';

/** One more than a page holds. */
const TWO_PAGE_ROUTE_COUNT = 101;
const UPLOADED_ROUTE_COUNT = 12;

let deployment, backend;

const FAULTS = {
  'the server is killed': () => deployment.killServer(),
  'the database closes and refuses connections': () => deployment.blockDatabase(),
};

test.beforeAll(async () => {
  deployment = await createDeployment(path.join(__dirname, 'support/outageMap.osm'));
});
test.beforeEach(async () => {
  backend = { ...createRealBackend(deployment.apiUrl), changeFeed: SILENT_FEED };
  await deployment.recover();
});
test.afterAll(() => deployment?.destroy());

test.describe('on a walk', () => {
  /** Simulated time waits for each response unless `isServerSuspended` is set. */
  async function startWalk() {
    const walk = { isServerSuspended: false };
    let response = null;
    const device = createSimulatedDevice({
      apiUrl: deployment.apiUrl,
      httpAdapter: (config) => (response = backend.httpAdapter(config)),
    });
    const { advance } = device.clock;
    device.clock.advance = async (durationMs) => {
      await advance(durationMs);
      if (!walk.isServerSuspended) await Promise.allSettled([response]);
    };
    const { services, getSpokenTexts } = await createTestServices(device);
    const plan = await services.mapApi.getDirections({ from: toCoordinate([0, 0]), to: LIBRARY });
    services.navigationSession.startWalk({ destination: LIBRARY, plan, routeId: null });
    await walkPath(device, parsePath('0,0 0,40'));
    return Object.assign(walk, {
      device,
      listKinds: () => device.transcript.getState().map(({ kind }) => kind),
      getSpokenText: () => getSpokenTexts().join(' '),
    });
  }

  function suspendServer(walk) {
    deployment.suspendServer();
    walk.isServerSuspended = true;
  }

  for (const [name, causeFault] of Object.entries({
    ...FAULTS,
    'the server hangs': suspendServer,
  })) {
    test(`when ${name}, a walker who is off route is guided back and arrives`, async () => {
      const walk = await startWalk();

      causeFault(walk);
      await walkPath(walk.device, parsePath('0,40 -60,40 0,40 0,100 150,100'));

      const expectedKinds = ['offRoute', 'guideBack', 'backOnRoute', 'arrival'];
      expect(walk.listKinds()).toEqual(expect.arrayContaining(expectedKinds));
    });

    test(`when ${name}, the replan succeeds after the recovery`, async () => {
      const walk = await startWalk();
      causeFault(walk);
      await walkPath(walk.device, parsePath('0,40 -60,40'));
      expect(walk.getSpokenText()).not.toContain('Station Road');

      await deployment.recover();
      walk.isServerSuspended = false;
      await standAt(walk.device, [-60, 40], 70);

      expect(walk.getSpokenText()).toContain('Station Road');
    });
  }
});

test.describe('in a sync', () => {
  const getStatus = (phone) => getSyncStatus(phone.account.syncStore.getState());

  async function createOfflinePhone(email, routeCount) {
    const phone = await createSignedInPhone(backend, email);
    await phone.setOnline(false);
    for (let index = 0; index < routeCount; index++) await phone.saveRoute(`Route ${index}`);
    return phone;
  }

  function causeFaultBeforeRequest(phone, requestPrefix, requestNumber, causeFault) {
    let requestCount = 0;
    phone.getFault = ({ method, url }) => {
      const isMatch = `${method} ${url}`.startsWith(requestPrefix);
      if (isMatch && ++requestCount === requestNumber) causeFault();
    };
  }

  async function retryAfterRecovery(phone) {
    await expect.poll(() => getStatus(phone)).toBe('serverFailure');
    await deployment.recover();
    await backend.clock.advance(POLL_INTERVAL_MS);
    await expect.poll(() => getStatus(phone)).toBe('synced');
  }

  for (const [name, causeFault] of Object.entries(FAULTS)) {
    test(`when ${name} during uploads, the failure is shown and a retry sends the rest`, async () => {
      const email = createUniqueEmail();
      const phone = await createOfflinePhone(email, UPLOADED_ROUTE_COUNT);
      causeFaultBeforeRequest(phone, 'put /routes', UPLOADED_ROUTE_COUNT / 2, causeFault);

      await phone.setOnline(true);
      await retryAfterRecovery(phone);

      const newPhone = await createSignedInPhone(backend, email);
      expect(newPhone.listRoutes()).toHaveLength(UPLOADED_ROUTE_COUNT);
    });

    test(`when ${name} between pages, the failure is shown and a retry pulls the rest`, async () => {
      const email = createUniqueEmail();
      const uploader = await createOfflinePhone(email, TWO_PAGE_ROUTE_COUNT);
      await uploader.setOnline(true);
      await expect.poll(() => getStatus(uploader), { timeout: 60_000 }).toBe('synced');
      await uploader.account.signOut();
      const phone = await createPhone(backend);
      causeFaultBeforeRequest(phone, 'get /sync', 2, causeFault);

      await phone.signIn(email);
      await retryAfterRecovery(phone);

      expect(phone.listNames()).toEqual(uploader.listNames());
    });
  }
});

test.describe('in a sign-in', () => {
  const getAccountStatus = (phone) => phone.account.store.getState().status;

  test('a code that is requested while the worker is dead is mailed after its restart', async () => {
    const [phone, email] = [await createPhone(backend), createUniqueEmail()];
    deployment.killWorker();

    await phone.account.requestCode(email);
    await deployment.recover();

    await phone.account.signIn(email, await backend.receiveCode(email));
    expect(getAccountStatus(phone)).toBe('signedIn');
  });

  test('a worker that lost the database mails codes again without a restart', async () => {
    const [phone, email] = [await createPhone(backend), createUniqueEmail()];
    // The first mail shows that the worker is connected.
    await createSignedInPhone(backend, createUniqueEmail());
    deployment.blockDatabase();

    await deployment.recover();
    await phone.signIn(email);

    expect(getAccountStatus(phone)).toBe('signedIn');
  });

  test('a code request without a database is rejected as service_unavailable', async () => {
    const phone = await createPhone(backend);
    deployment.blockDatabase();

    const errorCode = await phone.account.requestCode(createUniqueEmail()).catch(getErrorCode);

    expect(errorCode).toBe('service_unavailable');
  });
});
