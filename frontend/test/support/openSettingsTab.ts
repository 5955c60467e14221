import { setTimeout } from 'node:timers/promises';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { renderApp } from '@test/support/renderApp';

/** The tab navigator updates its state on a real timer after a switch. */
const TAB_TRANSITION_MS = 100;

export async function openSettingsTab(device = createSimulatedDevice()) {
  const context = await renderApp(device);
  fireEvent.press(screen.getAllByLabelText('Settings').at(-1));
  await act(() => setTimeout(TAB_TRANSITION_MS));
  return context;
}
