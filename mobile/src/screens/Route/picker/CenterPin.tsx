import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { MeetingPin } from '../../../components/map/MeetingPin.tsx';
import { applyOpacity, colors, radii, springs } from '../../../config/theme.ts';
import type { MapInsets } from '../../../device/map/mapAdapter.ts';

const HALO_SIZE = 56;
const LIFT_DISTANCE = 10;

/** The pin that stays in the centre of the map while the map moves below it. */
export function CenterPin({ insets, isLifted }: { insets: MapInsets; isLifted: boolean }): ReactElement {
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(isLifted ? -LIFT_DISTANCE : 0, springs.press) }],
  }));
  return (
    <View style={[styles.area, insets]}>
      <View style={styles.halo}>
        <View style={styles.dot} />
        <Animated.View style={[styles.pin, liftStyle]}>
          <MeetingPin width={46} />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: applyOpacity(colors.highlight, 0.45),
    backgroundColor: applyOpacity(colors.highlight, 0.16),
  },
  dot: { width: 4, height: 4, borderRadius: radii.round, backgroundColor: colors.highlight },
  pin: { position: 'absolute', bottom: HALO_SIZE / 2 - 4 },
});
