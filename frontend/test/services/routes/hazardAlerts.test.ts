import { createGaussMarkovReceiver } from '@dev/simulation/gpsError';
import { toCoordinate } from '@test/support/buildPlan';
import { createTestServices } from '@test/support/createTestServices';
import { buildHazard, buildRoute, parsePath, storeRoute } from '@test/support/routeFixtures';
import { standAt, walkPath } from '@test/support/walkPath';

const QUESTION = 'Is the construction still there?';
const OVERDUE = { temporary: true, confirmedAt: '2026-12-20T09:00:00.000Z' };

/** Starts the library route with one construction hazard, by default 50 m along it. */
async function startWalk(hazardOverrides = {}) {
  const { services, device, getSpokenTexts } = await createTestServices();
  await storeRoute(
    services.routeRepository,
    buildRoute({ hazards: [buildHazard(hazardOverrides)] }),
  );
  await services.routeBook.startWalk('route-1');
  return {
    ...services,
    device,
    walk: (path, options) => walkPath(device, parsePath(path), options),
    listAlerts: () => getSpokenTexts().filter((text) => text.startsWith('Construction')),
    getSpokenText: () => getSpokenTexts().join(' '),
    readHazard: async () => (await services.routeBook.readRoute('route-1')).hazards[0],
  };
}

describe('alerts', () => {
  test('a hazard is announced with its note within 15 m and no earlier', async () => {
    const app = await startWalk({ note: 'Barrier across the left half' });
    await app.walk('0,0 0,34');
    expect(app.listAlerts()).toEqual([]);

    await app.walk('0,34 0,45');

    expect(app.getSpokenText()).toMatch(
      'Construction within 15 metres. Barrier across the left half',
    );
  });

  test('a hazard is announced once although noisy fixes enter its radius repeatedly', async () => {
    const app = await startWalk();
    await app.walk('0,0 0,35');

    await standAt(app.device, [0, 35], 120, createGaussMarkovReceiver(1, 5));
    await app.walk('0,35 0,90');

    expect(app.listAlerts()).toHaveLength(1);
  });

  test('a hazard is announced again on the next walk, a Free walk included', async () => {
    const app = await startWalk();
    await app.walk('0,0 0,60');

    app.navigationSession.startFreeWalk();
    await app.walk('-40,50 0,50');

    expect(app.listAlerts()).toHaveLength(2);
  });

  test('a hazard in a crossing is announced while crossing', async () => {
    const app = await startWalk(toCoordinate([76, 100]));

    await app.walk('0,0 0,100 68,100');

    expect(app.listAlerts()).toHaveLength(1);
  });

  test.each([
    ['resolved', { status: 'resolved' }],
    ['deleted', { deletedAt: '2027-01-05T09:00:00.000Z' }],
  ])('a %s hazard is not announced', async (_, overrides) => {
    const app = await startWalk(overrides);

    await app.walk('0,0 0,70');

    expect(app.listAlerts()).toEqual([]);
  });

  test('a hazard is not announced on the walk on which it was marked', async () => {
    const app = await startWalk({ status: 'resolved' });
    await app.walk('0,0 0,30');

    await app.hazardMarker.saveMark(app.hazardMarker.createMark(), {
      type: 'construction',
      note: '',
      temporary: false,
    });
    await app.walk('0,30 0,60');

    expect(app.listAlerts()).toEqual([]);
  });

  test('a hazard that a helper adds during the walk is announced', async () => {
    const app = await startWalk({ status: 'resolved' });
    await app.walk('0,0 0,20');

    await app.routeBook.addHazard('route-1', {
      type: 'construction',
      note: '',
      temporary: false,
      position: toCoordinate([0, 60]),
    });
    await app.walk('0,20 0,60');

    expect(app.listAlerts()).toHaveLength(1);
  });
});

describe('still there?', () => {
  test('is asked after passing the hazard and not before', async () => {
    const app = await startWalk(OVERDUE);
    await app.walk('0,0 0,55');
    expect(app.hazardQuestion.store.getState()).toBeNull();

    await app.walk('0,55 0,72');

    expect(app.hazardQuestion.store.getState().id).toBe('hazard-1');
    expect(app.getSpokenText()).toMatch(QUESTION);
  });

  test.each([
    ['a temporary hazard confirmed 7 days ago', { temporary: true }],
    ['a permanent hazard', { ...OVERDUE, temporary: false }],
  ])('is not asked about %s', async (_, overrides) => {
    const app = await startWalk(overrides);

    await app.walk('0,0 0,90');

    expect(app.getSpokenText()).not.toMatch(QUESTION);
  });

  test('waits until the crossing is behind the walker', async () => {
    const app = await startWalk({ ...OVERDUE, ...toCoordinate([40, 100]) });
    await app.walk('0,0 0,100 78,100');
    expect(app.hazardQuestion.store.getState()).toBeNull();

    await app.walk('78,100 95,100');

    expect(app.getSpokenText()).toMatch(QUESTION);
  });

  test('yes confirms the hazard for another 14 days', async () => {
    const app = await startWalk(OVERDUE);
    await app.walk('0,0 0,65');

    app.hazardQuestion.answer(true);

    const { status, confirmedAt } = await app.readHazard();
    expect([status, Date.parse(confirmedAt)]).toEqual(['active', app.device.clock.getNowMs()]);
  });

  test('no resolves the hazard', async () => {
    const app = await startWalk(OVERDUE);
    await app.walk('0,0 0,65');

    app.hazardQuestion.answer(false);

    expect((await app.readHazard()).status).toBe('resolved');
  });

  test('Undo reopens a hazard that the answer resolved', async () => {
    const app = await startWalk(OVERDUE);
    await app.walk('0,0 0,65');
    app.hazardQuestion.answer(false);
    await app.device.clock.advance(0);

    app.messages.toast.getState().action.onPress();

    expect((await app.readHazard()).status).toBe('active');
  });

  test('an answer after 30 s leaves the hazard unchanged', async () => {
    const app = await startWalk(OVERDUE);
    await app.walk('0,0 0,65');

    await standAt(app.device, [0, 65], 31);
    app.hazardQuestion.answer(false);

    expect(await app.readHazard()).toEqual(buildHazard(OVERDUE));
  });
});
