import { connectEarbuds, performGesture, startSceneWalk } from '../e2e/support/scene';
import { sayCommand } from '../e2e/support/voice';
import { test } from './fixtures';

/** Holds the speech, so that the description stays open for its picture. */
async function openDescription(app) {
  await app.page.evaluate(() => void window.preview.services.announcer.holdSpeech());
  await app.press('scene.describe');
}

const waitForDescription = (page) =>
  page.waitForFunction(() => {
    const { surroundings, frame } = window.preview.services.sceneDescription.store.getState();
    return surroundings && frame;
  });

async function scrollToText(app, key) {
  const text = app.page.getByText(await app.translate(key), { exact: true }).last();
  await text.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('Describe @main', async ({ app, page, captureScreen }) => {
  await app.open();
  await startSceneWalk(app);
  await openDescription(app);
  await waitForDescription(page);
  await captureScreen('describe');

  await app.press('scene.backToGuidance');
  await app.setOnline(false);
  await openDescription(app);
  await captureScreen('describe-offline');
});

test('Describe while loading', async ({ app, page, captureScreen }) => {
  await app.open();
  await startSceneWalk(app);
  await page.route(/\/(places|describe)/, () => {});
  await openDescription(app);
  await captureScreen('describe-loading');
});

test('Describe without location and camera', async ({ app, page, captureScreen }) => {
  await app.open({ permissions: { location: 'denied', camera: 'denied' } });
  await app.press('walk.freeWalk');
  await openDescription(app);
  await waitForDescription(page);
  await captureScreen('describe-no-permissions');
});

test('Local model @main', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.press('common.tabs.settings', 'tab');
  await scrollToText(app, 'scene.model.title');
  await captureScreen('local-model-none');

  await page.evaluate(async () => {
    window.preview.services.localModel.startDownload();
    await window.preview.skipTime(1500);
    window.preview.services.localModel.pauseDownload();
  });
  await scrollToText(app, 'scene.model.title');
  await captureScreen('local-model-paused');
  await app.press('scene.model.actionName.resume');
  await captureScreen('local-model-downloading');
  await app.skipTime(5000);
  await captureScreen('local-model-ready');
  await app.press('scene.model.actionName.delete');
  await captureScreen('local-model-delete');
});

test('Local model failures', async ({ app, page, captureScreen }) => {
  await app.open({ settings: { describeSource: 'local' } });
  await app.press('common.tabs.settings', 'tab');
  await scrollToText(app, 'scene.model.title');
  for (const fault of ['noSpace', 'connection', 'corrupt']) {
    await page.evaluate((name) => {
      window.preview.standIns.modelFiles.setFault(name);
      window.preview.services.localModel.startDownload();
    }, fault);
    await app.skipTime(20_000);
    await captureScreen(`local-model-error-${fault}`);
  }
  await app.setOnline(false);
  await app.press('scene.model.actionName.retry');
  await captureScreen('local-model-waiting');
});

test('Head gestures @main', async ({ app, captureScreen }) => {
  await app.open();
  await app.press('common.tabs.settings', 'tab');
  await scrollToText(app, 'gestures.toggle');
  await captureScreen('gestures-disconnected');
  await connectEarbuds(app);
  await app.press('gestures.toggle', 'switch');
  await captureScreen('gestures-connected');

  await app.press('gestures.test.title');
  await captureScreen('gesture-test-nod');
  await performGesture(app, 'nod');
  await captureScreen('gesture-test-shake');
  await performGesture(app, 'shake');
  await captureScreen('gesture-test-done');
  await connectEarbuds(app, false);
  await captureScreen('gesture-test-disconnected');
});

test('Voice commands @main', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.press('voice.button');
  await captureScreen('voice-listening');
  await app.press('common.cancel');
  await app.press('voice.button');
  await app.press('voice.help.button');
  await captureScreen('voice-help');

  await app.press('common.close');
  await app.press('voice.dictate');
  await app.skipUntil(() => window.preview.standIns.speechRecognizer.getRequest());
  await page.evaluate(() =>
    window.preview.standIns.speechRecognizer.emitPartialText('Central station'),
  );
  await captureScreen('voice-dictation');
});

test('Voice command with several matches', async ({ app, captureScreen }) => {
  await app.open();
  await app.search('hotel');
  await app.page.getByRole('button', { name: 'hotel' }).first().waitFor();
  await sayCommand(app, 'Sokos');
  await app.skipUntil(() => window.preview.standIns.speechRecognizer.getRequest());
  await captureScreen('voice-choice');
});
