import { FIRST_RETRY_DELAY_MS, POLL_INTERVAL_MS } from '@/services/account/syncSession';
import { getSyncStatus } from '@/services/account/syncState';
import { flushPromises } from '@dev/simulation/simulatedClock';
import { SILENT_FEED } from '@dev/standIns/account/createAccountStandIns';
import { buildRoute, storeRoute } from '@test/support/routeFixtures';
import { createSignedInPhone, createTestBackend, EMAIL } from '@test/support/syncPhone';

const DAY_MS = 86_400_000;
let backend, walker, helper;

beforeEach(async () => {
  backend = createTestBackend();
  walker = await createSignedInPhone(backend);
  helper = await createSignedInPhone(backend);
});

const getStatus = (phone) => getSyncStatus(phone.account.syncStore.getState());
const listSyncFlags = (phone) => phone.listRoutes().map(({ isSynced }) => isSynced);

async function shareRoute() {
  const routeId = await walker.saveRoute('Library');
  await backend.clock.advance(1000);
  return routeId;
}

test("a helper's note reaches the walker without any timer", async () => {
  await helper.addHazard(await shareRoute(), 'Open trench');
  await flushPromises();

  expect(walker.listNotes()).toEqual(['Open trench']);
});

test('without the socket, a change arrives with the next poll', async () => {
  const phone = await createSignedInPhone(backend, EMAIL, { changeFeed: SILENT_FEED });
  await shareRoute();
  expect(phone.listNames()).toEqual([]);

  await backend.clock.advance(POLL_INTERVAL_MS);

  expect(phone.listNames()).toEqual(['Library']);
});

test('returning to the foreground pulls', async () => {
  const phone = await createSignedInPhone(backend, EMAIL, { changeFeed: SILENT_FEED });
  phone.device.isForeground.setState(false);
  await shareRoute();

  phone.device.isForeground.setState(true);
  await flushPromises();

  expect(phone.listNames()).toEqual(['Library']);
});

test('an offline edit is marked unsynced and is uploaded after a restart', async () => {
  await walker.setOnline(false);
  await shareRoute();
  expect([getStatus(walker), listSyncFlags(walker)]).toEqual(['offline', [false]]);

  await walker.restart();
  await flushPromises();

  expect([getStatus(walker), listSyncFlags(walker)]).toEqual(['synced', [true]]);
  expect(helper.listNames()).toEqual(['Library']);
});

test('a timeout leaves the route unsynced until a retry succeeds', async () => {
  backend.switches.isTimingOut = true;
  await walker.saveRoute();
  await backend.clock.advance(60_000);
  expect([getStatus(walker), listSyncFlags(walker)]).toEqual(['serverFailure', [false]]);

  backend.switches.isTimingOut = false;
  await backend.clock.advance(FIRST_RETRY_DELAY_MS);

  expect([getStatus(walker), listSyncFlags(walker)]).toEqual(['synced', [true]]);
});

test('an hour of outage causes 19 requests', async () => {
  walker.getFault = () => 'dropRequest';
  walker.requests = [];

  await walker.saveRoute();
  await backend.clock.advance(3_600_000);

  // The first, 8 after delays of 2 to 256 s, and 10 after 300 s each.
  expect(walker.requests).toHaveLength(19);
});

test('an edit during a slow upload is not overwritten by its response', async () => {
  backend.switches.delayMs = 1000;
  const routeId = await walker.saveRoute('First');
  await backend.clock.advance(1500);

  await walker.routeBook.renameRoute(routeId, 'Second');
  await backend.clock.advance(10_000);

  expect([walker.listNames(), helper.listNames()]).toEqual([['Second'], ['Second']]);
});

