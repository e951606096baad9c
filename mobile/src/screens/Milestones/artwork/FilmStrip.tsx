import { LinearGradient } from 'expo-linear-gradient';
import { useId, type ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, Path } from 'react-native-svg';
import { getMediaUrl } from '../../../api/client.ts';
import { colors } from '../../../config/theme.ts';
import { getPerforationPath } from './canisterGeometry.ts';
import { HorizontalGradient } from './gradients.tsx';

const STRIP_WIDTH = 266;
const STRIP_HEIGHT = 128;

const PERFORATION_LEFTS = Array.from({ length: 22 }, (_, index) => 8 + index * 11.5);
const STRIP_PATH = [
  `M0 0H${STRIP_WIDTH}V${STRIP_HEIGHT}H0Z`,
  ...PERFORATION_LEFTS.flatMap((left) => [getPerforationPath(left, 6), getPerforationPath(left, 111)]),
].join('');

/** One per frame, visible where the frame has no cover. */
const FRAME_GRADIENTS = [
  ['#5B1F4B', '#E2573B', colors.goldenHour],
  [colors.night, '#4F6BD8', colors.sunset],
  ['#2A160B', '#2A160B'],
] as const;

export function FilmStrip({ coverUrls, scale }: { coverUrls: string[]; scale: number }): ReactElement {
  const id = useId();
  return (
    <View>
      <Svg width={STRIP_WIDTH * scale} height={STRIP_HEIGHT * scale} viewBox={`0 0 ${STRIP_WIDTH} ${STRIP_HEIGHT}`}>
        <Defs>
          <HorizontalGradient id={id} name="film" />
        </Defs>
        <Path d={STRIP_PATH} fill={`url(#${id})`} fillRule="evenodd" />
      </Svg>
      {FRAME_GRADIENTS.map((gradient, index) => (
        <LinearGradient key={index} colors={gradient} style={getFrameStyle(index, scale)}>
          {index < coverUrls.length && (
            <Image source={{ uri: getMediaUrl(coverUrls[index]) }} fadeDuration={0} style={StyleSheet.absoluteFill} />
          )}
        </LinearGradient>
      ))}
    </View>
  );
}

function getFrameStyle(index: number, scale: number): ViewStyle {
  return {
    position: 'absolute',
    top: 22 * scale,
    left: (10 + index * 84) * scale,
    width: 79 * scale,
    height: 84 * scale,
    borderRadius: 4 * scale,
    overflow: 'hidden',
  };
}
