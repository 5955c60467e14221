import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { listMapMarkers } from '@/components/map/listMapMarkers';
import MapCredit from '@/components/map/MapCredit';
import MapSymbol from '@/components/map/MapSymbol';
import {
  createProjection,
  formatSvgPath,
  getViewport,
  type Projection,
  type Size,
} from '@/components/map/mapViewport';
import { useTheme } from '@/hooks/useTheme';
import type { MapViewProps } from '@/ports/core';

type Props = MapViewProps & { renderGround?: (project: Projection, size: Size) => ReactNode };

/** The route on a plain ground, for builds without map tiles. */
export default function PlainMapView({ renderGround, ...mapProps }: Props): ReactNode {
  const { colors } = useTheme();
  const [size, setSize] = useState<Size | null>(null);
  const viewport = getViewport(mapProps.focus);
  const project = viewport && size && createProjection(viewport, size);

  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.map, { backgroundColor: colors.mapGround }]}
    >
      {project && (
        <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
          {renderGround?.(project, size)}
          <Path
            d={formatSvgPath(mapProps.points.map(project), size)}
            fill="none"
            stroke={colors.primary}
            strokeWidth={6}
            strokeDasharray="8 11"
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {listMapMarkers(mapProps).map((marker) => {
            const { x, y } = project(marker);
            return (
              <G key={marker.key} transform={`translate(${x} ${y})`}>
                <MapSymbol kind={marker.kind} headingDeg={marker.headingDeg} colors={colors} />
              </G>
            );
          })}
        </Svg>
      )}
      <MapCredit>© OpenStreetMap</MapCredit>
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
