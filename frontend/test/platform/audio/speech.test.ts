import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { AppState, Platform, Vibration } from 'react-native';

import { createAndroidSpeech } from '@/platform/audio/androidSpeech';
import { haptics } from '@/platform/audio/haptics';
import { createPannedSpeech } from '@/platform/audio/pannedSpeech';
import { speech } from '@/platform/audio/speech';
import { flushPromises } from '@dev/simulation/simulatedClock';
import { createFakeAudioContext } from '@test/fakes/audioContext';

const mockDeleteFile = jest.fn();
jest.mock('expo-speech', () => ({ speak: jest.fn(), getAvailableVoicesAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(directory, name) {
    return { uri: `${directory}/${name}`, exists: true, delete: mockDeleteFile };
  },
}));

const OPTIONS = { language: 'en', rate: 1 };
const RIGHT = { pan: 0.5, gain: 0.6 };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', { language: 'zh-CN', rate: expect.closeTo(1.333), useApplicationAudioSession: true }],
  ['android', { language: 'zh', rate: 2 }],
])('%s gets the language and rate in its own terms', (platform, expectedOptions) => {
  jest.replaceProperty(Platform, 'OS', platform);
  void speech.speak('左转。', { language: 'zh', rate: 2 });

  expect(speak).toHaveBeenLastCalledWith('左转。', expect.objectContaining(expectedOptions));
});

test("the engine's error rejects", async () => {
  speak.mockImplementationOnce((_text, { onError }) => onError(new Error('Engine failed')));

  await expect(speech.speak('Turn left.', OPTIONS)).rejects.toThrow('Engine failed');
});

test('a voice of any region counts for its language', async () => {
  getAvailableVoicesAsync.mockResolvedValue([{ language: 'pt-BR' }]);

  expect([await speech.hasVoice('pt'), await speech.hasVoice('pl')]).toEqual([true, false]);
});

test('a phrase is synthesized once, played from its position and its file deleted', async () => {
  const context = createFakeAudioContext();
  const synthesize = jest.fn(async () => {});
  const pannedSpeech = createPannedSpeech(context, { synthesize });
  for (const position of [RIGHT, { pan: -1, gain: 1 }]) {
    const playback = pannedSpeech.speak('Pole.', OPTIONS, position);
    await flushPromises();
    context.endSources();
    await playback;
  }

  expect(synthesize.mock.calls).toEqual([['Pole.', 'en', 1, 'file:///cache/speech-0.wav']]);
  expect(context.panners.map(({ pan }) => pan.value)).toEqual([0.5, -1]);
  expect(mockDeleteFile).toHaveBeenCalledTimes(1);
});

function createSpeechWithActivity() {
  const context = createFakeAudioContext();
  const addListener = jest.fn();
  const fileSpeech = createPannedSpeech(context, { synthesize: async () => {} });
  const androidSpeech = createAndroidSpeech({ addListener }, fileSpeech);
  speak.mockClear();
  const { onActivityDestroyed } = Object.fromEntries(addListener.mock.calls);
  return { context, androidSpeech, destroyActivity: onActivityDestroyed };
}

test('Android speaks through expo-speech while its first activity lives', () => {
  void createSpeechWithActivity().androidSpeech.speak('Turn left.', OPTIONS);

  expect(speak).toHaveBeenCalledTimes(1);
});

test('Android speaks from a file, centered, after the activity was destroyed', async () => {
  const { context, androidSpeech, destroyActivity } = createSpeechWithActivity();
  destroyActivity();
  const playback = androidSpeech.speak('Turn left.', OPTIONS);
  await flushPromises();
  androidSpeech.stop();
  await playback;

  const [timeoutSource, speechSource] = context.sources;
  expect(speak).not.toHaveBeenCalled();
  expect(context.panners.map(({ pan }) => pan.value)).toEqual([0]);
  expect(timeoutSource.stop).toHaveBeenCalledWith(context.currentTime + 5);
  expect(speechSource.stop).toHaveBeenCalledTimes(1);
});

test('slow synthesis rejects before any sound', async () => {
  const context = createFakeAudioContext();
  const pannedSpeech = createPannedSpeech(context, { synthesize: () => new Promise(() => {}) });
  const playback = pannedSpeech.speak('Pole.', OPTIONS, RIGHT);
  context.endSources();

  await expect(playback).rejects.toThrow('400 ms');
  expect(context.panners).toEqual([]);
});

test('a phrase that is stopped during synthesis never plays', async () => {
  const context = createFakeAudioContext();
  const pannedSpeech = createPannedSpeech(context, { synthesize: async () => {} });
  const playback = pannedSpeech.speak('Pole.', OPTIONS, RIGHT);
  pannedSpeech.stop();
  await playback;
  await flushPromises();

  expect(context.panners).toEqual([]);
});

test.each([
  ['android', [0, 90, 110, 90], [0, 90, 110, 90, 110, 90]],
  ['ios', [0, 600], [0, 600, 600]],
])(
  'a locked %s phone vibrates twice for left and three times for right',
  (platform, left, right) => {
    jest.replaceProperty(Platform, 'OS', platform);
    AppState.currentState = 'background';
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockReset();
    haptics.vibrate('turnLeft');
    haptics.vibrate('turnRight');

    expect(vibrate.mock.calls).toEqual([[left], [right]]);
  },
);
