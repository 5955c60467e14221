import { getLocales } from 'expo-localization';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognition,
  type SetCategoryOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { Language } from '@/domain/settings/settings';
import type {
  RecognitionFailure,
  RecognitionRequest,
  RecognitionResult,
  SpeechRecognizer,
} from '@/ports/speechRecognizer';

// iOS rejects a language code that has no region.
// prettier-ignore
const DEFAULT_LOCALES: Record<Language, string> = {
  en: 'en-GB', es: 'es-ES', fr: 'fr-FR', de: 'de-DE', it: 'it-IT', pt: 'pt-BR', nl: 'nl-NL',
  pl: 'pl-PL', ru: 'ru-RU', tr: 'tr-TR', ar: 'ar-SA', hi: 'hi-IN', ja: 'ja-JP', zh: 'zh-CN',
};

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionFailure>> = {
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  'not-allowed': 'permission',
  network: 'network',
  'language-not-supported': 'language',
};

// The library's default mode, `measurement`, makes the warning earcons much quieter.
const LISTENING_CATEGORY: SetCategoryOptions = {
  category: 'playAndRecord',
  categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
  mode: 'default',
};

/** The library sends `end` after an abort, but not after every failed start. */
const END_EVENT_TIMEOUT_MS = 1000;

type Engine = { lang: string; requiresOnDeviceRecognition: boolean };

/** Prefers a locale that runs on the device, and among those the phone's own region. */
async function selectEngine(language: Language): Promise<Engine> {
  const candidates = [
    ...getLocales()
      .filter(({ languageCode }) => languageCode === language)
      .map(({ regionCode }) => `${language}-${regionCode}`),
    DEFAULT_LOCALES[language],
  ];
  const { locales, installedLocales } = await recognition
    .getSupportedLocales({})
    .catch(() => ({ locales: [] as string[], installedLocales: [] as string[] }));
  const installedLocale = candidates.find((locale) => installedLocales.includes(locale));
  const supportedLocale = candidates.find((locale) => locales.includes(locale));
  return {
    lang: installedLocale ?? supportedLocale ?? DEFAULT_LOCALES[language],
    requiresOnDeviceRecognition: installedLocale !== undefined,
  };
}

function runRecognition(request: RecognitionRequest, engine: Engine): Promise<RecognitionResult> {
  const { hints, signal, onPartialText } = request;
  return new Promise((resolve) => {
    let text = '';
    let failure: RecognitionFailure = 'noSpeech';
    let isComplete = false;
    let endTimer: ReturnType<typeof setTimeout> | undefined;

    function resolveResult(): void {
      clearTimeout(endTimer);
      signal.removeEventListener('abort', closeMicrophone);
      subscriptions.forEach((subscription) => subscription.remove());
      // Text that an error cut short could be a different command.
      resolve(text && failure === 'noSpeech' ? { text } : { failure });
    }

    function awaitEndEvent(): void {
      isComplete = true;
      endTimer ??= setTimeout(resolveResult, END_EVENT_TIMEOUT_MS);
    }

    function closeMicrophone(): void {
      awaitEndEvent();
      recognition.abort();
    }

    const subscriptions = [
      recognition.addListener('result', ({ results, isFinal }) => {
        if (isComplete) return;
        text = results[0]?.transcript.trim() || text;
        onPartialText(text);
        // iOS 18 would go on listening for 3 s after its final result.
        if (isFinal) closeMicrophone();
      }),
      recognition.addListener('error', ({ error }) => {
        if (!isComplete) failure = FAILURES[error] ?? 'unavailable';
        awaitEndEvent();
      }),
      recognition.addListener('end', resolveResult),
    ];
    signal.addEventListener('abort', closeMicrophone);
    try {
      recognition.start({
        ...engine,
        interimResults: true,
        maxAlternatives: 1,
        contextualStrings: hints,
        iosCategory: LISTENING_CATEGORY,
      });
    } catch {
      failure = 'unavailable';
      resolveResult();
    }
  });
}

async function recognizeUtterance(request: RecognitionRequest): Promise<RecognitionResult> {
  const engine = await selectEngine(request.language);
  if (request.signal.aborted) return { failure: 'noSpeech' };
  if (Platform.OS !== 'ios') return runRecognition(request, engine);

  // Left in the recording category, Bluetooth audio stays mono and panning is lost.
  const playbackCategory = recognition.getAudioSessionCategoryAndOptionsIOS();
  const result = await runRecognition(request, engine);
  recognition.setCategoryIOS(playbackCategory);
  return result;
}

export function createSpeechRecognizer(): SpeechRecognizer {
  return {
    recognize: (request) => recognizeUtterance(request).catch(() => ({ failure: 'unavailable' })),
  };
}
