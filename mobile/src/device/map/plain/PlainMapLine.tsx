import { toPoint } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatSvgPath } from '../../../utils/svgPath.ts';
import { projectToScreen } from '../camera.ts';
import type { MapLineProps } from '../mapAdapter.ts';
import { usePlainMap } from './plainMapContext.ts';

export function PlainMapLine({ coordinates, color, width, zIndex }: MapLineProps): ReactElement | null {
  const { camera, viewport } = usePlainMap();
  if (coordinates.length < 2) return null;

  const positions = coordinates.map((coordinate) => projectToScreen(toPoint(coordinate), camera, viewport));
  return (
    <View aria-hidden style={[styles.layer, { zIndex }]}>
      <Svg width={viewport.width} height={viewport.height}>
        <Path
          d={formatSvgPath(positions)}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
