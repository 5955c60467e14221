import { render, screen } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import PlainMapView from '@/components/map/PlainMapView';
import { createCoreAdapters } from '@/platform/core/createCoreAdapters';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.7:8081' } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'es', measurementSystem: 'us' }],
  getCalendars: () => [{ uses24hourClock: false }],
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  UrlTile: 'UrlTile',
  Polyline: 'Polyline',
  Marker: 'Marker',
}));

afterEach(() => delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN);

test('a phone in the United States defaults to feet and the 12-hour clock', async () => {
  const { locale } = await createCoreAdapters();

  expect(locale).toEqual({ languageCodes: ['es'], units: 'feet', uses24HourClock: false });
});

test('a lost connection is observed', async () => {
  const { isOnline } = await createCoreAdapters();

  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });

  expect(isOnline.getState()).toBe(false);
});

test.each([
  ['inactive', true],
  ['background', false],
])('app state %s gives isForeground %s', async (appState, expected) => {
  const { isForeground } = await createCoreAdapters();

  AppState.addEventListener.mock.lastCall[1](appState);

  expect(isForeground.getState()).toBe(expected);
});

test('without a Mapbox token the native map is not mounted', async () => {
  expect((await createCoreAdapters()).MapView).toBe(PlainMapView);
});

test('with a Mapbox token the map shows Mapbox tiles', async () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'test-token';
  const { MapView } = await createCoreAdapters();
  const points = [{ lat: 60.17, lon: 24.94 }];

  render(<MapView points={points} focus={points} hazards={[]} walker={null} />);

  expect(screen.UNSAFE_getByType('UrlTile').props.urlTemplate).toMatch(
    /^https:\/\/api\.mapbox\.com\/.+access_token=test-token$/,
  );
});
