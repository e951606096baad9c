import { LinearGradient } from 'expo-linear-gradient';
import { useId, type ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, Path } from 'react-native-svg';
import { getMediaUrl } from '../../../api/client.ts';
import { colors } from '../../../config/theme.ts';
import { getPerforationPath } from './canisterGeometry.ts';
import { HorizontalGradient } from './gradients.tsx';

const STRIP_WIDTH = 266;
const STRIP_HEIGHT = 128;
const FRAME_WIDTH = 79;
const FRAME_HEIGHT = 84;

const PERFORATION_LEFTS = Array.from({ length: 22 }, (_, index) => 8 + index * 11.5);
const STRIP_PATH = [
  `M0 0H${STRIP_WIDTH}V${STRIP_HEIGHT}H0Z`,
  ...PERFORATION_LEFTS.flatMap((left) => [getPerforationPath(left, 6), getPerforationPath(left, 111)]),
].join('');

/** One per frame, visible where the frame has no cover. */
const FRAME_SCENES = [
  {
    skyColors: ['#5B1F4B', '#E2573B', colors.goldenHour],
    sun: { cx: 50, cy: 57, r: 12 },
    skylinePath: 'M0 84V63H8V57H17V48L21 33L25 48V66H33L39 60L45 66H52V70H61V58H70V64H79V84Z',
  },
  {
    skyColors: [colors.night, '#4F6BD8', colors.sunset],
    sun: { cx: 22, cy: 22, r: 5 },
    skylinePath: 'M0 84V60H50V42H48L51 36L54 42H52V60H79V84H73A15 17 0 0 0 43 84H36A15 17 0 0 0 6 84Z',
  },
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
      {FRAME_SCENES.map(({ skyColors, sun, skylinePath }, index) => (
        <LinearGradient key={index} colors={skyColors} style={getFrameStyle(index, scale)}>
          <Svg width={FRAME_WIDTH * scale} height={FRAME_HEIGHT * scale} viewBox={`0 0 ${FRAME_WIDTH} ${FRAME_HEIGHT}`}>
            <Circle {...sun} fill="#FFF0C9" />
            <Path d={skylinePath} fill="#1A1024" />
          </Svg>
          {index < coverUrls.length && (
            <Image source={{ uri: getMediaUrl(coverUrls[index]) }} fadeDuration={0} style={StyleSheet.absoluteFill} />
          )}
        </LinearGradient>
      ))}
      <View style={getFrameStyle(FRAME_SCENES.length, scale)} />
    </View>
  );
}

function getFrameStyle(index: number, scale: number): ViewStyle {
  return {
    position: 'absolute',
    top: 22 * scale,
    left: (10 + index * (FRAME_WIDTH + 5)) * scale,
    width: FRAME_WIDTH * scale,
    height: FRAME_HEIGHT * scale,
    borderRadius: 4 * scale,
    backgroundColor: '#2A160B',
    overflow: 'hidden',
  };
}
