import { createVoiceScreen } from '@test/services/voice/voiceTestSupport';

const LIBRARIES = ['Central Library', 'Music Library'];

test('saying a label presses its control', async () => {
  const { sayCommand, pressedLabels } = await createVoiceScreen(['Start', 'Save as route']);

  await sayCommand('Save as route.');

  expect(pressedLabels).toEqual(['Save as route']);
});

test('a control behind a dialog is not pressed', async () => {
  const { services, sayCommand, pressedLabels } = await createVoiceScreen(['Start']);
  services.controls.register({ label: 'Keep walking', layer: 1, press: () => {} });

  await sayCommand('start');

  expect(pressedLabels).toEqual([]);
});

test('unknown speech is quoted back with a pointer to help', async () => {
  const { sayCommand, getToastText } = await createVoiceScreen(['Start']);

  await sayCommand('banana');

  expect(getToastText()).toBe('“banana” is not a command here. Say “help” for the list.');
});

test('an ambiguous command asks, listens again and presses the answer', async () => {
  const { device, sayCommand, emitResult, pressedLabels, getSpokenTexts } =
    await createVoiceScreen(LIBRARIES);

  await sayCommand('library');
  await device.clock.advance(7000);
  expect(getSpokenTexts().join(' ')).toBe('Which one? 1: Central Library. 2: Music Library.');
  expect(pressedLabels).toEqual([]);
  await emitResult({ text: 'two' });

  expect(pressedLabels).toEqual(['Music Library']);
});

test('an option that has left the screen is not pressed', async () => {
  const screen = await createVoiceScreen(LIBRARIES);
  await screen.sayCommand('library');
  await screen.device.clock.advance(7000);

  screen.leaveScreen();
  await screen.emitResult({ text: 'two' });

  expect(screen.pressedLabels).toEqual([]);
  expect(screen.getToastText()).toBe('That button is no longer on the screen.');
});

test('a dismissed question does not open the microphone', async () => {
  const { services, device, sayCommand } = await createVoiceScreen(LIBRARIES);
  await sayCommand('library');

  services.voiceCommands.dismiss();
  await device.clock.advance(7000);

  expect(device.speechRecognizer.getRequest()).toBeNull();
});

test('help speaks the controls of the screen and then the global commands', async () => {
  const { device, sayCommand, getSpokenTexts } = await createVoiceScreen(['Start', 'Next step']);

  await sayCommand('what can I say');
  await device.clock.advance(30_000);

  expect(getSpokenTexts().join(' ')).toMatch(
    /^On this screen you can say: Start; Next step\. Anywhere you can say: Go to, then a place; Where am I;/,
  );
});

test('"take me to" opens the search', async () => {
  const { sayCommand, navigator } = await createVoiceScreen();

  await sayCommand('Take me to Central Library');

  expect(navigator.openSearch).toHaveBeenCalledWith('Central Library');
});

test('no command skips the onboarding', async () => {
  const { services, sayCommand, navigator, getToastText } = await createVoiceScreen();
  await services.settings.update({ isOnboarded: false });

  await sayCommand('go home');

  expect(navigator.openTab).not.toHaveBeenCalled();
  expect(getToastText()).toBe('Finish setting up first.');
});

test('"speak faster" raises the speech rate, up to its limit', async () => {
  const { services, sayCommand } = await createVoiceScreen();
  await services.settings.update({ speechRate: 1.9 });

  await sayCommand('speak faster');

  expect(services.settings.store.getState().speechRate).toBe(2);
});

test('"repeat" outside a walk says the latest message again', async () => {
  const { services, device, sayCommand, getSpokenTexts } = await createVoiceScreen();
  services.messages.speak('Route saved');
  await device.clock.advance(3000);

  await sayCommand('repeat');
  await device.clock.advance(3000);

  expect(getSpokenTexts()).toEqual(['Route saved', 'Route saved']);
});

test('no command leaves an open dialog behind', async () => {
  const { services, sayCommand, navigator, getToastText } = await createVoiceScreen();
  services.controls.register({ label: 'Keep walking', layer: 1, press: () => {} });

  await sayCommand('settings');

  expect(navigator.openTab).not.toHaveBeenCalled();
  expect(getToastText()).toMatch(/^Answer the question on the screen first/);
});

test('without a screen reader, the answers of a dialog that a command opened are spoken', async () => {
  const { services, device, sayCommand, getSpokenTexts } = await createVoiceScreen();
  const openDialog = () =>
    ['Delete', 'Cancel'].forEach((label) =>
      services.controls.register({ label, layer: 1, press: () => {} }),
    );
  services.controls.register({ label: 'Delete route', layer: 0, press: openDialog });

  await sayCommand('delete route');
  await device.clock.advance(2000);

  expect(getSpokenTexts()).toEqual(['To answer, give one of these commands: Delete; Cancel.']);
});

test('"back" closes the description and stays on the walk', async () => {
  const { services, sayCommand, navigator } = await createVoiceScreen();
  await sayCommand('free walk');
  await sayCommand('describe');
  expect(services.sceneDescription.store.getState()).not.toBeNull();

  await sayCommand('go back');

  expect(services.sceneDescription.store.getState()).toBeNull();
  expect(navigator.goBack).not.toHaveBeenCalled();
});
