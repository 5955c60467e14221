import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { SCRIPTED_OBJECTS } from '@dev/standIns/perception/scriptedScene';
import { buildWalkRequest, ROUTE_L } from '@test/support/buildPlan';
import { createTestServices } from '@test/support/createTestServices';
import { parsePath } from '@test/support/routeFixtures';
import { startPerceptionWalk } from '@test/support/startPerceptionWalk';
import { createWalkFixture } from '@test/support/startTestWalk';
import { walkPath } from '@test/support/walkPath';

describe('acceptance check 10: camera turned away', () => {
  it.each([{ rollDeg: 90 }, { pitchDeg: -90 }, { pitchDeg: 46 }])(
    'pauses 1.5 s after a tilt of %j',
    async (tilt) => {
      const { device, getPerception, getTexts } = await startPerceptionWalk();

      device.tilt.setState(tilt);
      await device.clock.advance(1400);
      expect(getPerception().status).toBe('on');
      await device.clock.advance(600);

      expect(getPerception().status).toBe('turnedAway');
      expect(getTexts('detectionStatus')).toEqual(['Camera turned away.']);
    },
  );

  it('pauses when the camera points 90° from the direction of travel', async () => {
    const { device, getPerception } = await startPerceptionWalk();
    await walkPath(device, [
      [0, 0],
      [0, 30],
    ]);

    device.location.emitHeading(90);
    await walkPath(device, [
      [0, 31.2],
      [0, 32.4],
    ]);

    expect(getPerception().status).toBe('turnedAway');
  });

  it.each([
    ['on a Free walk', (session) => session.startFreeWalk()],
    ['off the route', (session) => session.startWalk(buildWalkRequest(ROUTE_L))],
  ])('says so %s when the phone is yawed 90° for 2 s', async (_name, startWalk) => {
    const { device, session, getWalk, getTexts } = await createWalkFixture();
    startWalk(session);
    device.location.emitHeading(270);
    await walkPath(device, parsePath('0,0 -60,0'));
    expect(getWalk().offsetM).toBeNull();

    device.location.emitHeading(0);
    await walkPath(device, parsePath('-61.2,0 -62.3,0'));

    expect(getTexts('detectionStatus')).toEqual(['Camera turned away.']);
  });

  it('resumes 1 s after facing forward, and says so', async () => {
    const { device, getPerception, getTexts } = await startPerceptionWalk();
    device.tilt.setState({ rollDeg: 90 });
    await device.clock.advance(5000);

    device.tilt.setState({ rollDeg: 0 });
    await device.clock.advance(900);
    expect(getPerception().status).toBe('turnedAway');
    await device.clock.advance(100);
    expect(getPerception().status).toBe('on');

    await device.clock.advance(1000);
    expect(getTexts('detectionStatus').at(-1)).toBe('Obstacle detection on.');
  });

  it('announces no obstacle while paused, and goes on guiding', async () => {
    const walk = await startPerceptionWalk();
    walk.device.tilt.setState({ rollDeg: 90 });
    await walk.standFor(2);

    walk.showObjects(SCRIPTED_OBJECTS.person);
    await walkPath(walk.device, [
      [0, 0],
      [0, 100],
    ]);

    expect(walk.getObstacleTexts()).toEqual([]);
    expect(walk.getTexts('execute')).toHaveLength(1);
  });

  it('does not pause at a turn of the route, where the compass leads the course', async () => {
    const { device, getTexts } = await startPerceptionWalk();
    await walkPath(device, [
      [0, 0],
      [0, 96],
    ]);

    device.location.emitHeading(90);
    await walkPath(device, [
      [0, 97.2],
      [0, 100],
      [30, 100],
    ]);

    expect(getTexts('detectionStatus')).toEqual([]);
  });
});

it('says that detection is off when the phone is stowed, without waiting for a frame', async () => {
  const { device, getTexts } = await startPerceptionWalk();

  device.isForeground.setState(false, true);
  await device.clock.advance(1000);

  expect(getTexts('detectionStatus')).toEqual(['Obstacle detection off.']);
  expect(device.frameSource.getListener()).toBeNull();
});

it('says that detection is on again when the phone is taken out', async () => {
  const walk = await startPerceptionWalk();
  walk.device.isForeground.setState(false, true);
  await walk.standFor(3);

  walk.device.isForeground.setState(true, true);
  await walk.standFor(3);

  expect(walk.getTexts('detectionStatus').at(-1)).toBe('Obstacle detection on.');
});

it('reports a covered lens after 2 s', async () => {
  const walk = await startPerceptionWalk();

  walk.scene.setState({ isCovered: true });
  await walk.standFor(2);
  expect(walk.getPerception().status).toBe('on');
  await walk.standFor(1);

  expect(walk.getTexts('detectionStatus')[0]).toMatch(/^The camera is covered or it is too dark/);
});

it('says that detection is unavailable when a model fails, and goes on guiding', async () => {
  const walk = await startPerceptionWalk();

  walk.scene.setState({ hasFailed: true });
  await walkPath(walk.device, [
    [0, 0],
    [0, 100],
  ]);

  expect(walk.getTexts('detectionStatus')).toEqual(['Obstacle detection unavailable.']);
  expect(walk.getTexts('execute')).toHaveLength(1);
});

describe('without the camera permission', () => {
  async function startWithoutCamera() {
    const device = createSimulatedDevice();
    device.permissions.statuses.camera = 'denied';
    const context = await createTestServices(device);
    context.services.navigationSession.startFreeWalk();
    await device.clock.advance(20_000);
    return context;
  }

  it('says that detection is unavailable, and never starts the camera', async () => {
    const { device, getSpokenTexts } = await startWithoutCamera();

    expect(getSpokenTexts()).toContain('Obstacle detection unavailable.');
    expect(device.frameSource.getListener()).toBeNull();
  });

  it('starts detection as soon as the permission is granted', async () => {
    const { device, services } = await startWithoutCamera();

    await services.permissions.request('camera');
    await device.clock.advance(0);

    expect(services.perception.store.getState().status).toBe('on');
  });

  it('captures no scene', async () => {
    const { services } = await startWithoutCamera();

    expect(await services.perception.captureScene({ detectorPath: null })).toBeNull();
  });
});

it('detects obstacles on a Free walk without location', async () => {
  const device = createSimulatedDevice();
  device.permissions.statuses.location = 'denied';
  const { services, getSpokenTexts } = await createTestServices(device);
  services.navigationSession.startFreeWalk();

  device.frameSource.scene.setState({ objects: [SCRIPTED_OBJECTS.bicycle] });
  await device.clock.advance(15_000);

  expect(getSpokenTexts()).toContain('Bicycle, 2 metres, on the right.');
});

it('keeps the screen awake during a walk, and releases it and the camera afterwards', async () => {
  const { device, session, getPerception } = await startPerceptionWalk();
  expect(device.isScreenKeptAwake.getState()).toBe(true);

  session.endWalk();

  expect(device.isScreenKeptAwake.getState()).toBe(false);
  expect(device.frameSource.getListener()).toBeNull();
  expect(getPerception().status).toBe('idle');
});

it('captures the objects and surfaces of a scene at any distance', async () => {
  const { services, scene } = await startPerceptionWalk();
  scene.setState({ objects: [SCRIPTED_OBJECTS.bench], roadSides: ['right'] });

  const { observation } = await services.perception.captureScene({ detectorPath: null });

  expect(observation).toMatchObject({
    objects: [{ label: 'bench', distanceM: expect.closeTo(8.2, 1) }],
    surfaces: { left: 'sidewalk', center: 'sidewalk', right: 'road' },
  });
});
