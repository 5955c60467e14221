import { createI18n } from '@/i18n/createI18n';
import { createFormatter } from '@/i18n/formatter';
import { formatFrame, formatSpokenSurroundings } from '@/i18n/scene/formatScene';
import { EMPTY_OBSERVATION } from '@test/fakes/fakeSceneDescriber';

const CAFE = { name: 'Corner Café', category: 'cafe', distanceM: 24, side: 'left' };
const REPORT = { streetName: 'Mill Street', headingDeg: 40, landmarks: [CAFE], missing: null };

let formatter;

beforeAll(async () => {
  formatter = createFormatter(await createI18n('en'), 'en', 'meters', true);
});

function createObject(label, bearingDeg, distanceM) {
  return { label, bearingDeg, distanceM, confidence: 0.8, heightBand: 'ground', ts: 0 };
}

function formatObservation(observation, caption = '') {
  return formatFrame(formatter, { observation: { ...EMPTY_OBSERVATION, ...observation }, caption });
}

test('the surroundings are street, heading and landmarks, in that order', () => {
  expect(formatSpokenSurroundings(formatter, REPORT)).toBe(
    'You are on Mill Street. Facing north-east. Corner Café, 25 metres, on your left.',
  );
});

test('a landmark whose name does not say what it is gets its kind', () => {
  const landmarks = [{ ...CAFE, name: 'Ekberg', side: 'behind' }];

  expect(formatSpokenSurroundings(formatter, { ...REPORT, landmarks })).toContain(
    'Ekberg, Café, 25 metres, behind you.',
  );
});

test('without the map, the street and heading are still said', () => {
  expect(formatSpokenSurroundings(formatter, { ...REPORT, landmarks: [], missing: 'map' })).toBe(
    'You are on Mill Street. Facing north-east. Landmarks need a connection.',
  );
});

test('without a location, the heading is still said', () => {
  const report = { streetName: null, headingDeg: 180, landmarks: [], missing: 'location' };

  expect(formatSpokenSurroundings(formatter, report)).toBe(
    'Streets and landmarks need your location, which is not available. Facing south.',
  );
});

test('objects are counted by kind and side, nearest first', () => {
  const objects = [
    createObject('bench', 20, 9),
    createObject('person', -3, 7),
    createObject('person', 4, 12),
  ];

  expect(formatObservation({ objects })).toBe('2 people ahead. A bench on the right.');
});

test('an object within 5 m is given with its distance', () => {
  expect(formatObservation({ objects: [createObject('bicycle', -20, 2.8)] })).toBe(
    'A bicycle on the left, about 3 metres away.',
  );
});

test('a frame without recognised objects does not sound like a clear path', () => {
  expect(formatObservation({ objects: [] })).toBe(
    'No objects recognised. There may still be obstacles.',
  );
});

test('a traffic light is given without a distance', () => {
  expect(formatObservation({ objects: [createObject('trafficLight', 0, 4)] })).toBe(
    'A traffic light ahead.',
  );
});

test('a sidewalk is never announced, because a road can look like one', () => {
  const objects = [createObject('bus', 0, 20)];
  const surfaces = { left: 'sidewalk', center: 'sidewalk', right: 'road' };

  expect(formatObservation({ objects, surfaces })).toBe(
    'A bus ahead. Looks like road on the right.',
  );
});

test('one surface across the frame is one sentence', () => {
  const objects = [createObject('bus', 0, 20)];
  const surfaces = { left: 'road', center: 'road', right: 'road' };

  expect(formatObservation({ objects, surfaces })).toBe(
    'A bus ahead. Looks like road ahead and on both sides.',
  );
});

test('surfaces follow the objects, and the caption comes last', () => {
  const observation = {
    objects: [createObject('car', 15, 20)],
    surfaces: { left: 'building', center: 'road', right: 'building' },
  };

  expect(formatObservation(observation, 'A sign reads “Pharmacy”.')).toBe(
    'A car on the right. Looks like road ahead. Looks like buildings on both sides. A sign reads “Pharmacy”.',
  );
});
