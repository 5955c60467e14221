import { SCRIPTED_OBJECTS } from '@dev/standIns/perception/scriptedScene';
import { buildWalkRequest, ROUTE_L, toCoordinate } from '@test/support/buildPlan';
import { createWalkFixture, startTestWalk } from '@test/support/startTestWalk';
import { standAt, walkPath } from '@test/support/walkPath';
import { parsePath } from '@test/support/routeFixtures';

const CAFE = { ...toCoordinate([-25, 30]), name: 'Corner Café', category: 'cafe' };
const REPLIES = {
  '/places': { places: [CAFE], streetName: 'Mill Street', crossings: [] },
  '/describe': { text: 'A sign reads “Pharmacy”.' },
};
const SURROUNDINGS = 'You are on Mill Street. Facing north. Corner Café, 25 metres, on your left.';
const FRAME = 'A bench on the left. Looks like road on the right.';
const FRAME_WITH_SIGN = `${FRAME} A sign reads “Pharmacy”.`;
const OFFLINE_MESSAGE = 'Scene description offline; download the local model in Settings';

/** Walks 30 m north on Mill Street, with a bench in view. */
async function startWalk(replies = {}) {
  const createResponse = ({ url }) => ({ ...REPLIES, ...replies })[url];
  const fixture = await startTestWalk(buildWalkRequest(ROUTE_L), { respond: createResponse });
  const { device, services, getTexts } = fixture;
  await walkPath(device, parsePath('0,0 0,30'));
  device.frameSource.scene.setState({ objects: [SCRIPTED_OBJECTS.bench], roadSides: ['right'] });
  return {
    ...fixture,
    description: services.sceneDescription,
    standFor: (durationS) => standAt(device, [0, 30], durationS),
    getUtterances: () => getTexts('sceneDescription'),
  };
}

test('the surroundings are spoken, then the frame, and the description closes', async () => {
  const { description, standFor, getUtterances, getWalk } = await startWalk();

  description.open();
  await standFor(20);

  expect(getUtterances()).toEqual([SURROUNDINGS, FRAME_WITH_SIGN]);
  expect(description.store.getState()).toBeNull();
  expect(getWalk().status).toBe('guiding');
});

test('the photo is sent as a JPEG with the language', async () => {
  const { description, standFor, requests } = await startWalk();

  description.open();
  await standFor(1);

  const { data, headers, params } = requests.find(({ url }) => url === '/describe');
  expect([...new Uint8Array(data, 0, 2)]).toEqual([0xff, 0xd8]);
  expect([headers['Content-Type'], params]).toEqual(['image/jpeg', { language: 'en' }]);
});

test('the surroundings do not wait for a slow server', async () => {
  const { description, standFor, getUtterances } = await startWalk({
    '/describe': new Promise(() => {}),
  });

  description.open();
  await standFor(7);
  expect(getUtterances()).toEqual([SURROUNDINGS]);
  await standFor(3);

  expect(getUtterances().at(-1)).toBe(OFFLINE_MESSAGE);
});

test('a page from a captive portal is not spoken', async () => {
  const { description, standFor, getUtterances } = await startWalk({ '/describe': '<html>' });

  description.open();
  await standFor(20);

  expect(getUtterances().at(-1)).toBe(OFFLINE_MESSAGE);
});

test('offline, the street comes from the route and the frame from the downloaded model', async () => {
  const { services, device, description, standFor, getUtterances } = await startWalk();
  const captureScene = jest.spyOn(device.frameSource, 'captureScene');
  services.localModel.startDownload();
  await standFor(15);
  device.isOnline.setState(false);

  description.open();
  await standFor(20);

  expect(getUtterances()).toEqual([
    'You are on Mill Street. Facing north. Landmarks need a connection.',
    FRAME,
  ]);
  expect(captureScene).toHaveBeenCalledWith('file:///models/efficientdet_lite2.tflite');
});

test('without a camera the surroundings are spoken and the camera is named as missing', async () => {
  const { device, description, standFor, getUtterances } = await startWalk();
  device.frameSource.scene.setState({ hasFailed: true });

  description.open();
  await standFor(25);

  expect(getUtterances()).toEqual([
    SURROUNDINGS,
    expect.stringMatching(/^The camera is not available/),
  ]);
});

test('a position that has gone stale is not described', async () => {
  const { device, description, getUtterances } = await startWalk();
  await device.clock.advance(60_000);

  description.open();
  await device.clock.advance(20_000);

  expect(getUtterances()).toEqual([
    'Streets and landmarks need your location, which is not available. Direction not known.',
    FRAME_WITH_SIGN,
  ]);
});

test('a turn prompt gets through, and the description resumes', async () => {
  const { device, description, getTexts } = await startWalk();
  await walkPath(device, parsePath('0,30 0,83'));

  description.open();
  await walkPath(device, parsePath('0,83 0,100 20,100'));

  const texts = getTexts('sceneDescription', 'execute');
  const turnIndex = texts.findIndex((text) => text.startsWith('Turn right'));
  expect(turnIndex).toBeGreaterThan(0);
  expect(texts.slice(turnIndex).at(-1)).toMatch(/A sign reads “Pharmacy”.$/);
});

test('a hanging obstacle gets through, and the description resumes', async () => {
  const { device, description, standFor, getUtterances } = await startWalk();
  description.open();
  await standFor(2);

  device.frameSource.scene.setState({ objects: [SCRIPTED_OBJECTS.board] });
  await standFor(2);
  expect(device.haptics.vibrations).toContain('hangingObstacle');
  device.frameSource.scene.setState({ objects: [] });
  await standFor(25);

  expect(getUtterances()).toEqual([
    'You are on Mill Street. Facing north.',
    'Facing north. Corner Café, 25 metres, on your left.',
    FRAME_WITH_SIGN,
  ]);
});

test('closing stops the speech, and a late answer is not spoken', async () => {
  let answerRequest;
  const lateReply = new Promise((resolve) => (answerRequest = resolve));
  const { description, standFor, getLines } = await startWalk({ '/describe': lateReply });
  description.open();
  await standFor(1);

  description.close();
  answerRequest({ text: 'Late.' });
  await standFor(20);

  expect(getLines('sceneDescription')).toMatchObject([
    { sentences: ['You are on Mill Street. '], wasCut: true },
  ]);
  expect(description.store.getState()).toBeNull();
});

test('ending the walk closes the description', async () => {
  const { description, session } = await startWalk();
  description.open();

  session.endWalk();

  expect(description.store.getState()).toBeNull();
});

test('"where am I" outside a walk takes one fix and turns the GPS off again', async () => {
  const { services, device, getTexts } = await createWalkFixture({
    respond: ({ url }) => REPLIES[url],
  });

  void services.sceneDescription.speakSurroundings();
  device.location.emitHeading(0);
  await standAt(device, [0, 30], 10);

  expect(getTexts('sceneDescription')).toEqual([SURROUNDINGS]);
  expect(device.location.getSubscriptionCount()).toBe(0);
});
