import { DESTINATION } from './destination';
import { SCRIPTED_OBJECTS } from '@dev/standIns/perception/scriptedScene';

import type { PreviewPage } from './PreviewPage';

const DISTANT_OBJECTS = [
  SCRIPTED_OBJECTS.bench,
  { ...SCRIPTED_OBJECTS.person, forwardM: 9, rightM: -0.4 },
  { ...SCRIPTED_OBJECTS.person, forwardM: 10, rightM: 0.5 },
];

/** Makes the camera's photo a shop sign, for the server to read. */
function showSign(app: PreviewPage, text: string) {
  return app.page.evaluate(async (signText) => {
    const canvas = new OffscreenCanvas(480, 640);
    const context = canvas.getContext('2d');
    Object.assign(context, { fillStyle: 'white', font: 'bold 64px sans-serif' });
    context.fillText(signText, 40, 200);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    const jpeg = new Uint8Array(await blob.arrayBuffer());
    const { frameSource } = window.preview.standIns;
    const { captureScene } = frameSource;
    frameSource.captureScene = async (path) => ({ ...(await captureScene(path)), jpeg });
  }, text);
}

/** Walks the first metres of a route, then stands with two people, a bench and a sign in view. */
export async function startSceneWalk(app: PreviewPage) {
  await showSign(app, 'Pharmacy');
  await app.startWalk(DESTINATION);
  await app.setWalker({ isWalking: true });
  await app.skipTime(20_000);
  await app.setWalker({ isWalking: false });
  await app.skipUntil(() => !window.preview.services.announcer.store.getState().isSpeaking);
  await app.page.evaluate(
    (objects) =>
      window.preview.standIns.frameSource.scene.setState({ objects, roadSides: ['right'] }),
    DISTANT_OBJECTS,
  );
  // The bench is announced as a roadside object, which would interrupt a description.
  await app.skipTime(5000);
}

export function skipToEndOfDescription(app: PreviewPage) {
  return app.skipUntil(() => window.preview.services.sceneDescription.store.getState() === null);
}

export function connectEarbuds(app: PreviewPage, isConnected = true) {
  return app.page.evaluate(
    (value) => window.preview.standIns.headMotion.setConnected(value),
    isConnected,
  );
}

export function performGesture(app: PreviewPage, gesture: 'nod' | 'shake') {
  return app.page.evaluate(
    (name) => window.preview.standIns.headMotion.performGesture(name),
    gesture,
  );
}
