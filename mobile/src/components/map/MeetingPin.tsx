import type { Point } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors, mapColors } from '../../config/theme.ts';
import { AppMapMarker } from './AppMap.tsx';

const PIN_SIZE = { width: 36, height: 45 };
const PIN_ANCHOR = { x: 0.5, y: 0.96 };
const PIN_PATH = 'M18 43.5C13 37 1.5 27.5 1.5 17.7a16.5 16.5 0 0 1 33 0C34.5 27.5 23 37 18 43.5Z';
const FLAG_PATH = 'M12 26V11.5c4.5-1.8 7.5 1.8 12.5 0v8.5c-5 1.8-8-1.8-12.5 0';

export function MeetingPin({ width = PIN_SIZE.width }: { width?: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={(width * PIN_SIZE.height) / PIN_SIZE.width} viewBox="0 0 36 45">
      <Path
        d={PIN_PATH}
        fill={colors.highlight}
        stroke={mapColors.routeCasing}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d={FLAG_PATH}
        fill={colors.onPrimary}
        stroke={colors.onPrimary}
        strokeWidth={1.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function MeetingPinMarker({ point, onPress }: { point: Point; onPress?: () => void }): ReactElement {
  return (
    <AppMapMarker
      point={point}
      accessibilityLabel="Meeting point"
      size={PIN_SIZE}
      anchor={PIN_ANCHOR}
      zIndex={3}
      onPress={onPress}
    >
      <MeetingPin />
    </AppMapMarker>
  );
}
