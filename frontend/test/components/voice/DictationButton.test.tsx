import { act, fireEvent, render, screen } from '@testing-library/react-native';

import DictationButton from '@/components/voice/DictationButton';
import { ServicesContext } from '@/hooks/useServices';
import { createTestServices } from '@test/support/createTestServices';

async function startDictation() {
  const context = await createTestServices();
  const onText = jest.fn();
  render(
    <ServicesContext value={context.services}>
      <DictationButton onText={onText} />
    </ServicesContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Dictate' }));
  await act(() => context.device.clock.advance(1000));
  return { ...context, onText };
}

test('dictated text goes to the field and is read back', async () => {
  const { device, onText, getSpokenTexts } = await startDictation();

  device.speechRecognizer.emitResult({ text: 'Barrier on the left' });
  await act(() => device.clock.advance(1000));

  expect(onText.mock.calls).toEqual([['Barrier on the left']]);
  expect(getSpokenTexts()).toEqual(['Barrier on the left']);
});

test('leaving the screen closes the microphone', async () => {
  const { device, onText } = await startDictation();
  device.speechRecognizer.emitPartialText('Barrier');

  screen.unmount();
  await device.clock.advance(0);

  expect(device.speechRecognizer.getRequest()).toBeNull();
  expect(onText).not.toHaveBeenCalled();
});
