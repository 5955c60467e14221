import { buildWalkRequest, type MeterPoint, ROUTE_L, toCoordinate } from '@test/support/buildPlan';
import { startTestWalk } from '@test/support/startTestWalk';
import { createPath, standAt, walkPath } from '@test/support/walkPath';

test('route L is guided from departure to arrival', async () => {
  const { device, getTexts } = await startTestWalk();
  await walkPath(device, ROUTE_L);
  expect(getTexts()).toEqual([
    'Follow Mill Street for 100 metres. 200 metres in all, arriving at 9:44.',
    'In 50 metres, turn right onto Abbey Lane.',
    'Turn right in 10 metres.',
    'Follow Abbey Lane for 95 metres.',
    'In 50 metres, you reach your destination.',
    'You have arrived at Central Library.',
  ]);
});

test('scenario 1: a prompt that waited for other speech has the distance at which it is spoken', async () => {
  const { device, services, session, getTexts } = await startTestWalk();
  await walkPath(device, createPath([0, 0], [0, 70]));
  const releaseSpeech = services.announcer.holdSpeech();
  session.repeatInstruction();
  await walkPath(device, createPath([0, 71], [0, 85]));
  releaseSpeech();
  await device.clock.advance(1000);
  expect(getTexts('repeat')).toEqual(['In 15 metres, turn right onto Abbey Lane.']);
});

test('scenario 2: with a driveway before the corner, every prompt carries a distance', async () => {
  const driveway = { ...toCoordinate([3, 88]), offsetM: 88, streetName: null };
  const request = buildWalkRequest(ROUTE_L, { intersections: [driveway] });
  const { device, getTexts } = await startTestWalk(request);
  await walkPath(device, createPath([0, 0], [0, 100]));
  expect(getTexts().map((text) => /\d+ metres/.test(text))).toEqual([true, true, true]);
});

test('scenario 3: at 1.8 m/s and speech rate 0.5 the prompt ends before the corner', async () => {
  const walk = await startTestWalk(undefined, { settings: { speechRate: 0.5 } });
  await walkPath(walk.device, ROUTE_L, { speedMps: 1.8 });
  const [execute] = walk.getLines('execute');
  expect(walk.getWalkedM(execute!.startedAtMs, 1.8)).toBeGreaterThan(80);
  expect(walk.getWalkedM(execute!.endedAtMs, 1.8)).toBeLessThan(95);
});

test.each([
  ['full', 60],
  ['brief', 120],
] as const)(
  'scenario 4: on a 600 m straight, %s verbosity is never silent for %i s',
  async (verbosity, limitS) => {
    const walk = await startTestWalk(buildWalkRequest(createPath([0, 0], [0, 600])), {
      settings: { verbosity },
    });
    await walkPath(walk.device, createPath([0, 0], [0, 600]));
    const timesS = walk.getLines().map(({ startedAtMs }) => startedAtMs / 1000);
    const longestGapS = Math.max(...timesS.slice(1).map((timeS, index) => timeS - timesS[index]!));
    expect(longestGapS).toBeLessThanOrEqual(limitS);
    expect(longestGapS).toBeGreaterThan(limitS - 20);
  },
);

test('a standing walker hears no progress', async () => {
  const { device, getTexts } = await startTestWalk();
  await walkPath(device, createPath([0, 0], [0, 20]));
  await standAt(device, [0, 20], 180);
  expect(getTexts('progress')).toEqual([]);
});

test('a high reported speed without displacement counts as standing', async () => {
  const { device, getWalk } = await startTestWalk();
  await walkPath(device, createPath([0, 0], [0, 20]));
  const fix = { accuracyM: 5, speedMps: 1.3, courseDeg: 200 };
  await standAt(device, [0, 20], 10, (pose, timestampMs) => ({ ...pose, ...fix, timestampMs }));
  expect(getWalk()).toMatchObject({ speedMps: 0, travelHeadingDeg: null });
});

test('scenario 5: the next leg is spoken by (15,100)', async () => {
  const { device, getLines, getWalkedM } = await startTestWalk();
  await walkPath(device, ROUTE_L);
  expect(getWalkedM(getLines('confirm')[0]!.endedAtMs)).toBeLessThan(115);
});

test('scenario 6: two turns 4 m apart share one prompt', async () => {
  const jog = createPath([0, 0], [0, 100], [-4, 100], [-4, 200]);
  const { device, getTexts } = await startTestWalk(buildWalkRequest(jog));
  await walkPath(device, jog);
  expect(getTexts('execute')).toEqual(['In 15 metres, turn left, then right.']);
});

test('three close turns are never spoken together', async () => {
  const zigzag = createPath([0, 0], [0, 100], [-7, 100], [-7, 107], [-100, 107]);
  const { device, getLines } = await startTestWalk(buildWalkRequest(zigzag));
  await walkPath(device, zigzag);
  const stepIndexes = getLines('execute', 'confirm').map((line) => line.stepIndexes);
  expect(stepIndexes.filter(({ length }) => length > 0).join(' ')).toBe('1,2 2,3');
});

test('on a 20 m leg the confirmation gives the next turn in place of its own prompt', async () => {
  const route = createPath([0, 0], [0, 100], [20, 100], [20, 200]);
  const { device, getLines } = await startTestWalk(buildWalkRequest(route));
  await walkPath(device, route);
  expect(getLines().filter(({ stepIndexes }) => stepIndexes.includes(2))).toMatchObject([
    { kind: 'confirm', text: 'Turn left in 15 metres.' },
  ]);
});

