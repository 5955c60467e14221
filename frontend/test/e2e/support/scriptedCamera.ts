import type { Tilt } from '@/domain/perception/cameraAim';
import type { ScriptedScene } from '@dev/standIns/perception/scriptedFrameSource';

import type { PreviewPage } from './PreviewPage';

export function setScene({ page }: PreviewPage, changes: Partial<ScriptedScene>) {
  return page.evaluate((next) => window.preview.standIns.frameSource.scene.setState(next), changes);
}

export function setTilt({ page }: PreviewPage, changes: Partial<Tilt>) {
  return page.evaluate((next) => window.preview.standIns.tilt.setState(next), changes);
}
