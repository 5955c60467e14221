import Constants from 'expo-constants';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

import PlainMapView from '@/components/map/PlainMapView';
import TileMapView from '@/platform/core/TileMapView';
import type { MapViewProps } from '@/ports/core';

/** Returns the Mapbox map when the build is configured for it, else the plain one. */
export function selectMapView(): ComponentType<MapViewProps> {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  // react-native-maps crashes on Android without a Google Maps key, even with other tiles.
  const canMountMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey;
  if (!accessToken || !canMountMap) return PlainMapView;

  return function MapboxMapView(props: MapViewProps): ReactNode {
    return <TileMapView accessToken={accessToken} {...props} />;
  };
}
