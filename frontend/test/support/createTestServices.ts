import { createServices } from '@/services/createServices';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';

/** Starts the real services on a simulated device whose user has finished onboarding. */
export async function createTestServices(device = createSimulatedDevice()) {
  const services = await createServices(device);
  await services.settings.update({ isOnboarded: true });
  const getSpokenTexts = () => device.transcript.getState().map(({ text }) => text);
  return { services, device, getSpokenTexts };
}
