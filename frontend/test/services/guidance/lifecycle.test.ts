import { formatStep } from '@/i18n/guidance/formatStep';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { buildWalkRequest, ROUTE_L, toCoordinate } from '@test/support/buildPlan';
import { createTestServices } from '@test/support/createTestServices';
import { startTestWalk } from '@test/support/startTestWalk';
import { createPath, standAt, walkPath } from '@test/support/walkPath';

type Fixture = Awaited<ReturnType<typeof startTestWalk>>;

function restartApp({ device: { storage, clock } }: Fixture) {
  return createTestServices(createSimulatedDevice({ storage, clock }));
}

test('acceptance check 2: the start speaks instruction, distance and ETA, and steps are listed', async () => {
  const { device, services, getTexts, getWalk } = await startTestWalk();
  device.location.emitHeading(0);
  await standAt(device, [0, 0], 6);
  expect(getTexts()).toEqual([
    'Follow Mill Street for 100 metres. 200 metres in all, arriving at 9:44.',
  ]);
  const plan = getWalk().plan!;
  expect(
    plan.steps.map(({ index }) => formatStep(services.getFormatter(), plan, index).instruction),
  ).toEqual([
    'Head north on Mill Street',
    'Turn right onto Abbey Lane',
    'Arrive at your destination',
  ]);
});

describe('with the screen locked and no JavaScript timer firing', () => {
  async function startLockedWalk() {
    const device = createSimulatedDevice();
    const { services, getSpokenTexts } = await createTestServices({
      ...device,
      clock: { ...device.clock, setTimer: () => () => {} },
      location: { ...device.location, watchPosition: () => () => {} },
    });
    services.navigationSession.startWalk(buildWalkRequest(ROUTE_L));
    device.isForeground.setState(false, true);
    return { device, getSpokenTexts };
  }

  test('acceptance check 11: turn prompts continue on background fixes alone', async () => {
    const { device, getSpokenTexts } = await startLockedWalk();
    device.audioOutput.setTimer = () => () => {};
    await walkPath(device, ROUTE_L);
    await standAt(device, [100, 100], 3);
    expect(getSpokenTexts()).toEqual(
      expect.arrayContaining(['Turn right in 10 metres.', 'You have arrived at Central Library.']),
    );
  });

  test('the loss of GPS is announced on the audio heartbeat', async () => {
    const { device, getSpokenTexts } = await startLockedWalk();
    await walkPath(device, createPath([0, 0], [0, 20]));
    await device.clock.advance(10_000);
    expect(getSpokenTexts().at(-1)).toBe('GPS is lost. Guidance is paused.');
  });
});

test('scenario 18: after a call without a speech callback, the current instruction is spoken once', async () => {
  const { device, getTexts } = await startTestWalk();
  await walkPath(device, createPath([0, 0], [0, 60]));
  const textCount = getTexts().length;
  device.speech.behavior = 'neverCallsBack';
  device.audioOutput.emitEvent('interruptionBegan');
  await walkPath(device, createPath([0, 61], [0, 90]));
  device.audioOutput.emitEvent('interruptionEnded');
  await walkPath(device, createPath([0, 91], [0, 100]));
  expect(getTexts().slice(textCount)).toEqual(['In 9 metres, turn right onto Abbey Lane.']);
});

test.each([
  ['End', createPath([0, 0], [0, 20])],
  ['leaving the arrival screen', ROUTE_L],
])(
  'scenario 20: after %s no subscription, notification or audio output remains',
  async (_, path) => {
    const { device, session } = await startTestWalk();
    await walkPath(device, path);
    session.endWalk();
    await device.clock.advance(30_000);
    expect(device.location.getSubscriptionCount()).toBe(0);
    expect(device.walkNotification.content.getState()).toBeNull();
    expect(device.audioOutput.isOpen).toBe(false);
  },
);

test('ending publishes the ended walk and then none', async () => {
  const { session } = await startTestWalk();
  const statuses: unknown[] = [];
  session.store.subscribe(({ walk }) => statuses.push(walk?.status));
  session.endWalk();
  expect(statuses).toEqual(['ended', undefined]);
});

describe('arrival', () => {
  const buildRequestTo = (x: number, y: number) => ({
    ...buildWalkRequest(ROUTE_L),
    destination: { ...toCoordinate([x, y]), name: 'Central Library' },
  });

  test('names the side of the destination', async () => {
    const { device, getTexts } = await startTestWalk(buildRequestTo(100, 106));
    await walkPath(device, ROUTE_L);
    expect(getTexts('arrival')).toEqual(['You have arrived. Central Library is on your left.']);
  });

  test('is declared when the walker stops at the door and GPS lags by 15 m', async () => {
    const { device, getWalk } = await startTestWalk();
    await walkPath(device, createPath([0, 0], [0, 100], [85, 100]));
    await standAt(device, [85, 100], 6);
    expect(getWalk().status).toBe('arrived');
  });

  test('is followed by fixes but by no prompt', async () => {
    const { device, getLines, getWalk } = await startTestWalk();
    await walkPath(device, [...ROUTE_L, [100, 200]]);
    await device.clock.advance(30_000);
    expect(getLines().at(-1)?.kind).toBe('arrival');
    expect(getWalk().fix?.lat).toBeCloseTo(toCoordinate([100, 200]).lat, 5);
  });

  test('is replaced by "The path ends here" for a destination 30 m off the path', async () => {
    const { device, getTexts, getBanner } = await startTestWalk(buildRequestTo(100, 70));
    await walkPath(device, ROUTE_L);
    expect(getTexts().at(-1)).toBe(
      'The path ends here. Central Library is 30 metres away, at 3 o’clock. ' +
        'That is a straight line, not a path. You can finish the walk here.',
    );
    expect(getBanner().canFinish).toBe(true);
  });

  test('follows when the walker goes on from the end of the path', async () => {
    const { device, getTexts, getWalk } = await startTestWalk(buildRequestTo(100, 50));
    await walkPath(device, [...ROUTE_L, [100, 55]]);
    expect(getWalk().status).toBe('arrived');
    expect(getTexts('offRoute')).toEqual([]);
  });

  test('can be declared at the end of the path', async () => {
    const { device, session, getWalk } = await startTestWalk(buildRequestTo(100, 70));
    await walkPath(device, ROUTE_L);
    session.finishWalk();
    expect(getWalk().status).toBe('arrived');
  });
});

