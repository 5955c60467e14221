import * as Location from 'expo-location';
import { DeviceMotion } from 'expo-sensors';
import { defineTask } from 'expo-task-manager';

import { shareHeading, watchAndroidHeading, watchIosHeading } from '@/platform/device/heading';
import { createPositionTracker, watchPosition } from '@/platform/device/position';
import { flushPromises } from '@dev/simulation/simulatedClock';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-sensors', () => ({
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  Location.watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
});

afterEach(() => jest.useRealTimers());

const createListener = () => ({ onFix: jest.fn(), onUnavailable: jest.fn() });

function createLocation(ageMs = 0) {
  const coords = { latitude: 60.17, longitude: 24.94, accuracy: 5, speed: -1, heading: -1 };
  return { coords, timestamp: Date.now() - ageMs };
}

async function startTracking() {
  const trackPosition = createPositionTracker(() => ({ appName: 'Waychime', locationInUse: 'On' }));
  const listener = createListener();
  const stopTracking = trackPosition(listener);
  await flushPromises();
  return { trackPosition, listener, stopTracking, runTask: defineTask.mock.lastCall[1] };
}

test('tracking runs as a foreground service that never pauses at a kerb', async () => {
  await startTracking();

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    distanceInterval: 0,
    foregroundService: { notificationTitle: 'Waychime' },
  });
});

test('the background task delivers fixes, with unknown speed and course as null', async () => {
  const { listener, runTask } = await startTracking();
  await runTask({ data: { locations: [createLocation()] } });

  expect(listener.onFix.mock.calls).toMatchObject([
    [{ lat: 60.17, lon: 24.94, accuracyM: 5, speedMps: null, courseDeg: null }],
  ]);
});

test('a position cached a minute ago is not a fix', async () => {
  const { listener, runTask } = await startTracking();
  await runTask({ data: { locations: [createLocation(60_000)] } });

  expect(listener.onFix).not.toHaveBeenCalled();
});

test.each([
  [true, 0],
  [false, 1],
])('a task error with permission %s is reported %i times', async (granted, expectedCount) => {
  const { listener, runTask } = await startTracking();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
  await runTask({ error: { code: 0 } });

  expect(listener.onUnavailable).toHaveBeenCalledTimes(expectedCount);
});

test('location that is switched off is reported at the start', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect((await startTracking()).listener.onUnavailable).toHaveBeenCalledTimes(1);
});

test('tracking starts once location is switched on, after one report', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  const { listener } = await startTracking();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();

  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  expect(listener.onUnavailable).toHaveBeenCalledTimes(1);
});

test('a rejected start is retried until the walk ends', async () => {
  Location.startLocationUpdatesAsync.mockRejectedValue(new Error('App is in the background'));
  const { stopTracking } = await startTracking();
  await jest.advanceTimersByTimeAsync(3000);
  stopTracking();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
});

test('the task stops with its last listener', async () => {
  (await startTracking()).stopTracking();
  await flushPromises();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('a walk that starts as another ends keeps the task', async () => {
  const { trackPosition, stopTracking } = await startTracking();
  stopTracking();
  trackPosition(createListener());
  await flushPromises();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('a task that outlived the app stops itself', async () => {
  createPositionTracker(jest.fn());
  await defineTask.mock.lastCall[1]({ data: { locations: [createLocation()] } });

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('a watch that is removed while it starts leaves no subscription', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  watchPosition(createListener())();
  await flushPromises();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('an uncalibrated iOS compass gives no heading', () => {
  const headings = [];
  watchIosHeading((headingDeg) => headings.push(headingDeg));
  const [emitHeading] = Location.watchHeadingAsync.mock.lastCall;
  emitHeading({ trueHeading: 90, magHeading: 82, accuracy: 3 });
  emitHeading({ trueHeading: 90, magHeading: 82, accuracy: 1 });

  expect(headings).toEqual([90, null]);
});

test('an iOS compass error clears the heading and restarts the compass', async () => {
  const headings = [];
  watchIosHeading((headingDeg) => headings.push(headingDeg));
  const [, emitError] = Location.watchHeadingAsync.mock.lastCall;
  emitError('Magnetic interference');
  await jest.advanceTimersByTimeAsync(2000);
  Location.watchHeadingAsync.mock.calls[1][0]({ trueHeading: 90, magHeading: 82, accuracy: 3 });

  expect(headings).toEqual([null, 90]);
});

test('an iOS compass that is stopped after an error does not restart', async () => {
  const stopWatching = watchIosHeading(jest.fn());
  Location.watchHeadingAsync.mock.lastCall[1]('Magnetic interference');
  stopWatching();
  await jest.advanceTimersByTimeAsync(2000);

  expect(Location.watchHeadingAsync).toHaveBeenCalledTimes(1);
});

test('heading listeners share one compass, which stops with the last of them', async () => {
  const remove = jest.fn();
  Location.watchHeadingAsync.mockResolvedValue({ remove });
  const watchHeading = shareHeading(watchIosHeading);
  const lateListener = jest.fn();
  const stopFirst = watchHeading(jest.fn());
  Location.watchHeadingAsync.mock.lastCall[0]({ trueHeading: 90, magHeading: 82, accuracy: 3 });
  const stopSecond = watchHeading(lateListener);
  stopFirst();
  await flushPromises();
  expect(lateListener.mock.calls).toEqual([[90]]);
  expect(remove).not.toHaveBeenCalled();

  stopSecond();
  await flushPromises();
  expect([Location.watchHeadingAsync.mock.calls.length, remove.mock.calls.length]).toEqual([1, 1]);
});

// Android reports a phone that leans back as turned around and face down.
test.each([
  ['flat', [-90, 0, 0]],
  ['upright, leaning forward', [-90, 80, 0]],
  ['upright, leaning back', [90, 80, 180]],
  ['upright and hanging 10° askew', [-180, 80, 90]],
])('an Android phone that faces magnetic east, %s, heads 98°', (_pose, anglesDeg) => {
  const listener = jest.fn();
  watchAndroidHeading(listener);
  Location.watchHeadingAsync.mock.lastCall[0]({ trueHeading: 208, magHeading: 200, accuracy: 3 });
  const [alpha, beta, gamma] = anglesDeg.map((angleDeg) => (angleDeg * Math.PI) / 180);
  DeviceMotion.addListener.mock.lastCall[0]({ rotation: { alpha, beta, gamma } });

  expect(listener).toHaveBeenCalledWith(expect.closeTo(98, 3));
});
