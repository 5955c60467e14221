import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import App from '@/App';
import { FontScaleContext } from '@/hooks/useHasLargeText';
import ControlPanel from '@dev/panel/ControlPanel';
import type { Preview } from '@dev/preview/createPreview';
import { scaleText } from '@dev/preview/scaleText';

const PHONE_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };

export function renderPreview(preview: Preview, fontScale = 1): void {
  if (fontScale !== 1) scaleText(fontScale);
  registerRootComponent(() => (
    <SafeAreaInsetsContext value={PHONE_INSETS}>
      <FontScaleContext value={fontScale}>
        <App services={preview.services} />
      </FontScaleContext>
    </SafeAreaInsetsContext>
  ));
}

export function renderControlPanel(preview: Preview): void {
  const panel = document.documentElement.appendChild(document.createElement('aside'));
  panel.id = 'panel';
  createRoot(panel).render(<ControlPanel preview={preview} />);
}
