import notifee, { EventType } from '@notifee/react-native';
import { PlaybackNotificationManager } from 'react-native-audio-api';

import { createAndroidWalkNotification } from '@/platform/device/androidWalkNotification';
import { createIosWalkNotification } from '@/platform/device/iosWalkNotification';
import { flushPromises } from '@dev/simulation/simulatedClock';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: {
    createChannel: jest.fn(async ({ id }) => id),
    displayNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));
jest.mock('react-native-audio-api', () => ({
  PlaybackNotificationManager: {
    show: jest.fn(),
    enableControl: jest.fn(),
    addEventListener: jest.fn(),
  },
}));

const CONTENT = { title: '40 m', body: 'Turn right' };
const LABELS = { repeat: 'Repeat', end: 'End' };

beforeEach(() => jest.clearAllMocks());

function createAndroidNotification() {
  const audioSystem = { addListener: jest.fn(), setHeadsetButtonEnabled: jest.fn() };
  const getTexts = () => ({ notificationChannel: 'Walk guidance' });
  return { audioSystem, notification: createAndroidWalkNotification(audioSystem, getTexts) };
}

test('Android shows unchanged content once, as an ongoing service with Repeat and End', async () => {
  const { notification } = createAndroidNotification();
  notification.show(CONTENT, LABELS);
  notification.show(CONTENT, LABELS);
  await flushPromises();

  const actions = [{ title: 'Repeat' }, { title: 'End' }];
  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ ...CONTENT, android: { asForegroundService: true, ongoing: true, actions } }],
  ]);
});

test("Notifee's own validator accepts the notification", async () => {
  const { default: validateNotification } = jest.requireActual(
    '@notifee/react-native/dist/validators/validateAndroidNotification',
  );
  createAndroidNotification().notification.show(CONTENT, LABELS);
  await flushPromises();

  const [{ android }] = notifee.displayNotification.mock.lastCall;
  expect(validateNotification(android)).toMatchObject({
    channelId: 'walk',
    foregroundServiceTypes: [2],
  });
});

test('markup in a place name stays text', async () => {
  createAndroidNotification().notification.show({ title: 'M&S <b>', body: '' }, LABELS);
  await flushPromises();

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe('M&amp;S &lt;b>');
});

test('a walk that ends at once leaves no service and releases the headset button', async () => {
  const { notification, audioSystem } = createAndroidNotification();
  notification.show(CONTENT, LABELS);
  notification.hide();
  await flushPromises();

  expect(notifee.stopForegroundService.mock.invocationCallOrder[0]).toBeGreaterThan(
    notifee.displayNotification.mock.invocationCallOrder[0],
  );
  expect(audioSystem.setHeadsetButtonEnabled.mock.calls).toEqual([[true], [false]]);
});

test('Android delivers presses from the lock screen and the headset', async () => {
  const { notification, audioSystem } = createAndroidNotification();
  const actions = [];
  notification.watchActions((action) => actions.push(action));
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleEvent({ type: EventType.PRESS, detail: { pressAction: { id: 'default' } } });
  await handleEvent({ type: EventType.ACTION_PRESS, detail: { pressAction: { id: 'end' } } });
  audioSystem.addListener.mock.lastCall[1]();

  expect(actions).toEqual(['end', 'repeat']);
});

test('iOS shows the instruction and enables only play, pause and stop', () => {
  createIosWalkNotification().show(CONTENT, LABELS);

  const { show, enableControl } = PlaybackNotificationManager;
  const enabledControls = enableControl.mock.calls.filter(([, isEnabled]) => isEnabled);
  expect(show.mock.lastCall[0]).toMatchObject({ title: '40 m', artist: 'Turn right' });
  expect(enabledControls.map(([name]) => name)).toEqual(['play', 'pause', 'stop']);
});

test('on iOS play and pause repeat, and stop ends', () => {
  const actions = [];
  createIosWalkNotification({ addListener: jest.fn() }).watchActions((action) =>
    actions.push(action),
  );
  const handlers = Object.fromEntries(PlaybackNotificationManager.addEventListener.mock.calls);
  handlers.playbackNotificationPlay();
  handlers.playbackNotificationPause();
  handlers.playbackNotificationStop();

  expect(actions).toEqual(['repeat', 'repeat', 'end']);
});

test("on iOS a wired headset's button repeats", () => {
  const addListener = jest.fn();
  const listener = jest.fn();
  createIosWalkNotification({ addListener }).watchActions(listener);
  Object.fromEntries(addListener.mock.calls).onHeadsetButton();

  expect(listener.mock.calls).toEqual([['repeat']]);
});
