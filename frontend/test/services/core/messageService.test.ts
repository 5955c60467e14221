import { createTestServices } from '@test/support/createTestServices';

test('with the screen reader on, a message is said by it alone', async () => {
  const { services, device, getSpokenTexts } = await createTestServices();
  device.screenReader.isEnabled.setState(true);

  services.messages.speak('8 places found');
  await device.clock.advance(5000);

  expect(device.screenReader.announcements).toEqual(['8 places found']);
  expect(getSpokenTexts()).toEqual([]);
});

test("in the background, a toast is said in the app's voice despite the screen reader", async () => {
  const { services, device, getSpokenTexts } = await createTestServices();
  device.screenReader.isEnabled.setState(true);
  device.isForeground.setState(false);

  services.messages.showToast({ tone: 'error', text: 'You were signed out.' });
  await device.clock.advance(5000);

  expect(getSpokenTexts()).toEqual(['You were signed out.']);
});

test('an error is spoken after a 60 s crossing', async () => {
  const { services, device, getSpokenTexts } = await createTestServices();
  services.announcer.setCrossing(true);
  services.messages.showToast({ tone: 'error', text: 'That could not be saved.' });
  await device.clock.advance(60_000);

  services.announcer.setCrossing(false);
  await device.clock.advance(5000);

  expect(getSpokenTexts()).toEqual(['That could not be saved.']);
});

test('a withdrawn message is not said', async () => {
  const { services, device, getSpokenTexts } = await createTestServices();

  const withdraw = services.messages.speak('8 places found');
  withdraw();
  await device.clock.advance(5000);

  expect(getSpokenTexts()).toEqual([]);
});
