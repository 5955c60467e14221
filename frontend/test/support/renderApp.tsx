import { configure, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import App from '@/App';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { createTestServices } from '@test/support/createTestServices';

// The first render of a screen loads its modules, which takes seconds on a cold cache.
configure({ asyncUtilTimeout: 30_000 });

/** Renders the whole app, past onboarding, on a simulated device. */
export async function renderApp(device = createSimulatedDevice()) {
  const context = await createTestServices(device);
  render(
    <SafeAreaProvider>
      <App services={context.services} />
    </SafeAreaProvider>,
  );
  await screen.findByText('Where to?');
  return context;
}
