import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { MeetingPin } from '../../components/map/MeetingPin.tsx';
import { colors, mapColors, radii } from '../../config/theme.ts';

const MAP_SIZE = { width: 232, height: 164 };
const WATER_PATH = 'M232 96C196 104 176 132 168 164H232Z';
const PARK_PATH = 'M104 0H158V46H104Z';
const STREETS_PATH = 'M0 52H232M0 92H204M0 128H170M48 0V164M98 0V164M164 0V128M204 0V92M132 52V164';
const ROUTE_PATH = 'M48 66V128H98V92H132V52H204V80';
const STOPS = [
  { x: 98, y: 128 },
  { x: 132, y: 52 },
  { x: 204, y: 80 },
];

export function HostingEmptyState({ onCreate }: { onCreate: () => void }): ReactElement {
  return (
    <EmptyState
      picture={<RouteIllustration />}
      title="Lead your first walk"
      message="Pick a place to meet, draw a route and bring people along for the light."
    >
      <Button label="Plan a walk" onPress={onCreate} />
    </EmptyState>
  );
}

function RouteIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.map}>
      <Svg {...MAP_SIZE} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={PARK_PATH} fill={mapColors.park} />
        <Path d={WATER_PATH} fill={mapColors.water} />
        <Path d={STREETS_PATH} stroke={mapColors.street} strokeWidth={3} />
        <Path d={ROUTE_PATH} stroke={mapColors.routeCasing} strokeWidth={10} />
        <Path d={ROUTE_PATH} stroke={mapColors.route} strokeWidth={5} />
        {STOPS.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={7} fill={colors.text} stroke={mapColors.routeCasing} strokeWidth={2.5} />
        ))}
      </Svg>
      <View style={styles.pin}>
        <MeetingPin />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    ...MAP_SIZE,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: mapColors.land,
    overflow: 'hidden',
    transform: [{ rotate: '-3deg' }],
  },
  pin: { position: 'absolute', top: 24, left: 30 },
});
