import { toCoordinate } from '@test/support/buildPlan';
import { createWalkFixture, type Responder } from '@test/support/startTestWalk';
import { createPath, walkPath } from '@test/support/walkPath';

const features = { kind: 'road', controlType: 'signals', hasAcousticSignal: true };
const surroundings = {
  places: [],
  streetName: 'Mill Street',
  crossings: [
    { ...toCoordinate([0, 100]), ...features, streetName: 'Market Street' },
    { ...toCoordinate([10, 110]), ...features, streetName: 'Mill Street' },
  ],
};

async function startFreeWalk(respond: Responder = () => surroundings) {
  const walk = await createWalkFixture({ respond });
  walk.session.startFreeWalk();
  return walk;
}

test('the crossings of one junction get one notice', async () => {
  const { device, getTexts } = await startFreeWalk();
  await walkPath(device, createPath([0, 0], [0, 150]));
  expect(getTexts()).toEqual([
    'Free walk.',
    'Crossing of Market Street, 25 metres away, at 12 o’clock. Lights with sound.',
  ]);
});

test.each([
  [60, undefined],
  [80, 'approaching'],
  [100, 'crossing'],
  [113, 'leaving'],
  [140, undefined],
])('at y=%i, crossing mode is %s', async (y, expected) => {
  const { device, getWalk } = await startFreeWalk();
  await walkPath(device, createPath([0, 0], [0, y]));
  expect(getWalk().crossingMode?.phase).toBe(expected);
});

test('a crossing behind the walker gets no notice', async () => {
  const { device, getTexts } = await startFreeWalk();
  await walkPath(device, createPath([0, 90], [0, 50]));
  expect(getTexts('crossing')).toEqual([]);
});

test('the surroundings are requested every 40 m', async () => {
  const { device, requests } = await startFreeWalk();
  await walkPath(device, createPath([0, 0], [0, 150]));
  expect(requests).toHaveLength(4);
});

test('Repeat names the street', async () => {
  const { device, session, getTexts } = await startFreeWalk();
  await walkPath(device, createPath([0, 0], [0, 10]));
  session.repeatInstruction();
  await device.clock.advance(1000);
  expect(getTexts('repeat')).toEqual(['You are on Mill Street.']);
});

test('without the server, the walker hears once that crossings are not announced', async () => {
  const { device, getTexts } = await startFreeWalk(() => null);
  await walkPath(device, createPath([0, 0], [0, 150]));
  expect(getTexts('mapUnavailable')).toHaveLength(1);
});

test('a Free walk runs without location', async () => {
  const { device, services, session, getTexts, getWalk } = await createWalkFixture();
  device.permissions.statuses.location = 'denied';
  await services.permissions.refresh();
  session.startFreeWalk();
  await device.clock.advance(30_000);
  expect(getTexts()).toEqual(['Free walk.', 'Location is off, so crossings are not announced.']);
  expect(getWalk()).toMatchObject({ status: 'guiding', destination: null, plan: null });
});
