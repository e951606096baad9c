import type { Coordinate, WalkSummary } from '@sidelight/contracts';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../config/theme.ts';
import { formatSvgPath } from '../../utils/svgPath.ts';
import { Icon } from '../Icon.tsx';
import { fitToBox, RouteOutline } from '../map/RouteOutline.tsx';

const SKY_GRADIENTS = [
  ['#2A2A96', '#7C3AED', '#DB5A8C', '#F7A05C'],
  ['#0B2A5B', '#1D5FD1', '#12A5C4', '#7DE0C8'],
  ['#3B1470', '#A82A7C', '#EE5D4A', '#FBBF55'],
  ['#082F3A', '#0B7068', '#3FA56B', '#E3CF6B'],
  ['#141A4D', '#4338CA', '#8B6CF0', '#F0A6CA'],
] as const;

/** Multiples of the route's stroke width. */
const CONTOUR_WIDTH_FACTORS = [6, 16, 30];

interface RouteArtworkProps {
  walk: Pick<WalkSummary, 'id' | 'routeOutline'>;
  strokeWidth: number;
  outlineStyle?: ViewStyle;
}

/** The cover of a walk without a photo: its route on a gradient that the walk's id selects. Fills its parent. */
export function RouteArtwork({ walk, strokeWidth, outlineStyle }: RouteArtworkProps): ReactElement {
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const gradient = SKY_GRADIENTS[parseInt(walk.id.slice(-4), 16) % SKY_GRADIENTS.length];
  const hasRoute = walk.routeOutline.length > 1;

  return (
    <LinearGradient colors={gradient} start={{ x: 0.1, y: 0 }} end={{ x: 0.9, y: 1 }} style={StyleSheet.absoluteFill}>
      {hasRoute && frame && <Contours coordinates={walk.routeOutline} frame={frame} strokeWidth={strokeWidth} />}
      <View onLayout={(event) => setFrame(event.nativeEvent.layout)} style={[styles.frame, outlineStyle]}>
        {!hasRoute && <Icon name="camera-outline" size={strokeWidth * 12} />}
        {hasRoute && frame && (
          <RouteOutline
            coordinates={walk.routeOutline}
            width={frame.width}
            height={frame.height}
            color={colors.text}
            strokeWidth={strokeWidth}
          />
        )}
      </View>
    </LinearGradient>
  );
}

interface ContoursProps {
  coordinates: Coordinate[];
  frame: LayoutRectangle;
  strokeWidth: number;
}

/** Faint bands around the route, which reach beyond its frame. */
function Contours({ coordinates, frame, strokeWidth }: ContoursProps): ReactElement {
  const positions = fitToBox(coordinates, frame.width, frame.height, 2 * strokeWidth);
  const path = formatSvgPath(positions.map(({ x, y }) => ({ x: x + frame.x, y: y + frame.y })));
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {CONTOUR_WIDTH_FACTORS.map((factor) => (
        <Path
          key={factor}
          d={path}
          fill="none"
          stroke={colors.text}
          strokeOpacity={0.05}
          strokeWidth={factor * strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: '15%',
    right: '15%',
    bottom: '15%',
    left: '15%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
