import { type GpsReceiver, readExactFix } from '@dev/simulation/gpsError';
import { createRandom } from '@dev/simulation/random';
import { buildPlan, buildWalkRequest, ROUTE_L, toCoordinate } from '@test/support/buildPlan';
import { startTestWalk, toDirectionsReply } from '@test/support/startTestWalk';
import { createPath, standAt, walkPath } from '@test/support/walkPath';

function createReceiver(accuracyM: number): GpsReceiver {
  return (pose, nowMs) => ({ ...readExactFix(pose, nowMs), accuracyM });
}

test('scenario 8: scattered weak fixes give one notice and no replan', async () => {
  const { device, requests, getLines } = await startTestWalk();
  await walkPath(device, createPath([0, 0], [0, 50]));
  await standAt(device, [0, 50], 5);
  const lineCount = getLines().length;
  const random = createRandom(1);
  for (let second = 0; second < 120; second += 1) {
    const [x, y] = [random.getUniform(-30, 30), 50 + random.getUniform(-30, 30)];
    await standAt(device, [x, y], 1, createReceiver(35));
  }
  expect(getLines().slice(lineCount)).toMatchObject([
    { text: 'GPS is weak. Distances may be off.' },
  ]);
  expect(requests).toEqual([]);
});

test('scenario 9: from 50 m away the walker is directed to the path, without a new request', async () => {
  const { device, requests, getTexts } = await startTestWalk();
  await standAt(device, [-50, 0], 60);
  expect(getTexts()).toEqual([
    'The route is 50 metres away, to the east. That is a straight line, not a path.',
    '250 metres in all, arriving at 9:45.',
  ]);
  expect(requests).toEqual([]);
});

test('a walker who reaches the path is told how far on to turn onto it', async () => {
  const { device, getTexts } = await startTestWalk();
  await walkPath(device, createPath([-50, 0], [0, 0]));
  expect(getTexts('backOnRoute')).toEqual([
    'You are on the route. In 15 metres, turn left, then follow Mill Street for 100 metres.',
  ]);
});

test('scenario 10: past the corner come a missed turn, "Off route" and a route back', async () => {
  const createResponse = () =>
    toDirectionsReply(buildPlan(createPath([0, 126], [0, 100], [100, 100])));
  const { device, getTexts } = await startTestWalk(undefined, { respond: createResponse });
  await walkPath(device, createPath([0, 0], [0, 130]));
  await standAt(device, [0, 130], 8);
  expect(getTexts().slice(3)).toEqual([
    'You may have passed the turn. If you are crossing, finish first. Go back 10 metres, then turn left.',
    'Off route.',
    'New route. If you are crossing, finish first. Turn around, then follow Mill Street for 25 metres.',
  ]);
});

test('the way back to a missed turn is not called the wrong way', async () => {
  const { device, getLines } = await startTestWalk();
  await walkPath(device, createPath([0, 0], [0, 118], [0, 100], [30, 100]));
  const kinds = getLines().map(({ kind }) => kind);
  expect(kinds).toEqual(['depart', 'prepare', 'execute', 'missedTurn', 'confirm']);
});

test('walking past a corner with a sideways error is not confirmed as the turn', async () => {
  const { device, getTexts } = await startTestWalk();
  await walkPath(device, createPath([8, 0], [8, 115]));
  expect(getTexts('confirm')).toEqual([]);
});

test('scenario 11: a walker who reverses at y=60 hears "Wrong way" by y=40', async () => {
  const { device, getTexts } = await startTestWalk();
  await walkPath(device, createPath([0, 0], [0, 60], [0, 40]));
  expect(getTexts('wrongWay')).toEqual([
    'Wrong way. If you are crossing, finish first, then turn around.',
  ]);
});

test('after turning around, the walker is guided through the turn again', async () => {
  const { device, getTexts } = await startTestWalk();
  await walkPath(device, createPath([0, 0], [0, 95], [0, 70], [0, 100]));
  expect(getTexts().slice(-2)).toEqual([
    'Back on route. Follow Mill Street for 25 metres.',
    'Turn right in 10 metres.',
  ]);
});

test('scenario 13: offline and 40 m beside the route, only its direction is given', async () => {
  const { device, requests, getLines, getTexts } = await startTestWalk();
  device.isOnline.setState(false, true);
  await walkPath(device, createPath([0, 0], [0, 20]));
  await walkPath(device, createPath([-40, 20], [-40, 100]));
  expect(getTexts().slice(1, 4)).toEqual([
    'Off route.',
    'The route is 40 metres away, at 3 o’clock. That is a straight line, not a path.',
    'The route is 40 metres away, at 3 o’clock.',
  ]);
  expect(getLines('prepare', 'execute')).toEqual([]);
  expect(requests).toEqual([]);
});

