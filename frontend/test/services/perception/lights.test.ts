import { buildWalkRequest, ROUTE_L, toCoordinate } from '@test/support/buildPlan';
import { parsePath } from '@test/support/routeFixtures';
import { startPerceptionWalk } from '@test/support/startPerceptionWalk';
import { createWalkFixture } from '@test/support/startTestWalk';
import { standAt, walkPath } from '@test/support/walkPath';

const RED = 'Pedestrian light appears red, about 10 metres away.';
const CHANGED_TO_GREEN =
  'Pedestrian light appears green, about 10 metres away. It has just changed.';
const ALREADY_GREEN =
  'Pedestrian light appears green, about 10 metres away. It may have been green for a while.';
const UNCLEAR = 'Light unclear.';

async function standAtCrossing(crossing = {}) {
  const walk = await startPerceptionWalk(
    buildWalkRequest(ROUTE_L, { crossings: [{ offsetM: 40, ...crossing }] }),
  );
  await walkPath(walk.device, [
    [0, 0],
    [0, 37],
  ]);
  walk.device.location.emitHeading(0);
  await standAt(walk.device, [0, 37], 15);
  return {
    ...walk,
    showLight: async (light, durationS = 10) => {
      walk.scene.setState({ light });
      await standAt(walk.device, [0, 37], durationS);
    },
  };
}

it('says once that the light is unclear at mapped signals that it cannot read', async () => {
  const walk = await standAtCrossing();

  expect(walk.getTexts('light')).toEqual([UNCLEAR]);
  expect(walk.getPerception().light).toBe('unknown');
});

it('speaks each change once, and tells a green that it saw begin', async () => {
  const walk = await standAtCrossing();

  await walk.showLight('red');
  await walk.showLight('green');

  expect(walk.getTexts('light')).toEqual([UNCLEAR, RED, CHANGED_TO_GREEN]);
});

it('warns that a green that it did not see begin may be about to end', async () => {
  const walk = await standAtCrossing();

  await walk.showLight('green');

  expect(walk.getTexts('light').at(-1)).toBe(ALREADY_GREEN);
});

it('stops speaking of green, and says that the light is unclear, 1 s after losing it', async () => {
  const walk = await standAtCrossing();
  await walk.showLight('green', 2);

  await walk.showLight(null, 1);
  expect(walk.getPerception().light).toBe('unknown');

  await walk.showLight(null, 1);
  expect(walk.getLines('light').slice(-2)).toMatchObject([{ wasCut: true }, { text: UNCLEAR }]);
});

it('announces the loss of green when the phone is stowed', async () => {
  const walk = await standAtCrossing();
  await walk.showLight('green');

  walk.device.isForeground.setState(false, true);
  await walk.device.clock.advance(900);

  expect(walk.getTexts('light').at(-1)).toBe(UNCLEAR);
});

it('reads no light while the camera faces another crossing', async () => {
  const walk = await standAtCrossing();

  walk.device.location.emitHeading(90);
  await walk.showLight('green');

  expect(walk.getTexts('light')).toEqual([UNCLEAR]);
});

it('reads no light for a walker who stands without a compass, and so may have turned', async () => {
  const walk = await standAtCrossing();

  walk.device.location.emitHeading(null);
  await walk.showLight('green');

  expect(walk.getTexts('light')).toEqual([UNCLEAR]);
});

it.each([
  [10, CHANGED_TO_GREEN],
  [90, ALREADY_GREEN],
  [null, ALREADY_GREEN],
])(
  'on a Free walk, green at heading %s after red at heading 0 is "%s"',
  async (headingDeg, expectedText) => {
    const crossings = [{ ...toCoordinate([0, 40]), controlType: 'signals' }];
    const { device, session, getTexts } = await createWalkFixture({
      respond: () => ({ places: [], streetName: null, crossings }),
    });
    session.startFreeWalk();
    await walkPath(device, parsePath('0,0 0,37'));
    device.location.emitHeading(0);
    device.frameSource.scene.setState({ light: 'red' });
    await standAt(device, [0, 37], 10);

    device.location.emitHeading(headingDeg);
    device.frameSource.scene.setState({ light: 'green' });
    await standAt(device, [0, 37], 10);

    expect(getTexts('light').slice(-2)).toEqual([RED, expectedText]);
  },
);

it('reads no light at a crossing with an island', async () => {
  const walk = await standAtCrossing({ hasIsland: true });

  await walk.showLight('green');

  expect(walk.getTexts('light')).toEqual([UNCLEAR]);
});

it.each(['marked', 'unmarked'])(
  'says nothing of lights at a crossing mapped as %s',
  async (controlType) => {
    const walk = await standAtCrossing({ controlType });

    await walk.showLight('green');

    expect(walk.getTexts('light')).toEqual([]);
    expect(walk.getPerception().light).toBeNull();
  },
);

it('speaks only of a light that it has read where the map does not say', async () => {
  const walk = await standAtCrossing({ controlType: null });

  await walk.showLight('red');

  expect(walk.getTexts('light')).toEqual([RED]);
});
