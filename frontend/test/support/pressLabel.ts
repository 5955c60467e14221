import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the first control named `label`. A query by role takes seconds on a long screen. */
export async function pressLabel(label) {
  const [control] = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.press(control));
}