describe('the notification', () => {
  async function startWalking() {
    const walk = await startTestWalk();
    await walkPath(walk.device, createPath([0, 0], [0, 60]));
    return walk;
  }

  test('shows the next instruction and the totals', async () => {
    const { device } = await startWalking();
    expect(device.walkNotification.content.getState()).toEqual({
      title: '40 m: Turn right onto Abbey Lane',
      body: '140 m to go, arriving at 9:43',
    });
  });

  test('repeats the instruction with the current distance', async () => {
    const { device, getTexts } = await startWalking();
    device.walkNotification.pressAction('repeat');
    await device.clock.advance(1000);
    expect(getTexts('repeat')).toEqual(['In 40 metres, turn right onto Abbey Lane.']);
  });

  test('asks before it ends the walk', async () => {
    const { device, getTexts, getWalk } = await startWalking();
    device.walkNotification.pressAction('end');
    await device.clock.advance(1000);
    expect(getTexts('end')).toEqual(['End this walk? Press End again to confirm.']);
    expect(getWalk().status).toBe('guiding');
  });

  test.each([
    [100, false],
    [4000, true],
    [11_000, false],
  ])('a second End after %i ms ends the walk: %s', async (delayMs, isEnded) => {
    const { device, getWalk } = await startWalking();
    device.walkNotification.pressAction('end');
    await device.clock.advance(delayMs);
    device.walkNotification.pressAction('end');
    expect(getWalk() === null).toBe(isEnded);
  });
});

describe('location', () => {
  test('that is slow to start is announced as awaited', async () => {
    const { device, getTexts, getBanner } = await startTestWalk();
    await device.clock.advance(30_000);
    expect(getTexts()).toEqual(['Waiting for GPS.']);
    expect(getBanner()).toMatchObject({ icon: 'gps', headline: 'Waiting for GPS' });
  });

  test('that is revoked pauses the walk, and says so once', async () => {
    const { device, getLines, getWalk } = await startTestWalk();
    await walkPath(device, createPath([0, 0], [0, 20]));
    device.location.emitUnavailable();
    await device.clock.advance(30_000);
    expect(getLines().map(({ kind }) => kind)).toEqual(['depart', 'gpsRevoked']);
    expect(getWalk()).toMatchObject({ status: 'paused', gpsStatus: 'revoked' });
  });

  test('that is granted again continues the walk', async () => {
    const { device, services, getWalk } = await startTestWalk();
    device.permissions.statuses.location = 'denied';
    await services.permissions.refresh();
    await services.permissions.request('location');
    await walkPath(device, createPath([0, 0], [0, 20]));
    expect(getWalk()).toMatchObject({ status: 'guiding', gpsStatus: 'good' });
  });
});

describe('after the app is killed', () => {
  test('an out-and-back walk resumes on the leg where it stopped', async () => {
    const route = createPath([0, 0], [0, 200], [4, 200], [4, 0]);
    const walk = await startTestWalk(buildWalkRequest(route));
    await walkPath(walk.device, createPath([0, 0], [0, 200], [4, 200], [4, 100]));
    const { services, device } = await restartApp(walk);
    services.navigationSession.resumeInterruptedWalk();
    await standAt(device, [1, 100], 1);
    expect(services.navigationSession.store.getState().walk).toMatchObject({
      id: walk.getWalk().id,
      offsetM: expect.closeTo(304, 0),
    });
  });

  test.each<[string, (walk: Fixture) => unknown]>([
    ['ended', ({ session }) => session.endWalk()],
    ['arrived', ({ device }) => walkPath(device, ROUTE_L)],
  ])('a walk that had %s is not offered', async (_, complete) => {
    const walk = await startTestWalk();
    await complete(walk);
    await walk.device.clock.advance(0);
    const { services } = await restartApp(walk);
    expect(services.navigationSession.store.getState().interruptedWalk).toBeNull();
  });

  test('a discarded walk is not offered again', async () => {
    const walk = await startTestWalk();
    await walk.device.clock.advance(0);
    (await restartApp(walk)).services.navigationSession.discardInterruptedWalk();
    await walk.device.clock.advance(0);
    const { services } = await restartApp(walk);
    expect(services.navigationSession.store.getState().interruptedWalk).toBeNull();
  });
});

test('a full disk does not interrupt guidance', async () => {
  const { device, getWalk } = await startTestWalk();
  device.storage.isFull = true;
  await walkPath(device, ROUTE_L);
  expect(getWalk().status).toBe('arrived');
});