test('scenario 12: a walker who faces away is told to turn around', async () => {
  const { device, getTexts } = await startTestWalk();
  device.location.emitHeading(180);
  await standAt(device, [0, 0], 2);
  expect(getTexts()[0]).toMatch(/^Turn around, then follow Mill Street for 100 metres\./);
});

test('scenario 12: without a heading the walker is told to head north', async () => {
  const { device, getTexts } = await startTestWalk();
  await standAt(device, [0, 0], 2);
  expect(getTexts()[0]).toMatch(/^Head north and follow Mill Street for 100 metres\./);
});

test('the compass of a stowed phone is ignored', async () => {
  const { device, getTexts } = await startTestWalk();
  device.isForeground.setState(false, true);
  device.location.emitHeading(180);
  await standAt(device, [0, 0], 5);
  expect(getTexts()[0]).toMatch(/^Head north/);
});

test('scenario 14: a square that ends 5 m from its start arrives only after four sides', async () => {
  const square = createPath([0, 0], [0, 100], [100, 100], [100, 0], [5, 0]);
  const { device, getLines, getWalkedM } = await startTestWalk(buildWalkRequest(square));
  await walkPath(device, square);
  expect(getWalkedM(getLines('arrival')[0]!.startedAtMs)).toBeGreaterThan(384);
});

test('scenario 15: fixes that drift onto the return leg stay on the outbound leg', async () => {
  const outAndBack = createPath([0, 0], [0, 100], [4, 100], [4, 0]);
  const { device, getWalk } = await startTestWalk(buildWalkRequest(outAndBack));
  await walkPath(device, createPath([0, 0], [5, 40], [5, 90]));
  expect(getWalk().offsetM).toBeCloseTo(90, 0);
});

// prettier-ignore
test.each<[string, MeterPoint[], string, string]>([
  ['L', ROUTE_L, 'Turn right in 10 metres.', 'turnRight'],
  ['L reversed', [...ROUTE_L].reverse(), 'Turn left in 10 metres.', 'turnLeft'],
  ['350° to 80°', [[0, 0], [-17.4, 98.5], [81.1, 115.9]], 'Turn right in 10 metres.', 'turnRight'],
])('scenario 16: %s turns to the correct side, in words and vibration', async (_, route, text, vibration) => {
  const { device, getTexts } = await startTestWalk(buildWalkRequest(route));
  await walkPath(device, route);
  expect(getTexts('execute')).toEqual([text]);
  expect(device.haptics.vibrations.filter((name) => name.startsWith('turn'))).toEqual([vibration]);
});

test('scenario 17: at unnamed branches the prompt says which to take', async () => {
  const route = createPath([0, 0], [0, 100], [26, 197]);
  const steps = { 1: { streetName: null, forkBranch: 'left' as const } };
  const { device, getTexts } = await startTestWalk(buildWalkRequest(route, { steps }));
  await walkPath(device, createPath([0, 0], [0, 100]));
  expect(getTexts('prepare', 'execute')).toEqual([
    'In 50 metres, take the left branch.',
    'Left branch in 10 metres.',
  ]);
});

test('stairs are announced with their direction', async () => {
  const route = createPath([0, 0], [0, 100], [0, 200]);
  const steps = { 1: { maneuver: 'stairs', pathType: 'stairs', stairsDirection: 'down' } as const };
  const { device, getTexts } = await startTestWalk(buildWalkRequest(route, { steps }));
  await walkPath(device, createPath([0, 0], [0, 100]));
  expect(getTexts('execute')).toEqual(['Stairs down in 10 metres.']);
});

test('brief verbosity drops the street and keeps the turn', async () => {
  const { device, getTexts } = await startTestWalk(undefined, { settings: { verbosity: 'brief' } });
  await walkPath(device, createPath([0, 0], [0, 100]));
  expect(getTexts('prepare', 'execute')).toEqual([
    'In 50 metres, turn right.',
    'Turn right in 10 metres.',
  ]);
});

test('a change to feet applies to the banner at once and to the next prompt', async () => {
  const { device, services, getTexts, getBanner } = await startTestWalk();
  await walkPath(device, createPath([0, 0], [0, 70]));
  await services.settings.update({ units: 'feet' });
  expect(getBanner().headline).toBe('100 ft');
  await walkPath(device, createPath([0, 71], [0, 100]));
  expect(getTexts('execute')).toEqual(['Turn right in 35 feet.']);
});

test('the ETA follows the pace while moving, and a stop does not slow it', async () => {
  const { device, getWalk } = await startTestWalk();
  await walkPath(device, createPath([0, 0], [0, 80]), { speedMps: 1.6 });
  await standAt(device, [0, 80], 40);
  const remainingS = (getWalk().etaAtMs! - device.clock.getNowMs()) / 1000;
  expect(Math.round(remainingS)).toBe(120 / 1.6 - 1);
});

test('Repeat tells a walker who faces away from the route which way to turn', async () => {
  const { device, session, getTexts } = await startTestWalk();
  device.location.emitHeading(90);
  await standAt(device, [0, 0], 8);
  session.repeatInstruction();
  await standAt(device, [0, 0], 8);
  expect(getTexts('repeat')).toEqual([
    'Turn left, then follow Mill Street for 100 metres. In 100 metres, turn right onto Abbey Lane.',
  ]);
});
