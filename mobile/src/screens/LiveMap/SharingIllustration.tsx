import type { PublishedWalk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../components/Icon.tsx';
import { applyOpacity, colors, mapColors, radii } from '../../config/theme.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { MarkerAvatar } from './MarkerAvatar.tsx';

const CANVAS_SIZE = { width: 400, height: 132 };
const BUILDINGS_PATH =
  'M8 4h40v22H8zM70 4h44v22H70zM232 38h34v30h-34zM232 92h34v36h-34zM136 98h52v30h-52zM70 98h44v30H70zM8 98h40v30H8zM136 40h26v34h-26zM358 38h40v30h-40zM358 92h40v36h-40z';
const PARKS_PATH = 'M0 36h122v44H0zM286 40h52v76h-52z';
const STREETS_PATH = 'M0 32h170M59 0v32M59 88v44M125 0v132M276 0v132M348 0v132M205 80h71M348 80h52';
const MAIN_ROAD_PATH = 'M166 -4l40 86v54';
const ROUTE_PATH = 'M-4 88l210-4-26-54q40-8 90-8h134';
/** The top left corners of the other people's avatars, which lie on `ROUTE_PATH`. */
const COMPANION_POSITIONS = [
  { left: 66, top: 69 },
  { left: 290, top: 6 },
];

/** A drawn street map with the user, marked as locked, between two people of their walk. */
export function SharingIllustration({ walk }: { walk: PublishedWalk }): ReactElement {
  const viewer = useCurrentUser();
  const companions = walk.members.filter(({ id }) => id !== viewer.id).slice(0, COMPANION_POSITIONS.length);

  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.canvas}>
        <Svg {...CANVAS_SIZE} fill="none" strokeLinejoin="round" style={StyleSheet.absoluteFill}>
          <Path d={BUILDINGS_PATH} fill={mapColors.building} />
          <Path d={PARKS_PATH} fill={mapColors.park} />
          <Path d={STREETS_PATH} stroke={mapColors.street} strokeWidth={4} />
          <Path d={MAIN_ROAD_PATH} stroke={mapColors.majorRoad} strokeWidth={9} />
          <Path d={ROUTE_PATH} stroke={mapColors.routeCasing} strokeWidth={10} />
          <Path d={ROUTE_PATH} stroke={mapColors.route} strokeWidth={5} />
        </Svg>
        {companions.map((user, index) => (
          <View key={user.id} style={[styles.companion, COMPANION_POSITIONS[index]]}>
            <MarkerAvatar user={user} size={34} isHost={user.id === walk.hostId} />
          </View>
        ))}
        <View style={styles.halo}>
          <MarkerAvatar user={viewer} size={54} ringColor="primaryTint" />
          <View style={styles.lockBadge}>
            <Icon name="lock-closed" size={13} color="onPrimary" />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', borderRadius: radii.card, backgroundColor: mapColors.land, overflow: 'hidden' },
  canvas: { ...CANVAS_SIZE, alignItems: 'center' },
  companion: { position: 'absolute' },
  halo: {
    marginTop: 34,
    padding: 15,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: applyOpacity(colors.primaryTint, 0.4),
    backgroundColor: applyOpacity(colors.primaryTint, 0.18),
  },
  lockBadge: {
    position: 'absolute',
    right: 4,
    bottom: 4,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
});
