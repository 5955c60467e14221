import { EventEmitter } from 'node:events';

import * as SecureStore from 'expo-secure-store';
import { io } from 'socket.io-client';

import { createAccountAdapters } from '@/platform/account/createAccountAdapters';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

function watchChanges(apiUrl = 'https://api.example.org') {
  const socket = Object.assign(new EventEmitter(), { connect: jest.fn(), disconnect: jest.fn() });
  io.mockReturnValue(socket);
  const onChange = jest.fn();
  const closeFeed = createAccountAdapters().changeFeed.watchChanges(apiUrl, 'token', onChange);
  return { socket, onChange, closeFeed };
}

test('secrets are readable while the phone is locked and stay on this phone', async () => {
  await createAccountAdapters().secureStorage.setItem('session', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test.each([
  ['https://api.example.org', 'https://api.example.org', '/socket.io'],
  ['http://192.168.1.2:8000/', 'http://192.168.1.2:8000', '/socket.io'],
  ['https://example.org/api', 'https://example.org', '/api/socket.io'],
])('the socket of %s sends its token in the handshake', (apiUrl, origin, path) => {
  watchChanges(apiUrl);

  expect(io).toHaveBeenLastCalledWith(
    origin,
    expect.objectContaining({ path, auth: { token: 'token' }, transports: ['websocket'] }),
  );
});

test.each(['changed', 'connect'])('the %s event reports a change', (event) => {
  const { socket, onChange } = watchChanges();

  socket.emit(event);

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a refused socket is opened again after 30 s', () => {
  const { socket } = watchChanges();

  socket.emit('connect_error');
  jest.advanceTimersByTime(30_000);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('a closed feed does not reconnect', () => {
  const { socket, closeFeed } = watchChanges();
  socket.emit('connect_error');

  closeFeed();
  jest.advanceTimersByTime(30_000);

  expect(socket.disconnect).toHaveBeenCalled();
  expect(socket.connect).not.toHaveBeenCalled();
});
