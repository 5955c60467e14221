import { getSyncStatus } from '@/services/account/syncState';
import { createServices } from '@/services/createServices';
import { rebootDevice, startApp } from '@test/faults/faultSupport';
import { buildHazard, buildRoute, storeRoute } from '@test/support/routeFixtures';
import { createSignedInPhone, createTestBackend } from '@test/support/syncPhone';
import { standAt } from '@test/support/walkPath';

const RECORDING_WARNING = 'The recording cannot be stored.';

async function startSavedWalk() {
  const app = await startApp();
  await storeRoute(app.routeRepository, buildRoute({ hazards: [buildHazard()] }));
  await app.routeBook.startWalk('route-1');
  app.device.storage.isFull = true;
  return app;
}

test('the app launches and opens a saved route', async () => {
  const device = rebootDevice((await startSavedWalk()).device);

  const { routeBook } = await createServices(device);

  expect(await routeBook.readRoute('route-1')).toMatchObject({ name: 'Central Library' });
});

test('the hazards of a saved route are still announced', async () => {
  const app = await startSavedWalk();

  await app.walk('0,0 0,60');

  expect(app.getSpokenText()).toContain('Construction within');
});

test('an arrival that cannot be counted is announced, and the route is unchanged', async () => {
  const app = await startSavedWalk();

  await app.walk('0,0 0,100 150,100');
  await standAt(app.device, [150, 100], 20);

  expect(app.getSpokenText()).toContain(app.getFormatter().t('common.saveFailed'));
  expect(await app.routeBook.readRoute('route-1')).toMatchObject({ walkCount: 0 });
});

test('a hazard that could not be saved can be saved again once there is space', async () => {
  const app = await startSavedWalk();
  await app.walk('0,0 0,10');
  const mark = app.hazardMarker.createMark();
  const saveMark = () =>
    app.hazardMarker.saveMark(mark, { type: 'steps', note: '', temporary: false });
  await expect(saveMark()).rejects.toThrow('full');
  app.device.storage.isFull = false;

  await saveMark();

  expect((await app.routeBook.readRoute('route-1')).hazards).toHaveLength(2);
});

test.each([0.5, 1])(
  'a recording that fails from the start is announced at speech rate %d',
  async (speechRate) => {
    const app = await startApp();
    await app.settings.update({ speechRate });
    app.device.storage.isFull = true;

    app.startNewWalk();
    await app.walk('0,0 0,60');

    expect(app.getSpokenText()).toContain(RECORDING_WARNING);
  },
);

test('a recording that fails on a crossing is announced afterwards', async () => {
  const app = await startApp();
  app.startNewWalk();
  await app.walk('0,0 0,100 59,100');

  app.device.storage.isFull = true;
  await app.walk('59,100 65,100');
  await standAt(app.device, [65, 100], 15);
  await app.walk('65,100 120,100');

  expect(app.getSpokenText()).toContain(RECORDING_WARNING);
});

test('a recording that fails on a locked phone is announced with the screen reader on', async () => {
  const app = await startApp();
  app.device.screenReader.isEnabled.setState(true);
  app.startNewWalk();
  app.device.isForeground.setState(false);

  app.device.storage.isFull = true;
  await app.walk('0,0 0,60');

  expect(app.getSpokenText()).toContain(RECORDING_WARNING);
});

test('an upload whose reply cannot be stored is reported, and completes once there is space', async () => {
  const backend = createTestBackend();
  const phone = await createSignedInPhone(backend);
  const getStatus = () => getSyncStatus(phone.account.syncStore.getState());
  phone.getFault = ({ method }) => void (phone.storage.isFull ||= method === 'put');
  await phone.saveRoute('Library');
  await backend.clock.advance(1000);
  expect([getStatus(), phone.listNames()]).toEqual(['storageFailure', ['Library']]);

  phone.getFault = () => null;
  phone.storage.isFull = false;
  await backend.clock.advance(60_000);

  expect([getStatus(), phone.listNames()]).toEqual(['synced', ['Library']]);
});
