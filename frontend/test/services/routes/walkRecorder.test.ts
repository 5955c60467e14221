import { getDistanceM } from '@/domain/geo/geodesy';
import { countBreadcrumbs } from '@/domain/routes/recording';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { toCoordinate } from '@test/support/buildPlan';
import { createTestServices } from '@test/support/createTestServices';
import {
  buildRoute,
  LIBRARY,
  LIBRARY_PATH,
  LIBRARY_PLAN,
  parsePath,
  storeRoute,
} from '@test/support/routeFixtures';
import { standAt, walkPath } from '@test/support/walkPath';

const HAZARD_INPUT = { type: 'construction', note: 'Barrier', temporary: true };

async function startApp(device = createSimulatedDevice()) {
  const { services } = await createTestServices(device);
  const { walkRecorder, routeRepository, navigationSession, hazardMarker } = services;
  return {
    ...services,
    device,
    startNewWalk: () =>
      navigationSession.startWalk({ destination: LIBRARY, plan: LIBRARY_PLAN, routeId: null }),
    markHazard: () => hazardMarker.saveMark(hazardMarker.createMark(), HAZARD_INPUT),
    listRecordings: () => walkRecorder.store.getState().recordings,
    listRoutes: () => routeRepository.store.getState().visibleRoutes,
    getToastText: () => services.messages.toast.getState()?.text,
  };
}

/** Starts the app again on the same storage, without the old process having ended its walk. */
function restartApp({ device: { clock, storage } }) {
  return startApp(createSimulatedDevice({ clock, storage }));
}

function listRecordingKeys({ storage }) {
  return [...storage.items.keys()].filter((key) => key.startsWith('recordings/'));
}

test('a walk to arrival is saved with walkCount 1', async () => {
  const app = await startApp();
  app.startNewWalk();
  await walkPath(app.device, LIBRARY_PATH);

  await app.walkRecorder.save(app.listRecordings()[0], 'Library');

  expect(await app.routeBook.readRoute(app.listRoutes()[0].id)).toMatchObject({
    name: 'Library',
    source: 'recorded',
    walkCount: 1,
    destination: LIBRARY,
    lengthM: expect.closeTo(250, 0),
  });
});

test('a saved recording is removed from storage', async () => {
  const app = await startApp();
  app.startNewWalk();
  await walkPath(app.device, LIBRARY_PATH);

  await app.walkRecorder.save(app.listRecordings()[0], 'Library');

  expect(listRecordingKeys(app.device)).toEqual([]);
});

test('leaving the arrival sheet without saving removes the recording', async () => {
  const app = await startApp();
  app.startNewWalk();
  await walkPath(app.device, LIBRARY_PATH);

  app.navigationSession.endWalk();
  await app.device.clock.advance(0);

  expect(listRecordingKeys(app.device)).toEqual([]);
  expect(app.listRoutes()).toEqual([]);
});

test('ending early prompts to save', async () => {
  const app = await startApp();
  app.startNewWalk();
  await walkPath(app.device, parsePath('0,0 0,80'));

  app.navigationSession.endWalk();

  expect(app.walkRecorder.store.getState().promptedId).toBe(app.listRecordings()[0].id);
});

test('the route of a walk that ended early has no destination', async () => {
  const app = await startApp();
  app.startNewWalk();
  await walkPath(app.device, parsePath('0,0 0,80'));
  app.navigationSession.endWalk();
  const [recording] = app.listRecordings();

  await app.walkRecorder.save(recording, 'Halfway');

  expect((await app.routeBook.readRoute(recording.id)).destination).toBeNull();
});

test('ending before walking prompts nothing', async () => {
  const app = await startApp();
  app.startNewWalk();
  await standAt(app.device, [0, 0], 5);

  app.navigationSession.endWalk();

  expect(app.walkRecorder.store.getState()).toEqual({ recordings: [], promptedId: null });
});

test('a recording survives the app being killed', async () => {
  const app = await startApp();
  app.startNewWalk();
  await walkPath(app.device, parsePath('0,0 0,100 120,100'));

  const restartedApp = await restartApp(app);

  expect(countBreadcrumbs(app.listRecordings()[0])).toBeGreaterThan(50);
  expect(restartedApp.listRecordings()).toEqual(app.listRecordings());
});

test('a resumed walk continues its recording', async () => {
  const killedApp = await startApp();
  killedApp.startNewWalk();
  await walkPath(killedApp.device, parsePath('0,0 0,70'));
  const app = await restartApp(killedApp);

  app.navigationSession.resumeInterruptedWalk();
  await walkPath(app.device, parsePath('0,70 0,100 150,100'));
  await app.walkRecorder.save(app.listRecordings()[0], 'Library');

  const { steps, lengthM } = await app.routeBook.readRoute(app.listRoutes()[0].id);
  expect(steps.map(({ maneuver }) => maneuver)).toEqual(['depart', 'right', 'cross', 'arrive']);
  expect(lengthM).toBeCloseTo(250, 0);
});

