import { getDistanceM, projectToMercator } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../components/AppText.tsx';
import { mapColors, spacing } from '../../../config/theme.ts';
import { formatDistance } from '../../../utils/numberFormat.ts';
import { getViewportCenter, getWorldSize, offsetPoint, type Camera, type Viewport } from '../camera.ts';
import { usePlainMap } from './plainMapContext.ts';

/** A power of two, so that the grid repeats seamlessly at the 180th meridian. */
const MIN_CELL_SIZE = 64;

function formatGridPath(camera: Camera, viewport: Viewport, cellSize: number): string {
  const worldSize = getWorldSize(camera.zoom);
  const worldCenter = projectToMercator(camera.center);
  const screenCenter = getViewportCenter(viewport);
  let path = '';
  for (let x = (screenCenter.x - worldCenter.x * worldSize) % cellSize; x < viewport.width; x += cellSize) {
    path += `M${x} 0V${viewport.height}`;
  }
  for (let y = (screenCenter.y - worldCenter.y * worldSize) % cellSize; y < viewport.height; y += cellSize) {
    path += `M0 ${y}H${viewport.width}`;
  }
  return path;
}

/** A grid with a scale bar, which gives a map without streets a sense of movement and distance. */
export function GridBackdrop(): ReactElement {
  const { camera, viewport } = usePlainMap();
  const cellSize = MIN_CELL_SIZE * 2 ** (camera.zoom - Math.floor(camera.zoom));
  const cellLengthM = getDistanceM(camera.center, offsetPoint(camera.center, { x: cellSize, y: 0 }, camera.zoom));
  return (
    <>
      <Svg aria-hidden width={viewport.width} height={viewport.height}>
        <Path d={formatGridPath(camera, viewport, cellSize)} stroke={mapColors.street} strokeWidth={1} />
      </Svg>
      <View aria-hidden style={[styles.scaleBar, { width: cellSize, bottom: viewport.insets.bottom + spacing.sm }]}>
        <AppText variant="badge" weight="medium" color="secondaryText" allowFontScaling={false}>
          {formatDistance(cellLengthM)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scaleBar: { position: 'absolute', left: spacing.lg, borderBottomWidth: 2, borderBottomColor: mapColors.label },
});
