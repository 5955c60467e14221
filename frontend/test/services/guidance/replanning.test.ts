import type { InternalAxiosRequestConfig } from 'axios';

import { getDistanceM } from '@/domain/geo/geodesy';
import { buildPlan, buildWalkRequest, ROUTE_L, toCoordinate } from '@test/support/buildPlan';
import { type Responder, startTestWalk, toDirectionsReply } from '@test/support/startTestWalk';
import { createPath, standAt, walkPath } from '@test/support/walkPath';

const detourReply = toDirectionsReply(buildPlan(createPath([-30, 26], [-30, 100], [100, 100])));
const savedRoute = { ...buildWalkRequest(ROUTE_L), routeId: 'route-1' };

async function leaveRoute(respond: Responder, request = buildWalkRequest(ROUTE_L)) {
  const walk = await startTestWalk(request, { respond });
  await walkPath(walk.device, createPath([0, 0], [0, 20]));
  await walkPath(walk.device, createPath([-30, 20], [-30, 26]));
  return walk;
}

function getEnd({ params }: InternalAxiosRequestConfig, end: 'from' | 'to') {
  const [lat, lon] = params[end].split(',').map(Number);
  return { lat, lon };
}

/** Returns a responder that answers when told to. */
function createDelayedResponder() {
  let resolveReply: (reply: object) => void;
  const reply = new Promise<object>((resolve) => (resolveReply = resolve));
  return { respond: () => reply, sendReply: () => resolveReply(detourReply) };
}

test('acceptance check 9: 30 m off the route for 6 s gives "Off route" and a new instruction', async () => {
  const { device, getTexts, getWalk } = await leaveRoute(() => detourReply);
  await walkPath(device, createPath([-30, 27], [-30, 30]));
  expect(getTexts().slice(1)).toEqual([
    'Off route.',
    'New route. Follow Mill Street for 75 metres.',
  ]);
  expect(getWalk().status).toBe('guiding');
});

test('a replan starts from the position and the heading', async () => {
  const { requests } = await leaveRoute(() => detourReply);
  expect(getDistanceM(getEnd(requests[0]!, 'from'), toCoordinate([-30, 26]))).toBeLessThan(0.1);
  expect(Math.round(requests[0]!.params.heading) % 360).toBe(0);
});

test('failed replans back off from 5 s to a minute', async () => {
  const { device, requests } = await leaveRoute(() => null);
  await standAt(device, [-30, 26], 200);
  // At 0, 5, 15, 35, 75, 135 and 195 s.
  expect(requests).toHaveLength(7);
});

test('only one request is pending at a time, and the walk shows it', async () => {
  const { device, requests, getWalk, getBanner } = await leaveRoute(
    createDelayedResponder().respond,
  );
  await standAt(device, [-30, 26], 4);
  expect(requests).toHaveLength(1);
  expect(getWalk().isReplanning).toBe(true);
  expect(getBanner()).toMatchObject({ headline: 'Off route', instruction: 'Finding a new route' });
});

test('while a reply is slow, the walker hears the direction to the old route', async () => {
  const { device, getTexts } = await leaveRoute(createDelayedResponder().respond);
  await standAt(device, [-30, 26], 8);
  expect(getTexts('guideBack')).toHaveLength(1);
});

test('a request that never settles is abandoned and sent again', async () => {
  const { device, requests } = await leaveRoute(createDelayedResponder().respond);
  await standAt(device, [-30, 26], 22);
  expect(requests.map(({ signal }) => signal?.aborted)).toEqual([true, false]);
});

test('a reply that arrives after the walker is back on the route is discarded', async () => {
  const { respond, sendReply } = createDelayedResponder();
  const request = buildWalkRequest(ROUTE_L);
  const { device, getWalk } = await leaveRoute(respond, request);
  await walkPath(device, createPath([-10, 27], [-10, 30]));
  sendReply();
  await device.clock.advance(1000);
  expect(getWalk().plan).toBe(request.plan);
});

test('a reply that arrives after the walk has ended is discarded', async () => {
  const { respond, sendReply } = createDelayedResponder();
  const { device, session } = await leaveRoute(respond);
  session.endWalk();
  sendReply();
  await device.clock.advance(1000);
  expect(session.store.getState().walk).toBeNull();
});

test('the return of the connection replans at once', async () => {
  const { device, requests } = await startTestWalk(undefined, { respond: () => detourReply });
  device.isOnline.setState(false, true);
  await walkPath(device, createPath([0, 0], [0, 20]));
  await standAt(device, [-30, 26], 100);
  device.isOnline.setState(true, true);
  await standAt(device, [-30, 26], 1);
  expect(requests).toHaveLength(1);
});

test('a new route that starts far from the walker is not requested again and again', async () => {
  const { device, requests, getTexts } = await leaveRoute(() =>
    toDirectionsReply(buildPlan(ROUTE_L)),
  );
  await standAt(device, [-30, 26], 120);
  expect(requests).toHaveLength(1);
  expect(getTexts().slice(1)).toEqual([
    'Off route.',
    expect.stringMatching(/^New route\. The route is 30 metres away/),
  ]);
});

test('a saved route is joined part-way', async () => {
  const { device, getTexts } = await startTestWalk(savedRoute);
  await walkPath(device, createPath([20, 100], [25, 100]));
  expect(getTexts()[0]).toMatch(/^Follow Abbey Lane for 80 metres\. 80 metres in all/);
});

test('from a distance, the walker is guided to a saved route and then along it', async () => {
  const createResponse = () => toDirectionsReply(buildPlan(createPath([-200, 30], [0, 30])));
  const { device, getTexts } = await startTestWalk(savedRoute, { respond: createResponse });
  await walkPath(device, createPath([-200, 30], [0, 30], [0, 100], [100, 100]));
  expect(getTexts('findingRoute', 'execute', 'arrival')).toEqual([
    'You are 200 metres from the route. Finding a way there.',
    'Turn left in 10 metres.',
    'Turn right in 10 metres.',
    'You have arrived at Central Library.',
  ]);
});

test('a replan on a saved route leads to its nearest point', async () => {
  const { requests } = await leaveRoute(() => null, savedRoute);
  expect(getDistanceM(getEnd(requests[0]!, 'to'), toCoordinate([0, 26]))).toBeLessThan(0.5);
});

test('a replan leaves the saved route unchanged and keeps its id', async () => {
  const planBefore = JSON.stringify(savedRoute.plan);
  const createResponse = () => toDirectionsReply(buildPlan(createPath([-30, 26], [0, 26])));
  const { getWalk } = await leaveRoute(createResponse, savedRoute);
  expect(getWalk()).toMatchObject({ routeId: 'route-1', status: 'guiding' });
  expect(JSON.stringify(savedRoute.plan)).toBe(planBefore);
});
