import { countBreadcrumbs } from '@/domain/routes/recording';
import { createServices } from '@/services/createServices';
import { flushPromises } from '@dev/simulation/simulatedClock';
import { CORRUPT_TEXT, corruptValue, rebootDevice, startApp } from '@test/faults/faultSupport';
import { buildRoute, storeRoute } from '@test/support/routeFixtures';
import { createSignedInPhone, createTestBackend, EMAIL } from '@test/support/syncPhone';

const LAUNCH_KEYS = [
  'settings',
  'account',
  'activeWalk',
  'activeWalkProgress',
  'localModel/isRequested',
  'routes/record/route-2',
  'routes/acknowledgedUnreadableCount',
  'recordings/header/walk-2',
];

/** Returns the next launch's device, after the app was killed mid-walk with one saved route. */
async function killDuringWalk() {
  const app = await startApp();
  await storeRoute(app.routeRepository, buildRoute());
  app.startNewWalk();
  await app.walk('0,0 0,100 130,100');
  return { device: rebootDevice(app.device), recording: app.listRecordings()[0] };
}

const listStoredTexts = ({ storage }) => [...storage.items.values()];

describe.each([
  ['has space', false],
  ['is full', true],
])('when the storage %s', (_, isFull) => {
  test.each(LAUNCH_KEYS)('a corrupt "%s" is kept and hides no other record', async (key) => {
    const { device, recording } = await killDuringWalk();
    device.storage.items.set(key, CORRUPT_TEXT);
    device.storage.isFull = isFull;

    const { routeRepository, walkRecorder } = await createServices(device);

    expect(routeRepository.store.getState()).toMatchObject({
      status: 'ready',
      visibleRoutes: [{ id: 'route-1' }],
    });
    expect(walkRecorder.store.getState().recordings).toEqual([recording]);
    expect(listStoredTexts(device)).toContain(CORRUPT_TEXT);
  });

  test('a route that is found corrupt on opening is counted and kept', async () => {
    const { device } = await killDuringWalk();
    const { routeBook, routeRepository } = await createServices(device);
    corruptValue(device.storage, 'routes/record/');
    device.storage.isFull = isFull;

    expect(await routeBook.readRoute('route-1')).toBeNull();

    expect(routeRepository.store.getState().unreadableCount).toBe(1);
    expect(listStoredTexts(device)).toContain(CORRUPT_TEXT);
  });
});

test('a value that could not be set aside at launch is set aside before it is replaced', async () => {
  const { device } = await killDuringWalk();
  corruptValue(device.storage, 'settings');
  device.storage.isFull = true;
  const { settings } = await createServices(device);
  device.storage.isFull = false;

  await Promise.all([settings.update({ speechRate: 2 }), settings.update({ speechRate: 1.5 })]);

  expect(listStoredTexts(device).filter((text) => text === CORRUPT_TEXT)).toHaveLength(1);
  const restarted = await createServices(rebootDevice(device));
  expect(restarted.settings.store.getState().speechRate).toBe(1.5);
});

test('a recording whose header is corrupt is recovered from its chunks at every launch', async () => {
  const { device, recording } = await killDuringWalk();
  corruptValue(device.storage, 'recordings/header/');
  (await startApp(device)).navigationSession.discardInterruptedWalk();
  await flushPromises();

  const app = await startApp(rebootDevice(device));

  expect(app.listRecordings()).toMatchObject([{ id: recording.id, chunks: recording.chunks }]);
});

test('a corrupt chunk costs only its own breadcrumbs', async () => {
  const { device, recording } = await killDuringWalk();
  corruptValue(device.storage, `recordings/chunk/${recording.id}/1`);

  const app = await startApp(device);

  expect(countBreadcrumbs(app.listRecordings()[0])).toBe(recording.chunks[0].breadcrumbs.length);
});

describe('on a signed-in phone', () => {
  let phone;

  beforeEach(async () => {
    phone = await createSignedInPhone(createTestBackend());
    await phone.saveRoute('Library');
    await phone.account.syncNow();
  });

  test('a corrupt account record keeps the session and its routes', async () => {
    corruptValue(phone.storage, 'account');

    await phone.restart();

    expect(phone.account.store.getState()).toMatchObject({
      status: 'signedIn',
      user: { email: EMAIL },
    });
    expect(phone.listNames()).toEqual(['Library']);
  });

  test('a corrupt keychain entry does not prevent signing in again', async () => {
    corruptValue(phone.storage, 'secure/session');
    await phone.restart();

    await phone.signIn();

    expect(phone.account.syncStore.getState().outcome).toBe('success');
  });

  test('a corrupt checkpoint is replaced by the next sync', async () => {
    const key = corruptValue(phone.storage, 'sync/');

    await phone.account.syncNow();

    expect(phone.storage.items.get(key)).toContain('cursor');
  });

  test('a corrupt route is restored although its notice was dismissed offline', async () => {
    await phone.setOnline(false);
    corruptValue(phone.storage, 'routes/record/');
    await phone.routeBook.readRoute(phone.listRoutes()[0].id);
    await phone.routeRepository.acknowledgeUnreadable();

    await phone.setOnline(true);

    expect(phone.listNames()).toEqual(['Library']);
  });
});
