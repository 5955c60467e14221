import fc from 'fast-check';

import { getBeacon } from '@/domain/guidance/beacon';
import { advanceGuidance, createGuidanceState, type GuidanceEvent } from '@/domain/guidance/engine';
import { prepareRoute } from '@/domain/guidance/guidedRoute';
import { getWalkProgress } from '@/domain/guidance/walkProgress';
import { createI18n } from '@/i18n/createI18n';
import { createFormatter, type Formatter } from '@/i18n/formatter';
import { formatBanner } from '@/i18n/guidance/formatBanner';
import { formatPrompt } from '@/i18n/guidance/formatPrompt';
import { createGaussMarkovReceiver, readExactFix } from '@dev/simulation/gpsError';
import { simulateWalk } from '@dev/simulation/walker';
import { buildWalkRequest, type MeterPoint, toCoordinate } from '@test/support/buildPlan';

const RUN_OPTIONS = { seed: 1, numRuns: 60 };
let formatter: Formatter;

beforeAll(async () => {
  formatter = createFormatter(await createI18n('en'), 'en', 'meters', true);
});

type Leg = { lengthM: number; turnDeg: number; isCrossed: boolean };

/** Turns alternate in direction, so the route never comes back to itself. */
function buildRoute(legs: Leg[]) {
  const vertices: MeterPoint[] = [[0, 0]];
  const crossings: { offsetM: number; lengthM: number }[] = [];
  let offsetM = 0;
  legs.forEach(({ lengthM, turnDeg, isCrossed }, index) => {
    const [x, y] = vertices.at(-1)!;
    const angleRad = (((index % 2 ? 1 : -1) * turnDeg) / 2) * (Math.PI / 180);
    vertices.push([x + lengthM * Math.sin(angleRad), y + lengthM * Math.cos(angleRad)]);
    if (isCrossed && index > 0) crossings.push({ offsetM, lengthM: Math.min(lengthM, 12) });
    offsetM += lengthM;
  });
  const { plan, destination } = buildWalkRequest(vertices, { crossings });
  return prepareRoute(plan, destination);
}

const leg = fc.record({
  lengthM: fc.oneof(fc.integer({ min: 5, max: 30 }), fc.integer({ min: 30, max: 120 })),
  turnDeg: fc.integer({ min: 30, max: 120 }),
  isCrossed: fc.boolean(),
});
const anyRoute = fc.array(leg, { minLength: 2, maxLength: 7 }).map(buildRoute);
const anySpeed = fc.integer({ min: 7, max: 16 }).map((tenths) => tenths / 10);

function runEngine(route: ReturnType<typeof buildRoute>, events: GuidanceEvent[]) {
  const start = { expectedOffsetM: 0, origin: 'planned' } as const;
  const preferences = { speechRate: 1, verbosity: 'full' } as const;
  let state = createGuidanceState({ name: 'waiting', route, start }, preferences, 0);
  return events.map((event, index) => {
    const update = advanceGuidance(state, event, index * 1000);
    state = update.state;
    return update;
  });
}

function walkRoute(route: ReturnType<typeof buildRoute>, speedMps: number, readFix = readExactFix) {
  const stop = { offsetM: route.line.lengthM, durationS: 10 };
  const poses = simulateWalk(route.plan.points, speedMps, [stop]);
  const events = poses.map(
    (pose, index) => ({ type: 'fix', fix: readFix(pose, index * 1000) }) as const,
  );
  return runEngine(route, events).flatMap(({ prompts }, index) =>
    prompts.map((prompt) => ({
      kind: prompt.kind,
      stepIndexes: 'stepIndexes' in prompt ? prompt.stepIndexes : [],
      offsetM: poses[index]!.offsetM,
    })),
  );
}

