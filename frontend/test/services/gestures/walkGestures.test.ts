import { createLookCurve, sampleHeadMotion } from '@dev/simulation/headMotion';
import { createTestServices } from '@test/support/createTestServices';
import { buildHazard, buildRoute, parsePath, storeRoute } from '@test/support/routeFixtures';
import { standAt, walkPath } from '@test/support/walkPath';

const OVERDUE_HAZARD = buildHazard({ temporary: true, confirmedAt: '2026-12-20T09:00:00.000Z' });

/** Walks `path` of a route whose hazard at 50 m is asked about once it has been passed. */
async function startWalk(path, { headGestures = true } = {}) {
  const { services, device } = await createTestServices();
  await services.settings.update({ headGestures });
  device.headMotion.setConnected(true);
  await storeRoute(services.routeRepository, buildRoute({ hazards: [OVERDUE_HAZARD] }));
  await services.routeBook.startWalk('route-1');
  await walkPath(device, parsePath(path));
  return {
    services,
    device,
    performGesture: device.headMotion.performGesture,
    isDescribing: () => services.sceneDescription.store.getState() !== null,
    readHazard: async () => {
      await device.clock.advance(0);
      return (await services.routeRepository.readRecord('route-1')).route.hazards[0];
    },
  };
}

test('a nod opens the description and a shake closes it', async () => {
  const { performGesture, isDescribing } = await startWalk('0,0 0,10');

  performGesture('nod');
  expect(isDescribing()).toBe(true);
  performGesture('shake');

  expect(isDescribing()).toBe(false);
});

test('a nod in the road starts no description', async () => {
  const { services, performGesture, isDescribing } = await startWalk('0,0 0,100 65,100');
  expect(services.navigationSession.store.getState().walk.crossingMode.phase).toBe('crossing');

  performGesture('nod');

  expect(isDescribing()).toBe(false);
});

test('a nod answers "still there?" and describes nothing', async () => {
  const { performGesture, isDescribing, readHazard } = await startWalk('0,0 0,65');

  performGesture('nod');

  const { status, confirmedAt } = await readHazard();
  expect([status, confirmedAt > OVERDUE_HAZARD.confirmedAt]).toEqual(['active', true]);
  expect(isDescribing()).toBe(false);
});

test('a shake after "still there?" resolves the hazard', async () => {
  const { performGesture, readHazard } = await startWalk('0,0 0,65');

  performGesture('shake');

  expect((await readHazard()).status).toBe('resolved');
});

test('a shake more than 12 s after the question is no answer', async () => {
  const { services, device, performGesture, readHazard } = await startWalk('0,0 0,65');
  await standAt(device, [0, 65], 13);

  performGesture('shake');

  expect((await readHazard()).status).toBe('active');
  expect(services.hazardQuestion.store.getState()).not.toBeNull();
});

test('looking both ways is no answer', async () => {
  const { device, readHazard } = await startWalk('0,0 0,65');

  const looks = createLookCurve([-70, 70, -70, 0], 400, 300);
  device.headMotion.emitSamples(sampleHeadMotion({ yaw: [looks] }, 4000));

  expect((await readHazard()).status).toBe('active');
});

test('a shake that closes the description does not resolve the hazard', async () => {
  const { services, performGesture, readHazard } = await startWalk('0,0 0,65');
  services.sceneDescription.open();

  performGesture('shake');

  expect((await readHazard()).status).toBe('active');
});

test('a gesture on the test screen does not reach the walk', async () => {
  const { services, performGesture, isDescribing } = await startWalk('0,0 0,10');
  const listener = jest.fn();
  services.headGestures.watchGestures(listener);

  performGesture('nod');

  expect(listener.mock.calls).toEqual([['nod']]);
  expect(isDescribing()).toBe(false);
});

test('the sensors stay off while the setting is off', async () => {
  const { device } = await startWalk('0,0 0,10', { headGestures: false });

  expect(device.headMotion.isWatched()).toBe(false);
});

test('the sensors stop with the walk', async () => {
  const { services, device } = await startWalk('0,0 0,10');

  services.navigationSession.endWalk();

  expect(device.headMotion.isWatched()).toBe(false);
});
