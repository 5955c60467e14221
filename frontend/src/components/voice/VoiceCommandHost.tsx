import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import WindowOverlay from '@/components/common/WindowOverlay';
import ChoicePanel from '@/components/voice/ChoicePanel';
import HelpPanel from '@/components/voice/HelpPanel';
import ListeningPanel from '@/components/voice/ListeningPanel';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { ControlLayerContext } from '@/hooks/useVoiceControl';

/** Below every screen, so that the panels' own buttons are never taken for the screen's. */
const PANEL_LAYER = -1;

/** Connects voice commands to navigation, and shows the listening state, questions and help. */
export default function VoiceCommandHost(): ReactNode {
  const { t } = useFormatter();
  const { voiceCommands, voiceInput } = useServices();
  const navigation = useNavigation();
  const listening = useStore(voiceInput.store);
  const prompt = useStore(voiceCommands.prompt);
  const isVisible = listening !== null || prompt !== null;

  useEffect(
    () =>
      voiceCommands.attachNavigator({
        canGoBack: () => navigation.canGoBack(),
        goBack: () => navigation.goBack(),
        openTab: (screen) => navigation.navigate('Tabs', { screen }, { pop: true }),
        openSearch: (query) => navigation.navigate('Search', { query }, { pop: true }),
      }),
    [voiceCommands, navigation],
  );

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  function renderPanel(): ReactNode {
    if (prompt?.type === 'help') return <HelpPanel controls={prompt.controls} />;
    if (prompt) return <ChoicePanel options={prompt.controls} isListening={listening !== null} />;
    return listening && <ListeningPanel listening={listening} />;
  }

  if (!isVisible) return null;
  return (
    <ColorSchemeContext value="dark">
      <ControlLayerContext value={PANEL_LAYER}>
        <WindowOverlay
          label={t('voice.help.title')}
          holdsFocus={prompt !== null}
          onDismiss={voiceCommands.dismiss}
        >
          {renderPanel()}
        </WindowOverlay>
      </ControlLayerContext>
    </ColorSchemeContext>
  );
}
