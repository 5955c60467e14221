import type {
  RecognitionRequest,
  RecognitionResult,
  SpeechRecognizer,
} from '@/ports/speechRecognizer';

export type SpeechRecognizerStandIn = SpeechRecognizer & {
  /** Returns the request while the microphone is open. */
  getRequest(): RecognitionRequest | null;
  emitPartialText(text: string): void;
  emitResult(result: RecognitionResult): void;
};

export function createSpeechRecognizerStandIn(): SpeechRecognizerStandIn {
  let session: { request: RecognitionRequest; resolve(result: RecognitionResult): void } | null =
    null;
  let partialText = '';

  function emitResult(result: RecognitionResult): void {
    session?.resolve(result);
    session = null;
  }

  return {
    recognize: (request) =>
      new Promise((resolve) => {
        session = { request, resolve };
        partialText = '';
        request.signal.addEventListener('abort', () =>
          emitResult(partialText ? { text: partialText } : { failure: 'noSpeech' }),
        );
      }),
    getRequest: () => session?.request ?? null,
    emitPartialText: (text) => {
      partialText = text;
      session?.request.onPartialText(text);
    },
    emitResult,
  };
}