describe('a refused route', () => {
  beforeEach(async () => {
    const ownerId = walker.account.store.getState().user.id;
    await storeRoute(walker.routeRepository, buildRoute({ ownerId, name: 'x'.repeat(61) }));
    await shareRoute();
  });

  test('does not block the others', () => {
    expect([getStatus(walker), helper.listNames()]).toEqual(['refused', ['Library']]);
  });

  test('is not sent again unchanged', async () => {
    await backend.clock.advance(3 * POLL_INTERVAL_MS);

    expect(walker.requests.filter((request) => request === 'put /routes/route-1')).toHaveLength(1);
  });

  test('syncs once it is edited', async () => {
    await walker.routeBook.renameRoute('route-1', 'Market');
    await flushPromises();

    expect([getStatus(walker), helper.listNames()]).toEqual(['synced', ['Library', 'Market']]);
  });
});

test('a route whose upload always fails does not block the others', async () => {
  await walker.setOnline(false);
  const failingRouteId = await walker.saveRoute('Failing');
  await walker.saveRoute('Library');
  walker.getFault = ({ url }) => (url.endsWith(failingRouteId) ? 'dropRequest' : null);

  await walker.setOnline(true);
  await backend.clock.advance(60_000);

  expect(helper.listNames()).toEqual(['Library']);
});

test('a pass whose upload fails does not count as the last sync', async () => {
  const { lastSyncedAtMs } = walker.account.syncStore.getState();
  walker.getFault = ({ method }) => (method === 'put' ? 'dropRequest' : null);

  await walker.saveRoute();
  await backend.clock.advance(60_000);

  expect(walker.account.syncStore.getState()).toMatchObject({ lastSyncedAtMs });
});

test('a retry from a clock that is a day ahead does not overwrite a later edit', async () => {
  const routeId = await shareRoute();
  walker.clockSkewMs = DAY_MS;
  walker.getFault = ({ method }) => (method === 'put' ? 'dropResponse' : null);
  await walker.routeBook.renameRoute(routeId, 'Earlier');
  await backend.clock.advance(500);
  await helper.routeBook.renameRoute(routeId, 'Later');

  await backend.clock.advance(60_000);

  expect([walker.listNames(), helper.listNames()]).toEqual([['Later'], ['Later']]);
});

test('an edit from a clock that is a day behind replaces the version it has seen', async () => {
  const routeId = await shareRoute();
  helper.clockSkewMs = -DAY_MS;

  await helper.routeBook.renameRoute(routeId, 'Renamed');
  await flushPromises();

  expect(walker.listNames()).toEqual(['Renamed']);
});

test('a deletion from a clock that is a day behind outranks the hazards it has seen', async () => {
  const routeId = await shareRoute();
  await walker.addHazard(routeId, 'Open trench');
  await backend.clock.advance(1000);
  helper.clockSkewMs = -DAY_MS;

  await helper.routeBook.deleteRoute(routeId);
  await flushPromises();

  expect([walker.listNames(), helper.listNames()]).toEqual([[], []]);
});

test('full storage does not advance the cursor past the route it could not store', async () => {
  helper.storage.isFull = true;
  await shareRoute();
  expect(getStatus(helper)).toBe('storageFailure');

  helper.storage.isFull = false;
  await helper.account.syncNow();

  expect(helper.listNames()).toEqual(['Library']);
});

test('a record that became unreadable is restored from the account', async () => {
  const routeId = await shareRoute();
  helper.storage.items.set(`routes/record/${routeId}`, '{');
  expect(await helper.routeBook.readRoute(routeId)).toBeNull();

  await helper.account.syncNow();

  expect(helper.listNames()).toEqual(['Library']);
});

test('a first sync follows every page', async () => {
  for (let index = 0; index < 101; index++) await walker.saveRoute();
  await walker.account.syncNow();

  expect((await createSignedInPhone(backend)).listRoutes()).toHaveLength(101);
});

test("a proxy's HTML page with status 200 is a server failure", async () => {
  const phone = await createSignedInPhone({
    ...backend,
    httpAdapter: async (config) => {
      const response = await backend.httpAdapter(config);
      return config.url === '/sync' ? { ...response, data: '<html>Maintenance</html>' } : response;
    },
  });

  expect(getStatus(phone)).toBe('serverFailure');
});
