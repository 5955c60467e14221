import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AccessibilityInfo, AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { getApiUrl } from '@/platform/core/getApiUrl';
import { readLocale } from '@/platform/core/readLocale';
import { selectMapView } from '@/platform/core/selectMapView';
import { systemClock } from '@/platform/core/systemClock';
import type { CoreAdapters, Observable, ScreenReader } from '@/ports/core';

async function observeConnection(): Promise<Observable<boolean>> {
  const { isConnected } = await getNetworkStateAsync();
  const isOnline = createStore(() => isConnected !== false);
  addNetworkStateListener((state) => isOnline.setState(state.isConnected !== false));
  return isOnline;
}

function observeForeground(): Observable<boolean> {
  // iOS is `inactive` under a permission prompt or Control Centre, where the camera still runs.
  const isForeground = createStore(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isForeground.setState(state !== 'background'));
  return isForeground;
}

async function createScreenReader(): Promise<ScreenReader> {
  const isInitiallyEnabled = await AccessibilityInfo.isScreenReaderEnabled();
  const isEnabled = createStore(() => isInitiallyEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', (value) => isEnabled.setState(value));
  return {
    isEnabled,
    announce: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
    focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}

export async function createCoreAdapters(): Promise<CoreAdapters> {
  return {
    apiUrl: getApiUrl(process.env.EXPO_PUBLIC_API_URL, Constants.expoConfig?.hostUri),
    clock: systemClock,
    storage: AsyncStorage,
    createUuid: randomUUID,
    locale: readLocale(),
    isOnline: await observeConnection(),
    isForeground: observeForeground(),
    screenReader: await createScreenReader(),
    MapView: selectMapView(),
  };
}
