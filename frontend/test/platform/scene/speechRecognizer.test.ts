import { EventEmitter } from 'node:events';

import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';

import { createSpeechRecognizer } from '@/platform/scene/speechRecognizer';
import { flushPromises } from '@dev/simulation/simulatedClock';

const PLAYBACK = { category: 'playback', categoryOptions: ['duckOthers'], mode: 'voicePrompt' };

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'US' }],
}));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

let events;

beforeEach(() => {
  events = new EventEmitter();
  Object.assign(recognition, {
    start: jest.fn(),
    setCategoryIOS: jest.fn(),
    getAudioSessionCategoryAndOptionsIOS: () => PLAYBACK,
    getSupportedLocales: async () => ({ locales: ['en-US', 'de-DE'], installedLocales: ['en-US'] }),
    abort: () =>
      queueMicrotask(() => {
        events.emit('error', { error: 'aborted' });
        events.emit('end');
      }),
    addListener: (name, listener) => {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  });
});

async function startRecognition(language = 'en') {
  const microphone = new AbortController();
  const request = { language, hints: ['End'], signal: microphone.signal, onPartialText: () => {} };
  const result = createSpeechRecognizer().recognize(request);
  await flushPromises();
  return { result, microphone };
}

const emitText = (transcript, isFinal) =>
  events.emit('result', { isFinal, results: [{ transcript }] });

test.each([
  ['en', { lang: 'en-US', requiresOnDeviceRecognition: true }],
  ['de', { lang: 'de-DE', requiresOnDeviceRecognition: false }],
])('language %s starts with %j', async (language, expectedOptions) => {
  await startRecognition(language);

  expect(recognition.start).toHaveBeenCalledWith(expect.objectContaining(expectedOptions));
});

test('the final result ends recognition and removes every listener', async () => {
  const { result } = await startRecognition();

  emitText('mark', false);
  emitText('mark hazard', true);

  expect(await result).toEqual({ text: 'mark hazard' });
  expect(events.eventNames()).toEqual([]);
});

test('aborting keeps what has been heard', async () => {
  const { result, microphone } = await startRecognition();

  emitText('barrier on the left', false);
  microphone.abort();

  expect(await result).toEqual({ text: 'barrier on the left' });
});

test('text that an error cut short is not returned', async () => {
  const { result } = await startRecognition();

  emitText('delete', false);
  events.emit('error', { error: 'network' });
  events.emit('end');

  expect(await result).toEqual({ failure: 'network' });
});

test('the iOS audio session is restored, also when an error brings no end event', async () => {
  const { result } = await startRecognition();

  events.emit('error', { error: 'not-allowed' });

  expect(await result).toEqual({ failure: 'permission' });
  expect(recognition.setCategoryIOS).toHaveBeenCalledWith(PLAYBACK);
});

test('an exception from the library is a failure, and leaves no listener behind', async () => {
  recognition.start.mockImplementation(() => {
    throw new Error('No recognition service');
  });

  expect(await (await startRecognition()).result).toEqual({ failure: 'unavailable' });
  expect(events.eventNames()).toEqual([]);
});
