import CheapRuler from 'cheap-ruler';
import { type ReactNode, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Marker, Polyline, type Region, UrlTile } from 'react-native-maps';
import Svg from 'react-native-svg';

import { listMapMarkers } from '@/components/map/listMapMarkers';
import MapCredit from '@/components/map/MapCredit';
import MapSymbol, { MAP_SYMBOL_SIZE } from '@/components/map/MapSymbol';
import { getViewport, type MapViewport } from '@/components/map/mapViewport';
import type { Coordinate } from '@/domain/geo/types';
import { useTheme } from '@/hooks/useTheme';
import type { MapViewProps } from '@/ports/core';

const MAPBOX_STYLES = { light: 'streets-v12', dark: 'dark-v11' };
const SYMBOL_VIEW_BOX = `${-MAP_SYMBOL_SIZE / 2} ${-MAP_SYMBOL_SIZE / 2} ${MAP_SYMBOL_SIZE} ${MAP_SYMBOL_SIZE}`;

type Props = MapViewProps & { accessToken: string };

function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

function toRegion({ center, widthM, heightM }: MapViewport): Region {
  const { kx, ky } = new CheapRuler(center.lat, 'meters');
  return { ...toLatLng(center), latitudeDelta: heightM / ky, longitudeDelta: widthM / kx };
}

function RoutePolyline({ points }: Pick<MapViewProps, 'points'>): ReactNode {
  const { colors } = useTheme();
  // Every fix renders the map again, while the route stays the same.
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={colors.primary}
      strokeWidth={6}
      lineDashPattern={[8, 11]}
    />
  );
}

export default function TileMapView({ accessToken, ...mapProps }: Props): ReactNode {
  const { colors, scheme } = useTheme();
  const viewport = getViewport(mapProps.focus);

  return (
    <View style={[styles.map, { backgroundColor: colors.mapGround }]}>
      {viewport && (
        <MapView
          region={toRegion(viewport)}
          // Android hides its own tiles by map type; iOS by `shouldReplaceMapContent`.
          mapType={Platform.OS === 'android' ? 'none' : 'standard'}
          toolbarEnabled={false}
          style={styles.map}
        >
          <UrlTile
            urlTemplate={`https://api.mapbox.com/styles/v1/mapbox/${MAPBOX_STYLES[scheme]}/tiles/256/{z}/{x}/{y}@2x?access_token=${accessToken}`}
            shouldReplaceMapContent
            zIndex={-1}
          />
          <RoutePolyline points={mapProps.points} />
          {listMapMarkers(mapProps).map((marker) => (
            <Marker key={marker.key} coordinate={toLatLng(marker)} anchor={{ x: 0.5, y: 0.5 }}>
              <Svg width={MAP_SYMBOL_SIZE} height={MAP_SYMBOL_SIZE} viewBox={SYMBOL_VIEW_BOX}>
                <MapSymbol kind={marker.kind} headingDeg={marker.headingDeg} colors={colors} />
              </Svg>
            </Marker>
          ))}
        </MapView>
      )}
      <MapCredit>© Mapbox © OpenStreetMap</MapCredit>
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
