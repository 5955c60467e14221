import { AudioManager } from 'react-native-audio-api';

import { createAndroidAudioSession } from '@/platform/audio/androidAudioSession';
import { createAudioOutput } from '@/platform/audio/audioOutput';
import { createIosAudioSession } from '@/platform/audio/iosAudioSession';
import { createSimulatedClock } from '@dev/simulation/simulatedClock';
import { createFakeAudioContext } from '@test/fakes/audioContext';

jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: jest.fn(),
  },
}));

beforeEach(() => {
  jest.resetAllMocks();
  AudioManager.setAudioSessionActivity.mockResolvedValue(undefined);
});

function createIosOutput({ isOtherAudioPlaying = false, isInCall = false } = {}) {
  const context = createFakeAudioContext();
  const session = createIosAudioSession({
    isOtherAudioPlaying: () => isOtherAudioPlaying,
    isInCall: () => isInCall,
  });
  return { context, output: createAudioOutput(context, session) };
}

const getIosOptions = () => AudioManager.setAudioSessionOptions.mock.lastCall[0];

test('a stream timer is a silent node that stops after the delay', () => {
  const { context, output } = createIosOutput();
  const callback = jest.fn();
  output.setTimer(callback, 1500);
  context.endSources();
  context.endSources();

  expect(context.sources[0].offset.value).toBe(0);
  expect(context.sources[0].stop).toHaveBeenCalledWith(11.5);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('a canceled stream timer does not fire', () => {
  const { context, output } = createIosOutput();
  const callback = jest.fn();
  output.setTimer(callback, 1500)();
  context.endSources();

  expect(callback).not.toHaveBeenCalled();
});

test('iOS takes an exclusive playback session, which gets the media controls', async () => {
  await createIosOutput().output.open();

  expect(getIosOptions()).toMatchObject({ iosCategory: 'playback', iosOptions: [] });
});

test("iOS ducks another app's audio instead of stopping it", async () => {
  await createIosOutput({ isOtherAudioPlaying: true }).output.open();

  expect(getIosOptions().iosOptions).toContain('duckOthers');
});

test('iOS mixes when the exclusive session is refused in the background', async () => {
  AudioManager.setAudioSessionActivity.mockRejectedValueOnce(new Error('CannotInterruptOthers'));

  expect(await createIosOutput().output.open()).toBe(true);
  expect(getIosOptions().iosOptions).toContain('duckOthers');
});

test('iOS returns to playback after dictation', async () => {
  const { output } = createIosOutput();
  output.allowRecording();
  await output.open();

  const categories = AudioManager.setAudioSessionOptions.mock.calls.map(
    ([options]) => options.iosCategory,
  );
  expect(categories.slice(-2)).toEqual(['playAndRecord', 'playback']);
});

test('iOS does not open during a call, although it would grant a mixing session', async () => {
  const { context, output } = createIosOutput({ isInCall: true });

  expect(await output.open()).toBe(false);
  expect(AudioManager.setAudioSessionActivity).not.toHaveBeenCalled();
  expect(context.resume).not.toHaveBeenCalled();
});

test('iOS does not open while it refuses every session', async () => {
  AudioManager.setAudioSessionActivity.mockRejectedValue(new Error('InsufficientPriority'));
  const { context, output } = createIosOutput();

  expect(await output.open()).toBe(false);
  expect(context.resume).not.toHaveBeenCalled();
});

test('iOS reports calls and lost headphones, and no other route change', () => {
  const events = [];
  createIosOutput().output.watchEvents((event) => events.push(event));
  const handlers = Object.fromEntries(AudioManager.addSystemEventListener.mock.calls);
  handlers.interruption({ type: 'began' });
  handlers.interruption({ type: 'ended' });
  handlers.routeChange({ reason: 'CategoryChange' });
  handlers.routeChange({ reason: 'OldDeviceUnavailable' });

  expect(events).toEqual(['interruptionBegan', 'interruptionEnded', 'headphonesDisconnected']);
});

test('Android reports a call that begins between two prompts', async () => {
  const clock = createSimulatedClock(0);
  const audioSystem = { isInCall: jest.fn(() => false), addListener: jest.fn() };
  const session = createAndroidAudioSession(audioSystem, clock.setTimer);
  const events = [];
  session.watchEvents((event) => events.push(event));
  await session.activate();
  audioSystem.isInCall.mockReturnValue(true);
  await clock.advance(5000);
  audioSystem.isInCall.mockReturnValue(false);
  await clock.advance(5000);

  expect(events).toEqual(['interruptionBegan', 'interruptionEnded']);
});

test('Android requests and abandons ducking focus once each', () => {
  const session = createAndroidAudioSession({ addListener: jest.fn() }, jest.fn());
  [false, true, true, false, false].forEach((isDucking) => session.setDucking(isDucking));

  expect(AudioManager.observeAudioInterruptions.mock.calls).toEqual([
    ['gainTransientMayDuck'],
    [false],
  ]);
});
