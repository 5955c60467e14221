import type { PreviewPage } from './PreviewPage';

/** Waits for the microphone to open, then delivers `text` as the final result. */
export async function speakText(app: PreviewPage, text: string) {
  await app.skipUntil(() => window.preview.standIns.speechRecognizer.getRequest());
  await app.page.evaluate(
    (text) => window.preview.standIns.speechRecognizer.emitResult({ text }),
    text,
  );
}

export async function sayCommand(app: PreviewPage, text: string) {
  await app.press('voice.button');
  await speakText(app, text);
}
