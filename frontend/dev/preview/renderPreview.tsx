import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import App from '@/App';
import { isRightToLeft } from '@/domain/settings/settings';
import { FontScaleContext } from '@/hooks/useHasLargeText';
import type { Services } from '@/services/createServices';
import ControlPanel from '@dev/panel/ControlPanel';
import type { Preview } from '@dev/preview/createPreview';
import { scaleText } from '@dev/preview/scaleText';

const PHONE_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };

type Props = { services: Services; fontScale: number };

/** The app with what a phone would give it: insets, text size, and mirrored `start` and `end`. */
function PreviewRoot({ services, fontScale }: Props): ReactNode {
  const isMirrored = useStore(services.settings.store, ({ language }) => isRightToLeft(language));
  // `dir` is a prop of react-native-web only, which ignores the `direction` style for these.
  const webProps = { dir: isMirrored ? 'rtl' : 'ltr' };
  return (
    <View {...webProps} style={StyleSheet.absoluteFill}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <FontScaleContext value={fontScale}>
          <App services={services} />
        </FontScaleContext>
      </SafeAreaInsetsContext>
    </View>
  );
}

export function renderPreview({ services }: Preview, fontScale = 1): void {
  if (fontScale !== 1) scaleText(fontScale);
  registerRootComponent(() => <PreviewRoot services={services} fontScale={fontScale} />);
}

export function renderControlPanel(preview: Preview): void {
  const panel = document.documentElement.appendChild(document.createElement('aside'));
  panel.id = 'panel';
  createRoot(panel).render(<ControlPanel preview={preview} />);
}
