import 'setimmediate';
import './preview/preview.css';

import { createPreview } from '@dev/preview/createPreview';
import { renderPreview } from '@dev/preview/renderPreview';

void createPreview(window.previewOptions ?? {}).then((preview) => {
  window.preview = preview;
  renderPreview(preview);
});
