import { parseDirectionsReply } from '@dev/replay/parseDirectionsReply';
import { parseGpx } from '@dev/replay/parseGpx';
import { replayTrace } from '@dev/replay/replayTrace';
import { readExactFix } from '@dev/simulation/gpsError';
import { simulateWalk } from '@dev/simulation/walker';
import { buildPlan, ROUTE_L } from '@test/support/buildPlan';
import { toDirectionsReply } from '@test/support/startTestWalk';

const TIME = '<time>2027-01-11T09:41:00Z</time>';
const plan = buildPlan(ROUTE_L, { crossings: [{ offsetM: 150 }] });
const reply = toDirectionsReply(plan);
const fixes = simulateWalk(plan.points, 1.2).map((pose, index) => readExactFix(pose, index * 1000));

function buildGpx(content: string, attributes = 'lat="52.52" lon="13.4"') {
  return `<gpx><trk><trkseg><trkpt ${attributes}>${content}</trkpt></trkseg></trk></gpx>`;
}

test('a line gives its times from the first fix, its kind, its steps and its text', async () => {
  const lines = await replayTrace(parseDirectionsReply(reply), fixes);
  expect(lines.find(({ kind }) => kind === 'execute')).toEqual({
    startTimeS: expect.closeTo(74.5, 0),
    endTimeS: expect.closeTo(76, 0),
    kind: 'execute',
    stepIndexes: [1],
    text: 'Turn right in 10 metres.',
  });
});

test('a trace without speed and bearing is guided from its positions', async () => {
  const bareFixes = fixes.map((fix) => ({ ...fix, speedMps: null, courseDeg: null }));
  const kinds = (await replayTrace(plan, bareFixes)).map(({ kind }) => kind);
  expect(kinds).toEqual(['depart', 'prepare', 'execute', 'confirm', 'crossing', 'arrival']);
});

test('fields that a reply lacks are unknown', () => {
  const { polyline, distanceM } = reply;
  const steps = reply.steps.map(({ followsCenterLine, forkBranch, pathType, ...step }) => step);
  const crossings = reply.crossings.map(({ kind, secondStageDirection, ...crossing }) => crossing);
  const parsed = parseDirectionsReply({ polyline, distanceM, steps, crossings });
  expect(parsed.steps[1]).toMatchObject({ followsCenterLine: false, pathType: null });
  expect(parsed).toMatchObject({ crossings: [{ kind: 'road' }], intersections: [] });
});

test('a crossing without a step of its own is still announced', async () => {
  const steps = buildPlan(ROUTE_L).steps;
  const lines = await replayTrace(parseDirectionsReply({ ...reply, steps }), fixes);
  expect(lines.slice(-2)).toMatchObject([
    { kind: 'crossing', stepIndexes: [] },
    { kind: 'arrival', stepIndexes: [2] },
  ]);
});

test.each([
  [{ code: 'no_path' }, 'not a /directions reply: polyline'],
  [{ ...reply, steps: [] }, 'steps must start with "depart"'],
  [{ ...reply, steps: [{ ...reply.steps[0], offsetM: 'x' }] }, 'steps[0].offsetM'],
  [{ ...reply, distanceM: 2000 }, 'is not a line of distanceM 2000'],
])('a faulty reply is rejected with its cause (%#)', (faultyReply, message) => {
  expect(() => parseDirectionsReply(faultyReply)).toThrow(message);
});

test.each([
  [TIME, { timestampMs: Date.UTC(2027, 0, 11, 9, 41), accuracyM: 5, speedMps: null }],
  ['<time>2027-01-11T09:41:00</time>', { timestampMs: Date.UTC(2027, 0, 11, 9, 41) }],
  ['<time>2027-01-11T10:41:00+01:00</time>', { timestampMs: Date.UTC(2027, 0, 11, 9, 41) }],
  [`${TIME}<speed>-1</speed><bearing>-1</bearing>`, { speedMps: null, courseDeg: null }],
  [`${TIME}<extensions><app:speed>1.2</app:speed></extensions>`, { speedMps: 1.2 }],
])('the track point %s is read', (content, expected) => {
  expect(parseGpx(buildGpx(content))).toMatchObject([expected]);
});

test.each([
  ['', 'invalid XML'],
  [buildGpx(TIME).slice(0, -10), 'invalid XML'],
  ['<gpx></gpx>', 'no track points'],
  [buildGpx(''), 'track point 1: time is missing'],
  [buildGpx(TIME, 'lat="52,52" lon="13.4"'), 'lat "52,52" must be a number with a decimal point'],
  [buildGpx(TIME, 'lat="95" lon="13.4"'), 'lat "95" must be from -90 to 90'],
])('a faulty trace is rejected with its cause (%#)', (xml, message) => {
  expect(() => parseGpx(xml)).toThrow(message);
});
