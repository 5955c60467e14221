import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import App from '@/App';
import ControlPanel from '@dev/panel/ControlPanel';
import type { Preview } from '@dev/preview/createPreview';

const PHONE_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };

export function renderPreview(preview: Preview): void {
  registerRootComponent(() => (
    <SafeAreaInsetsContext value={PHONE_INSETS}>
      <App services={preview.services} />
    </SafeAreaInsetsContext>
  ));
}

export function renderControlPanel(preview: Preview): void {
  const panel = document.documentElement.appendChild(document.createElement('aside'));
  panel.id = 'panel';
  createRoot(panel).render(<ControlPanel preview={preview} />);
}
