import { buildWalkRequest, ROUTE_L } from '@test/support/buildPlan';
import { startTestWalk } from '@test/support/startTestWalk';
import { createPath, standAt, walkPath } from '@test/support/walkPath';

const request = buildWalkRequest(ROUTE_L, { crossings: [{ offsetM: 130 }] });

// prettier-ignore
test.each([
  [createPath([0, 60]), ['right', '40 m', 'Turn right onto Abbey Lane', 'Then cross Market Street']],
  [createPath([0, 100], [15, 100]), ['cross', '15 m', 'Cross Market Street', 'Lights with sound.']],
  [createPath([0, 100], [35, 100]), ['cross', 'Crossing', 'Cross Market Street', 'Lights with sound.']],
  [createPath([0, 100], [60, 100]), ['arrive', '40 m', 'Arrive at Central Library', null]],
  [createPath([0, 100], [100, 100]), ['arrive', 'You have arrived', 'Central Library', null]],
  [createPath([0, 115]), ['uTurn', 'Missed turn', 'Go back 15 m, then turn left', 'If you are crossing, finish first.']],
  [createPath([0, 60], [0, 45]), ['uTurn', 'Wrong way', 'Turn around', 'If you are crossing, finish first.']],
  [createPath([-30, 0], [-30, 20]), ['offRoute', 'Off route', 'The route is 30 m away, at 3 o’clock', 'That is a straight line, not a path.']],
])('after walking to %j the banner is %j', async (path, expected) => {
  const { device, getBanner } = await startTestWalk(request);
  await walkPath(device, [[0, 0], ...path]);
  const { icon, headline, instruction, detail } = getBanner();
  expect([icon, headline, instruction, detail]).toEqual(expected);
});

test('without fixes the banner shows no stale distance', async () => {
  const { device, getBanner } = await startTestWalk(request);
  await standAt(device, [0, 0], 1);
  await device.clock.advance(10_000);
  expect(getBanner()).toMatchObject({ icon: 'gps', headline: 'GPS is lost' });
});
