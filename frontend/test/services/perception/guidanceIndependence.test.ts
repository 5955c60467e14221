import type { Camera, ModelLoader } from '@/platform/perception/vision';
import { createFrameSource } from '@/platform/perception/frameSource';
import { PORTRAIT_VIEW } from '@dev/standIns/perception/scriptedFrameSource';
import { renderBoxes, SCRIPTED_OBJECTS } from '@dev/standIns/perception/scriptedScene';
import { buildWalkRequest, type MeterPoint } from '@test/support/buildPlan';
import { createWalkFixture } from '@test/support/startTestWalk';
import { walkPath } from '@test/support/walkPath';

// prettier-ignore
const ROUTE: MeterPoint[] = [[0, 0], [0, 80], [80, 80], [80, 160], [160, 160]];
const LABELS = [
  'person',
  'bicycle',
  'dog',
  'chair',
  'suitcase',
  'motorcycle',
  'car',
  'bus',
  'plant',
] as const;
const LEG_LENGTH_M = 80;
const SPEED_MPS = 1.2;
const TURN_KINDS = ['prepare', 'execute', 'arrival'];

async function walkRoute(prepareDevice = (_device) => {}) {
  const { device, session, getLines } = await createWalkFixture();
  prepareDevice(device);
  const startedAtMs = device.clock.getNowMs();
  session.startWalk(buildWalkRequest(ROUTE));
  await walkPath(device, ROUTE, { speedMps: SPEED_MPS });
  await device.clock.advance(5000);
  return {
    startedAtMs,
    turnPrompts: getLines(...TURN_KINDS),
    obstacleLines: getLines('pathObstacle'),
  };
}

/** Puts another object in the path on every frame, so that no repeat rule suppresses them. */
function detectOnEveryFrame(device) {
  let frameIndex = 0;
  const emitFrame = () => {
    const object = {
      ...SCRIPTED_OBJECTS.person,
      label: LABELS[frameIndex % LABELS.length],
      forwardM: 3.5 - (frameIndex++ % 11) * 0.25,
    };
    const boxes = renderBoxes(PORTRAIT_VIEW, [object]);
    device.frameSource.getListener()?.onObjects({ view: PORTRAIT_VIEW, boxes, isObscured: false });
    device.clock.setTimer(emitFrame, 200);
  };
  emitFrame();
}

it('loses and cuts no turn prompt when every frame has a detection', async () => {
  const quiet = await walkRoute();
  const busy = await walkRoute(detectOnEveryFrame);

  expect(busy.obstacleLines.length).toBeGreaterThan(40);
  expect(busy.turnPrompts.map(({ kind }) => kind)).toEqual(
    quiet.turnPrompts.map(({ kind }) => kind),
  );
  expect(busy.turnPrompts.filter(({ wasCut }) => wasCut)).toEqual([]);
});

it('starts every turn prompt before its corner, at most 3 s later than on a quiet walk', async () => {
  const quiet = await walkRoute();
  const busy = await walkRoute(detectOnEveryFrame);

  const delaysMs = busy.turnPrompts.map(
    ({ startedAtMs }, index) => startedAtMs - quiet.turnPrompts[index].startedAtMs,
  );
  const distancesToCornerM = busy.turnPrompts
    .filter(({ kind }) => kind === 'execute')
    .map(
      ({ startedAtMs }, index) =>
        LEG_LENGTH_M * (index + 1) - (SPEED_MPS * (startedAtMs - busy.startedAtMs)) / 1000,
    );
  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(3000);
  expect(Math.min(...distancesToCornerM)).toBeGreaterThan(3);
});

it('guides exactly as without a camera while the models never resolve', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const runModel = jest.fn(() => new Promise<ArrayBuffer[]>(() => {}));
  const loadModel: ModelLoader = async (spec) => ({ spec, run: runModel });
  const camera = {
    start: async () => {},
    captureFrame: async () => ({ buffers: {}, aspectRatio: 0.75 }),
  } as Camera;

  const quiet = await walkRoute();
  const slow = await walkRoute((device) =>
    Object.assign(device.frameSource, createFrameSource(camera, loadModel)),
  );

  expect(runModel).toHaveBeenCalled();
  expect(slow.turnPrompts).toEqual(quiet.turnPrompts);
  jest.useRealTimers();
});
