import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Linking } from 'react-native';

import { createSupport } from '@/platform/device/support';

const mockWrite = jest.fn();
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: function File(_directory, name) {
    return { uri: name, write: mockWrite };
  },
}));

const DRAFT = {
  recipient: 'help@example.com',
  subject: 'A & B',
  diagnostics: 'units: feet',
};

test('diagnostics are attached as a file', async () => {
  isAvailableAsync.mockResolvedValue(true);
  await createSupport().composeMail(DRAFT);

  expect(mockWrite).toHaveBeenCalledWith('units: feet');
  expect(composeAsync.mock.lastCall[0].attachments).toEqual(['waychime-diagnostics.txt']);
});

test('without the system composer, another mail app gets an encoded link', async () => {
  isAvailableAsync.mockResolvedValue(false);
  await createSupport().composeMail(DRAFT);

  expect(Linking.openURL).toHaveBeenCalledWith(
    'mailto:help@example.com?subject=A%20%26%20B&body=units%3A%20feet',
  );
});