test.each([
  { accuracyM: 5, distanceM: 19, durationS: 30, expected: 'guiding' },
  { accuracyM: 5, distanceM: 21, durationS: 5, expected: 'guiding' },
  { accuracyM: 5, distanceM: 21, durationS: 6, expected: 'offRoute' },
  { accuracyM: 12, distanceM: 23, durationS: 30, expected: 'guiding' },
  { accuracyM: 25, distanceM: 30, durationS: 6, expected: 'offRoute' },
  { accuracyM: 30, distanceM: 55, durationS: 30, expected: 'guiding' },
  { accuracyM: 30, distanceM: 65, durationS: 6, expected: 'offRoute' },
])(
  '$durationS fixes $distanceM m from the line at accuracy $accuracyM m give $expected',
  async ({ accuracyM, distanceM, durationS, expected }) => {
    const { device, getWalk } = await startTestWalk();
    await walkPath(device, createPath([0, 0], [0, 20]));
    await standAt(device, [-distanceM, 20], durationS, createReceiver(accuracyM));
    expect(getWalk().status).toBe(expected);
  },
);

test('a short cut to a later leg continues from there, without "Off route"', async () => {
  const request = buildWalkRequest(createPath([0, 0], [0, 200], [30, 200], [30, -100]));
  const { device, getTexts, getWalk } = await startTestWalk(request);
  await walkPath(device, createPath([0, 0], [0, 20], [30, 20], [30, 0]));
  expect(getTexts('offRoute')).toEqual([]);
  expect(getWalk().offsetM).toBeCloseTo(430, 0);
});

test('scenario 19: the loss of fixes is announced within 10 s', async () => {
  const { device, getLines, getWalk } = await startTestWalk();
  await walkPath(device, createPath([0, 0], [0, 50]));
  await device.clock.advance(60_000);
  const lines = getLines('gpsLost');
  expect(lines).toHaveLength(1);
  expect(lines[0]!.startedAtMs - getWalk().fix!.timestampMs).toBeLessThanOrEqual(10_000);
});

test('when fixes return further on, guidance continues from there', async () => {
  const { device, getTexts } = await startTestWalk();
  await walkPath(device, createPath([0, 0], [0, 20]));
  await device.clock.advance(90_000);
  await walkPath(device, createPath([25, 100], [40, 100]));
  expect(getTexts().slice(-2)).toEqual([
    'GPS is back.',
    expect.stringMatching(/^Follow Abbey Lane/),
  ]);
});

test.each([
  ['a NaN position', { lat: NaN }, 1000],
  ['a NaN accuracy', { accuracyM: NaN }, 1000],
  ['an earlier timestamp', {}, -3000],
])('a fix with %s is ignored', async (_, fields, timeShiftMs) => {
  const { device, getWalk } = await startTestWalk(buildWalkRequest(ROUTE_L));
  await walkPath(device, createPath([0, 0], [0, 20]));
  const timestampMs = device.clock.getNowMs() + timeShiftMs;
  device.location.emitFix({ ...getWalk().fix!, ...toCoordinate([0, 60]), timestampMs, ...fields });
  expect(getWalk().offsetM).toBeCloseTo(20, 0);
});

test('a weak first fix beyond the corner does not skip the turn', async () => {
  const { device, getTexts } = await startTestWalk();
  await standAt(device, [30, 100], 1, createReceiver(65));
  await walkPath(device, createPath([0, 0], [0, 100]));
  expect(getTexts()[0]).toMatch(/Mill Street for 100 metres/);
});

test('a turn that an outlier made count as completed is still given', async () => {
  const { device, getTexts } = await startTestWalk();
  await walkPath(device, createPath([0, 0], [0, 66]));
  await standAt(device, [26, 100], 1);
  await walkPath(device, createPath([0, 68], [0, 100]));
  expect(getTexts('execute')).toEqual(['Turn right in 10 metres.']);
});

test("turning on the far sidewalk, 12 m past a road's centre line, is no missed turn", async () => {
  const steps = { 1: { followsCenterLine: true, pathType: 'road' as const } };
  const { device, getLines } = await startTestWalk(buildWalkRequest(ROUTE_L, { steps }));
  await walkPath(device, createPath([0, 0], [0, 112], [30, 112]));
  expect(getLines().map(({ kind }) => kind)).toEqual(['depart', 'prepare', 'execute', 'confirm']);
});
