import { requireOptionalNativeModule } from 'expo';

import { createHeadphoneMotion } from '@/platform/scene/headphoneMotion';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

test('without the native module, as on Android, earbud motion is unsupported', () => {
  requireOptionalNativeModule.mockReturnValue(null);

  expect(createHeadphoneMotion().isSupported).toBe(false);
});

test('both native events are subscribed until the watch is stopped', () => {
  const listeners = new Map();
  requireOptionalNativeModule.mockReturnValue({
    addListener: (name, listener) => {
      listeners.set(name, listener);
      return { remove: () => listeners.delete(name) };
    },
  });
  const listener = { onSample: jest.fn(), onDisconnect: jest.fn() };

  const stopWatching = createHeadphoneMotion().watchMotion(listener);
  expect(Object.fromEntries(listeners)).toEqual(listener);
  stopWatching();

  expect(listeners.size).toBe(0);
});
