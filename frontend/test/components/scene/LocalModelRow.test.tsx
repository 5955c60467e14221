import { act, fireEvent, screen } from '@testing-library/react-native';

import { openSettingsTab } from '@test/support/openSettingsTab';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function startDownload(durationMs) {
  const context = await openSettingsTab();
  pressButton('Download local model');
  await act(() => context.device.clock.advance(durationMs));
  return context;
}

test('a paused download shows its progress to the screen reader', async () => {
  await startDownload(1500);

  pressButton('Pause download');

  expect(screen.getByText('Paused · 41% of 7.6 MB')).toBeVisible();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 41 });
});

test('the start and the end of a download are spoken, and not each step', async () => {
  const { getSpokenTexts } = await startDownload(15_000);

  expect(getSpokenTexts()).toEqual([
    'Local model: Downloading · 0% of 7.6\u00a0MB',
    'Local model: Ready · 7.6\u00a0MB',
  ]);
});

test('deleting the model asks first', async () => {
  const { services } = await startDownload(5000);

  pressButton('Delete local model');
  expect(services.localModel.getVerifiedUri()).not.toBeNull();
  pressButton('Delete the model');

  expect(services.localModel.getVerifiedUri()).toBeNull();
});
