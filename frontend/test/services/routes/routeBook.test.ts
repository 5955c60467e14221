import { createTestServices } from '@test/support/createTestServices';
import { toCoordinate } from '@test/support/buildPlan';
import {
  buildHazard,
  buildRoute,
  CREATED_AT,
  LIBRARY,
  LIBRARY_PATH,
  LIBRARY_PLAN,
  parsePath,
  storeRoute,
} from '@test/support/routeFixtures';
import { walkPath } from '@test/support/walkPath';

const HAZARD_INPUT = { type: 'steps', note: '', temporary: false, position: toCoordinate([0, 30]) };

async function startWithRoute(overrides = {}) {
  const { services, device, getSpokenTexts } = await createTestServices();
  await storeRoute(
    services.routeRepository,
    buildRoute({ hazards: [buildHazard()], ...overrides }),
    true,
  );
  const readRecord = () => services.routeRepository.readRecord('route-1');
  return { ...services, device, readRecord, getSpokenTexts };
}

test('a saved plan is a draft with walkCount 0 that belongs to the signed-in account', async () => {
  const { routeBook, routeRepository } = await startWithRoute();
  routeRepository.setOwner('user-1');

  const routeId = await routeBook.savePlan(LIBRARY, LIBRARY_PLAN);

  expect(await routeBook.readRoute(routeId)).toMatchObject({
    name: 'Central Library',
    ownerId: 'user-1',
    source: 'planned',
    walkCount: 0,
    lastWalkedAt: null,
    steps: LIBRARY_PLAN.steps,
  });
});

test('a plan of more than 10,000 points is refused', async () => {
  const { routeBook } = await startWithRoute();
  const points = Array.from({ length: 10_001 }, (_, index) => ({ lat: 52 + index / 1e5, lon: 13 }));

  await expect(routeBook.savePlan(LIBRARY, { ...LIBRARY_PLAN, points })).rejects.toMatchObject({
    code: 'tooManyPoints',
  });
});

test('a rename is newer than the previous version even when the clock is behind', async () => {
  const { routeBook, readRecord } = await startWithRoute({ updatedAt: '2030-01-01T00:00:00.000Z' });

  await routeBook.renameRoute('route-1', ' Library ');

  expect(await readRecord()).toMatchObject({
    isSynced: false,
    route: { name: 'Library', updatedAt: '2030-01-01T00:00:00.001Z' },
  });
});

test.each([
  ['adding', (routeBook) => routeBook.addHazard('route-1', HAZARD_INPUT)],
  ['editing', (routeBook) => routeBook.editHazard(buildHazard(), HAZARD_INPUT)],
  ['resolving', (routeBook) => routeBook.resolveHazard(buildHazard())],
  ['confirming', (routeBook) => routeBook.confirmHazard(buildHazard())],
  ['deleting', (routeBook) => routeBook.deleteHazard(buildHazard())],
])('%s a hazard advances its updatedAt and not that of the route', async (_, changeHazard) => {
  const { routeBook, readRecord, device } = await startWithRoute();

  await changeHazard(routeBook);

  const { route, isSynced } = await readRecord();
  expect(isSynced).toBe(false);
  expect(route.updatedAt).toBe(CREATED_AT);
  expect(Date.parse(route.hazards.at(-1).updatedAt)).toBe(device.clock.getNowMs());
});

test('a deleted hazard is a tombstone without its note', async () => {
  const { routeBook, readRecord } = await startWithRoute({
    hazards: [buildHazard({ note: 'Barrier' })],
  });

  await routeBook.deleteHazard(buildHazard());

  expect((await readRecord()).route.hazards).toMatchObject([
    { note: null, deletedAt: expect.any(String) },
  ]);
});

test('hazard 501 is refused until one is deleted', async () => {
  const hazards = Array.from({ length: 500 }, (_, index) => buildHazard({ id: `hazard-${index}` }));
  const { routeBook } = await startWithRoute({ hazards });
  await expect(routeBook.addHazard('route-1', HAZARD_INPUT)).rejects.toMatchObject({
    code: 'tooManyHazards',
  });

  await routeBook.deleteHazard(hazards[0]);

  await expect(routeBook.addHazard('route-1', HAZARD_INPUT)).resolves.toBeUndefined();
});

test('deleting a route of an account leaves a tombstone without positions', async () => {
  const { routeBook, readRecord } = await startWithRoute({ ownerId: 'user-1' });

  await routeBook.deleteRoute('route-1');

  expect(await readRecord()).toMatchObject({
    isSynced: false,
    route: { deletedAt: expect.any(String), destination: null, points: [], steps: [], hazards: [] },
  });
});

test('deleting a route without an owner leaves nothing in storage', async () => {
  const { routeBook, device } = await startWithRoute();

  await routeBook.deleteRoute('route-1');

  expect([...device.storage.items.keys()].filter((key) => key.includes('route-1'))).toEqual([]);
});

test('the route of another account cannot be opened', async () => {
  const { routeBook } = await startWithRoute({ ownerId: 'user-2' });

  expect(await routeBook.readRoute('route-1')).toBeNull();
});

test('a completed walk is counted and refines the route', async () => {
  const { routeBook, device } = await startWithRoute();
  const routeId = await routeBook.savePlan(LIBRARY, LIBRARY_PLAN);
  const draft = await routeBook.readRoute(routeId);

  await routeBook.startWalk(routeId);
  await walkPath(
    device,
    LIBRARY_PATH.map(([x, y]) => [x + 3, y]),
  );

  const route = await routeBook.readRoute(routeId);
  expect(route).toMatchObject({ walkCount: 1, lastWalkedAt: expect.any(String) });
  expect(route.points[2].lon).toBeGreaterThan(draft.points[2].lon);
});

test('a walk that ends early leaves the route as it was', async () => {
  const { routeBook, navigationSession, device, readRecord } = await startWithRoute();
  const record = await readRecord();

  await routeBook.startWalk('route-1');
  await walkPath(device, parsePath('3,0 3,80'));
  navigationSession.endWalk();

  expect(await readRecord()).toEqual(record);
});

test.each([
  ['GPS', 5, true],
  ['the map', 1.5, false],
])(
  'a walk of a route from %s (accuracy %d m) warns of unannounced crossings: %s',
  async (_, accuracyM, isWarned) => {
    const points = buildRoute().points.map((point) => ({ ...point, accuracyM }));
    const { routeBook, device, getSpokenTexts } = await startWithRoute({ points });

    await routeBook.startWalk('route-1');
    await walkPath(device, parsePath('0,0 0,25'));

    expect(getSpokenTexts().join(' ').includes('Street crossings are not announced')).toBe(
      isWarned,
    );
  },
);
