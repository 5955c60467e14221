import 'setimmediate';
import './preview/preview.css';

import { createPreview } from '@dev/preview/createPreview';
import { renderControlPanel, renderPreview } from '@dev/preview/renderPreview';
import { playInBrowser } from '@dev/standIns/audio/playInBrowser';

void createPreview(window.previewOptions ?? {}).then((preview) => {
  window.preview = preview;
  if (!navigator.webdriver) playInBrowser(preview.standIns);
  renderPreview(preview, window.previewOptions?.fontScale);
  // The panel's transcript repeats the app's texts, so a test's query would match both.
  if (!window.previewOptions) renderControlPanel(preview);
});
