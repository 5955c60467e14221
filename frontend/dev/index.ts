import 'setimmediate';
import './preview/preview.css';

import { createPreview } from '@dev/preview/createPreview';
import { renderPreview } from '@dev/preview/renderPreview';
import { playInBrowser } from '@dev/standIns/audio/playInBrowser';

void createPreview(window.previewOptions ?? {}).then((preview) => {
  window.preview = preview;
  if (!navigator.webdriver) playInBrowser(preview.standIns);
  renderPreview(preview);
});
