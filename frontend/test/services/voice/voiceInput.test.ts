import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { createVoiceScreen } from '@test/services/voice/voiceTestSupport';

const TURN_PROMPT = {
  key: 'turn',
  kind: 'turn',
  priority: 'turnPrompt',
  getText: () => 'Turn left onto Abbey Lane',
};

test('recognition runs in the chosen language, with the labels as hints', async () => {
  const { services, device, startListening } = await createVoiceScreen(['Start']);
  await services.settings.update({ language: 'de' });

  await startListening();

  expect(device.speechRecognizer.getRequest()).toMatchObject({
    language: 'de',
    hints: expect.arrayContaining(['Start']),
  });
});

test('speech is held while the microphone is open and plays afterwards', async () => {
  const { services, device, startListening, emitResult, getSpokenTexts } = await createVoiceScreen([
    'Start',
  ]);
  await startListening();

  services.announcer.announce(TURN_PROMPT);
  await device.clock.advance(3000);
  expect(getSpokenTexts()).toEqual([]);
  await emitResult({ text: 'start' });
  await device.clock.advance(1000);

  expect(getSpokenTexts()).toEqual(['Turn left onto Abbey Lane']);
});

test('the microphone waits for a turn prompt to end', async () => {
  const { services, device, startListening } = await createVoiceScreen();
  services.announcer.announce(TURN_PROMPT);

  await startListening();
  expect(device.speechRecognizer.getRequest()).toBeNull();
  await device.clock.advance(3000);

  expect(device.speechRecognizer.getRequest()).not.toBeNull();
});

test('the microphone closes by itself after 8 s', async () => {
  const { device, startListening, getToastText } = await createVoiceScreen();
  await startListening();

  await device.clock.advance(8000);

  expect(device.speechRecognizer.getRequest()).toBeNull();
  expect(getToastText()).toBe('Nothing was heard. Try again, and speak after the tone.');
});

test('listening again while the microphone is open runs what has been heard', async () => {
  const { device, startListening, pressedLabels } = await createVoiceScreen(['Start']);
  await startListening();
  device.speechRecognizer.emitPartialText('start');

  await startListening();

  expect(pressedLabels).toEqual(['Start']);
});

test('leaving the app closes the microphone and discards what has been heard', async () => {
  const { device, startListening, pressedLabels } = await createVoiceScreen(['Start']);
  await startListening();
  device.speechRecognizer.emitPartialText('start');

  device.isForeground.setState(false);
  await device.clock.advance(0);

  expect(device.speechRecognizer.getRequest()).toBeNull();
  expect(pressedLabels).toEqual([]);
});

test('the microphone permission is requested on first use', async () => {
  const device = createSimulatedDevice();
  device.permissions.statuses.microphone = 'undetermined';
  const { startListening } = await createVoiceScreen([], device);

  await startListening();

  expect(device.speechRecognizer.getRequest()).not.toBeNull();
});

test('a blocked microphone is explained, with a way to the system settings', async () => {
  const device = createSimulatedDevice();
  device.permissions.statuses.microphone = 'blocked';
  const { services, startListening } = await createVoiceScreen([], device);

  await startListening();

  expect(services.messages.toast.getState()).toMatchObject({
    text: 'Allow the microphone and speech recognition to use your voice.',
    action: { label: 'Open system settings' },
  });
});