test('a full storage is reported', async () => {
  const app = await startApp();
  app.startNewWalk();
  app.device.storage.isFull = true;

  await walkPath(app.device, parsePath('0,0 0,5'));

  expect(app.getToastText()).toMatch('The recording cannot be stored');
});

test('a recording is stored whole once a full storage has space again', async () => {
  const app = await startApp();
  app.startNewWalk();
  app.device.storage.isFull = true;
  await walkPath(app.device, parsePath('0,0 0,100 100,100'));

  app.device.storage.isFull = false;
  await walkPath(app.device, parsePath('100,100 110,100'));

  expect((await restartApp(app)).listRecordings()).toEqual(app.listRecordings());
});

test('a failed save keeps the recording', async () => {
  const app = await startApp();
  app.startNewWalk();
  await walkPath(app.device, LIBRARY_PATH);
  app.device.storage.isFull = true;

  await expect(app.walkRecorder.save(app.listRecordings()[0], 'Library')).rejects.toThrow('full');

  expect(app.listRecordings()).toHaveLength(1);
});

test('a hazard lies where Mark hazard was pressed, not where the form was saved', async () => {
  const app = await startApp();
  app.startNewWalk();
  await walkPath(app.device, parsePath('0,0 0,30'));
  const mark = app.hazardMarker.createMark();
  await walkPath(app.device, parsePath('0,30 0,70'));

  await app.hazardMarker.saveMark(mark, HAZARD_INPUT);

  expect(getDistanceM(app.listRoutes()[0].activeHazards[0], toCoordinate([0, 30]))).toBeLessThan(
    0.1,
  );
});

test('a hazard cannot be marked before the first fix', async () => {
  const app = await startApp();
  app.startNewWalk();

  expect(app.hazardMarker.createMark()).toBeNull();
});

test('saving a recording keeps the hazards of its draft', async () => {
  const app = await startApp();
  app.startNewWalk();
  await walkPath(app.device, parsePath('0,0 0,30'));
  await app.markHazard();
  await walkPath(app.device, parsePath('0,30 0,100 150,100'));

  await app.walkRecorder.save(app.listRecordings()[0], 'Library');

  expect(app.listRoutes()).toMatchObject([
    { name: 'Library', walkCount: 1, activeHazards: [{ note: 'Barrier' }] },
  ]);
});

test('discarding a recording keeps its hazards in a draft and says so', async () => {
  const app = await startApp();
  app.startNewWalk();
  await walkPath(app.device, parsePath('0,0 0,60'));
  await app.markHazard();
  app.navigationSession.endWalk();

  await app.walkRecorder.discard(app.listRecordings()[0].id);

  expect(app.listRoutes()).toMatchObject([
    { walkCount: 0, isWalkable: true, activeHazards: [{ note: 'Barrier' }] },
  ]);
  expect(app.getToastText()).toBe('Your hazard is kept in a draft in the Route book.');
});

test('a Free walk without hazards leaves no trace', async () => {
  const app = await startApp();
  app.navigationSession.startFreeWalk();
  await walkPath(app.device, parsePath('0,0 0,60'));

  app.navigationSession.endWalk();
  await app.device.clock.advance(0);

  expect(listRecordingKeys(app.device)).toEqual([]);
});

test('a Free walk with a hazard has a draft and can be saved as a route', async () => {
  const app = await startApp();
  app.navigationSession.startFreeWalk();
  await walkPath(app.device, parsePath('0,0 0,60'));
  await app.markHazard();
  expect(app.listRoutes()).toMatchObject([{ name: 'Free walk, 11 Jan 2027', isWalkable: false }]);

  app.navigationSession.endWalk();
  await app.walkRecorder.save(app.listRecordings()[0], 'Park');

  expect(app.listRoutes()).toMatchObject([
    { name: 'Park', isWalkable: true, activeHazards: [{ note: 'Barrier' }] },
  ]);
});

test('a hazard goes to a draft when the route being walked was deleted meanwhile', async () => {
  const app = await startApp();
  await storeRoute(app.routeRepository, buildRoute());
  await app.routeBook.startWalk('route-1');
  await walkPath(app.device, parsePath('0,0 0,30'));
  await app.routeBook.deleteRoute('route-1');

  await app.markHazard();

  expect(app.listRoutes()).toMatchObject([{ activeHazards: [{ note: 'Barrier' }] }]);
});
