import { SCRIPTED_OBJECTS } from '@dev/standIns/perception/scriptedScene';
import { readRecordedFrame } from '@test/fixtures/perception/readRecordedFrame';
import { buildWalkRequest, ROUTE_L } from '@test/support/buildPlan';
import { startPerceptionWalk } from '@test/support/startPerceptionWalk';
import { walkPath } from '@test/support/walkPath';

const { bicycle, board, person, pole, dog, bench } = SCRIPTED_OBJECTS;

describe('acceptance check 3: obstacle in path', () => {
  it('announces an object 2 m ahead and to the right from the right, then the next turn', async () => {
    const walk = await startPerceptionWalk();

    walk.showObjects(bicycle);
    await walk.standFor(3);
    walk.showObjects();
    await walkPath(walk.device, [
      [0, 0],
      [0, 100],
    ]);

    const [line] = walk.getObstacleLines();
    expect(line.text).toBe('Bicycle, 2 metres, on the right.');
    expect(line.position.pan).toBeCloseTo(18.6 / 90, 1);
    expect(line.position.gain).toBeCloseTo(1 - 2.3 / 5, 1);
    expect(walk.getTexts('execute')).toEqual([expect.stringMatching(/right/i)]);
  });

  it('does so from real model output', async () => {
    const walk = await startPerceptionWalk();

    await walk.playFrame(readRecordedFrame('ticketMachine'), 3);
    await walkPath(walk.device, [
      [0, 0],
      [0, 100],
    ]);

    const [line] = walk.getObstacleLines();
    expect(line.text).toBe('Parking meter, 2 metres, on the right.');
    expect(line.position.pan).toBeGreaterThan(0.1);
    expect(walk.getTexts('execute')).toHaveLength(1);
  });
});

describe('acceptance check 4: hanging object', () => {
  it('announces a board at chest height before a nearer object in the path', async () => {
    const walk = await startPerceptionWalk();

    walk.showObjects({ ...bicycle, forwardM: 1.8 }, board);
    await walk.standFor(6);

    const [line] = walk.getObstacleLines().filter(({ wasCut }) => !wasCut);
    expect(line.text).toBe('Hanging obstacle at chest height, ahead.');
    expect(walk.device.haptics.vibrations).toContain('hangingObstacle');
  });

  it('announces a board from real model output', async () => {
    const walk = await startPerceptionWalk();

    await walk.playFrame(readRecordedFrame('crossingWithBoard'), 3);

    expect(walk.getObstacleLines()[0]).toMatchObject({
      kind: 'hangingObstacle',
      text: 'Hanging obstacle at chest height, ahead.',
    });
  });

  it('is silent on the same photo without the board', async () => {
    const walk = await startPerceptionWalk();

    await walk.playFrame(readRecordedFrame('openCrossing'), 3);

    expect(walk.getObstacleTexts()).toEqual([]);
  });

  it('gives no alert once hanging alerts are off', async () => {
    const walk = await startPerceptionWalk();
    await walk.services.settings.update({ hangingAlerts: false });

    await walk.playFrame(readRecordedFrame('crossingWithBoard'), 5);

    expect(walk.getObstacleTexts()).toEqual([]);
    expect(walk.getTexts('pathAdvice')).toEqual([]);
    expect(walk.getEarcons('hangingObstacle')).toEqual([]);
  });

  it('warns a moving walker with a distance, more than 1.5 m before the board', async () => {
    const walk = await startPerceptionWalk();
    await walkPath(walk.device, [
      [0, 0],
      [0, 24],
    ]);

    const shownAtMs = walk.device.clock.getNowMs();
    walk.scene.setState({ objects: [{ ...board, forwardM: 4 }], approachSpeedMps: 1.2 });
    await walkPath(walk.device, [
      [0, 25.2],
      [0, 32],
    ]);

    const warningDelayS = (walk.getEarcons('hangingObstacle')[0].startedAtMs - shownAtMs) / 1000;
    expect(4 - 1.2 * warningDelayS).toBeGreaterThan(1.5);
    expect(walk.getObstacleTexts()[0]).toMatch(
      /^Hanging obstacle at chest height, \d metres?, ahead/,
    );
  });
});

it('announces a pole that only the depth model sees, from real model output', async () => {
  const walk = await startPerceptionWalk();

  await walk.playFrame(readRecordedFrame('pole'), 3);

  expect(walk.getObstacleTexts()).toEqual(['Obstacle, 3 metres, ahead.']);
});

it.each([
  ['low', 3.5, 0],
  ['normal', 3.5, 1],
  ['normal', 4.5, 0],
  ['high', 4.5, 1],
])(
  'at %s sensitivity, a person at %d m gives %d announcements',
  async (sensitivity, forwardM, count) => {
    const walk = await startPerceptionWalk(undefined, { settings: { sensitivity } });

    walk.showObjects({ ...person, forwardM });
    await walk.standFor(2);

    expect(walk.getObstacleTexts()).toHaveLength(count);
  },
);

it('gives an object in the path words once, then an earcon every 3 s', async () => {
  const walk = await startPerceptionWalk();

  walk.showObjects(pole);
  await walk.standFor(11);

  expect(walk.getObstacleTexts()).toEqual(['Obstacle, 3 metres, ahead.']);
  const timesMs = walk.getEarcons('obstacle').map(({ startedAtMs }) => startedAtMs);
  expect(timesMs.map((timeMs) => timeMs - timesMs[0])).toEqual([0, 3000, 6000, 9000]);
});

it('leaves out the distance when verbosity is brief', async () => {
  const walk = await startPerceptionWalk(undefined, { settings: { verbosity: 'brief' } });

  walk.showObjects(bicycle);
  await walk.standFor(2);

  expect(walk.getObstacleTexts()).toEqual(['Bicycle, on the right.']);
});

it('names a guide dog once and then ignores it, also after it has left the frame', async () => {
  const walk = await startPerceptionWalk();
  await walkPath(walk.device, [
    [0, 0],
    [0, 12],
  ]);

  walk.showObjects(dog);
  await walkPath(walk.device, [
    [0, 13.2],
    [0, 30],
  ]);
  walk.showObjects();
  await walkPath(walk.device, [
    [0, 31.2],
    [0, 36],
  ]);
  walk.showObjects(dog);
  await walkPath(walk.device, [
    [0, 37.2],
    [0, 50],
  ]);

  expect(walk.getEarcons('obstacle')).toHaveLength(1);
});

it('names a bench 8 m away only after crossing mode has ended', async () => {
  const walk = await startPerceptionWalk(
    buildWalkRequest(ROUTE_L, { crossings: [{ offsetM: 40 }] }),
  );
  walk.showObjects(bench);
  await walkPath(walk.device, [
    [0, 0],
    [0, 57],
  ]);
  expect(walk.getObstacleTexts()).toEqual([]);

  walk.showObjects();
  await walkPath(walk.device, [
    [0, 58],
    [0, 64],
  ]);
  walk.scene.setState({ objects: [bench], approachSpeedMps: 1.2 });
  await walkPath(walk.device, [
    [0, 65],
    [0, 68],
  ]);

  expect(walk.getObstacleTexts()).toEqual(['Bench, 8 metres, on the left.']);
});

it.each([3.5, 1.5])('announces a wall across the whole view at %d m', async (forwardM) => {
  const walk = await startPerceptionWalk();

  walk.showObjects({ ...pole, widthM: 20, forwardM });
  await walk.standFor(3);

  expect(walk.getObstacleTexts()).toEqual([expect.stringMatching(/^Obstacle, \d metres, ahead/)]);
});
