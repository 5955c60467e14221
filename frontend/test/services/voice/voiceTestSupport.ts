import { createTestServices } from '@test/support/createTestServices';

const CUE_MS = 1000;

/** Starts the services with a control for each of `labels` and a navigator that records calls. */
export async function createVoiceScreen(labels = [], device = undefined) {
  const context = await createTestServices(device);
  const { controls, voiceCommands, messages } = context.services;
  const pressedLabels = [];
  const unregisterCalls = labels.map((label) =>
    controls.register({
      label,
      description: label,
      layer: 0,
      press: () => pressedLabels.push(label),
    }),
  );
  const navigator = {
    canGoBack: () => true,
    goBack: jest.fn(),
    openTab: jest.fn(),
    openSearch: jest.fn(),
  };
  voiceCommands.attachNavigator(navigator);

  async function startListening() {
    voiceCommands.listen();
    await context.device.clock.advance(CUE_MS);
  }

  async function emitResult(result) {
    context.device.speechRecognizer.emitResult(result);
    await context.device.clock.advance(0);
  }

  return {
    ...context,
    navigator,
    pressedLabels,
    startListening,
    emitResult,
    sayCommand: (text) => startListening().then(() => emitResult({ text })),
    getToastText: () => messages.toast.getState()?.text,
    leaveScreen: () => unregisterCalls.forEach((unregister) => unregister()),
  };
}
