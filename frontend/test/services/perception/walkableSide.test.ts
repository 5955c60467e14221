import { SCRIPTED_OBJECTS } from '@dev/standIns/perception/scriptedScene';
import { buildWalkRequest, ROUTE_L } from '@test/support/buildPlan';
import { startPerceptionWalk } from '@test/support/startPerceptionWalk';
import { standAt, walkPath } from '@test/support/walkPath';

const { barrier, bicycle } = SCRIPTED_OBJECTS;
const mirroredBarrier = { ...barrier, rightM: -barrier.rightM };

it.each([
  ['a barrier over the centre and the right', [barrier], [], 'Clear on the left.'],
  ['a barrier over the centre and the left', [mirroredBarrier], [], 'Clear on the right.'],
  ['a barrier across the whole path', [barrier, mirroredBarrier], [], 'Path blocked.'],
  ['a free side that is road', [barrier], ['left'], 'Path blocked.'],
])('advises once for %s', async (_name, objects, roadSides, expectedText) => {
  const walk = await startPerceptionWalk();

  walk.scene.setState({ objects, roadSides });
  await walk.standFor(15);

  expect(walk.getTexts('pathAdvice')).toEqual([expectedText]);
});

it('gives no advice while the centre is free', async () => {
  const walk = await startPerceptionWalk();

  walk.showObjects({ ...bicycle, rightM: 1.1, forwardM: 3 });
  await walk.standFor(8);

  expect(walk.getTexts('pathAdvice')).toEqual([]);
});

it('calls no side clear when the surfaces cannot be read', async () => {
  const walk = await startPerceptionWalk();
  walk.device.frameSource.readSurfaces = () => Promise.reject(new Error('Model failed'));

  walk.showObjects(barrier);
  await walk.standFor(8);

  expect(walk.getTexts('pathAdvice')).toEqual(['Path blocked.']);
});

it('drops advice whose side is taken while it waits to be spoken', async () => {
  const walk = await startPerceptionWalk();
  walk.showObjects(barrier);
  await walk.standFor(1);

  walk.showObjects(barrier, mirroredBarrier);
  await walk.standFor(10);

  expect(walk.getTexts('pathAdvice')).toEqual(['Path blocked.']);
});

it('drops advice whose side turns out to be road while it waits to be spoken', async () => {
  const walk = await startPerceptionWalk();
  walk.showObjects(barrier);
  await walk.standFor(1);

  walk.scene.setState({ roadSides: ['left'] });
  await walk.standFor(10);

  expect(walk.getTexts('pathAdvice')).toEqual(['Path blocked.']);
});

it('announces an obstacle on a crossing, but never a side to step to', async () => {
  const walk = await startPerceptionWalk(
    buildWalkRequest(ROUTE_L, { crossings: [{ offsetM: 40 }] }),
  );
  await walkPath(walk.device, [
    [0, 0],
    [0, 46],
  ]);
  await standAt(walk.device, [0, 46], 8);
  expect(walk.getWalk().crossingMode.phase).toBe('crossing');

  walk.showObjects(barrier);
  await standAt(walk.device, [0, 46], 8);

  expect(walk.getObstacleTexts()).toHaveLength(1);
  expect(walk.getTexts('pathAdvice')).toEqual([]);
});