test('every step is announced before it is reached', () => {
  const property = fc.property(anyRoute, anySpeed, (route, speedMps) => {
    const prompts = walkRoute(route, speedMps);
    const lateSteps = route.steps.slice(1, -1).filter((step) => {
      const prompt = prompts.find(({ stepIndexes }) => stepIndexes.includes(step.index));
      return !prompt || prompt.offsetM > step.offsetM;
    });
    expect(lateSteps.map(({ index }) => index)).toEqual([]);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('steps are first announced in the order of the route', () => {
  const property = fc.property(anyRoute, anySpeed, (route, speedMps) => {
    const indexes = [
      ...new Set(walkRoute(route, speedMps).flatMap((prompt) => prompt.stepIndexes)),
    ];
    expect(indexes).toEqual([...indexes].sort((first, second) => first - second));
  });
  fc.assert(property, RUN_OPTIONS);
});

test('under GPS error no step prompt is given twice, and none covers three steps', () => {
  const property = fc.property(anyRoute, anySpeed, fc.nat(), (route, speedMps, seed) => {
    const prompts = walkRoute(route, speedMps, createGaussMarkovReceiver(seed, 3));
    const stepPrompts = prompts.filter(({ stepIndexes }) => stepIndexes.length > 0);
    const keys = stepPrompts.map(({ kind, stepIndexes }) => `${kind} ${stepIndexes}`);
    expect(keys).toEqual([...new Set(keys)]);
    expect(stepPrompts.filter(({ stepIndexes }) => stepIndexes.length > 2)).toEqual([]);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('a correct walk raises no warning and ends with the arrival', () => {
  const property = fc.property(anyRoute, anySpeed, (route, speedMps) => {
    const kinds = walkRoute(route, speedMps).map(({ kind }) => kind);
    expect(kinds.filter((kind) => /missedTurn|wrongWay|offRoute/.test(kind))).toEqual([]);
    expect(kinds.slice(kinds.indexOf('arrival'))).toEqual(['arrival']);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('no sequence of events gives NaN, a missing text or a zero distance', () => {
  const meters = fc.integer({ min: -60, max: 160 });
  const anyFix = fc.record({
    position: fc.tuple(meters, meters).map(toCoordinate),
    accuracyM: fc.integer({ min: 0, max: 60 }),
    speedMps: fc.option(fc.integer({ min: 0, max: 3 })),
    courseDeg: fc.option(fc.integer({ min: 0, max: 359 })),
    repeatCount: fc.integer({ min: 1, max: 7 }),
  });
  const otherEvent = fc.constantFrom<GuidanceEvent>(
    { type: 'tick' },
    { type: 'replanFailed' },
    { type: 'locationUnavailable' },
    { type: 'repeat', isRequested: true },
    { type: 'repeat', isRequested: false },
    { type: 'compass', headingDeg: 200 },
  );
  const inputs = fc.array(fc.oneof(anyFix, otherEvent), { minLength: 10, maxLength: 25 });

  const property = fc.property(anyRoute, inputs, (route, items) => {
    const events = items
      .flatMap((item) => ('type' in item ? [item] : Array(item.repeatCount).fill(item)))
      .map((item, index): GuidanceEvent => {
        if ('type' in item) return item;
        return { type: 'fix', fix: { ...item, ...item.position, timestampMs: index * 1000 } };
      });
    const output = runEngine(route, events).flatMap(({ state, prompts }) => {
      const { remainingM, etaAtMs, offsetM, headingDeg, speedMps } = getWalkProgress(state);
      const texts = prompts.map((prompt) => formatPrompt(formatter, state, prompt));
      const { headline, instruction } = formatBanner(formatter, state);
      const beacon = Object.values(getBeacon(state) ?? {});
      return [
        remainingM,
        etaAtMs,
        offsetM,
        headingDeg,
        speedMps,
        headline,
        instruction,
        texts,
        beacon,
      ];
    });
    expect(output.join(' | ')).not.toMatch(/NaN|Infinity|undefined|guidance\.|{{|\b0 m/);
  });
  fc.assert(property, RUN_OPTIONS);
});
