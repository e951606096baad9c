import { getDistanceM } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '../../components/AppText.tsx';
import { Icon, type IconName } from '../../components/Icon.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { MAP_CREDIT_HEIGHT } from '../../components/map/AppMap.tsx';
import { MAP_CONTROL_STYLE } from '../../components/map/mapControlStyle.ts';
import { Touchable } from '../../components/Touchable.tsx';
import { sizes, spacing } from '../../config/theme.ts';
import { getDevice } from '../../device/device.ts';
import { canReadPosition } from '../../device/location/locationAdapter.ts';
import { useLocationAccess } from '../../hooks/useLocationAccess.ts';
import { showErrorToast } from '../../stores/toastStore.ts';
import type { LiveWalk } from './useLiveWalk.ts';

const CONTROLS_HEIGHT = 2 * sizes.touchTarget + spacing.md;
const MIN_DIRECTIONS_DISTANCE_M = 150;

interface LiveMapControlsProps {
  liveWalk: LiveWalk;
  /** The controls follow the drawer's top edge up to `minTop`, from where the drawer covers them. */
  drawerTop: SharedValue<number>;
  minTop: number;
  isFollowingGroup: boolean;
  onFollowGroup: () => void;
  onFollowViewer: () => void;
  onRequestAccess: () => void;
  onOpenChat: () => void;
}

export function LiveMapControls({
  liveWalk,
  drawerTop,
  minTop,
  isFollowingGroup,
  onFollowGroup,
  onFollowViewer,
  onRequestAccess,
  onOpenChat,
}: LiveMapControlsProps): ReactElement {
  const { walk, guidance, viewerPosition } = liveWalk;
  const isAccessMissing = !canReadPosition(useLocationAccess()) && viewerPosition === null;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(minTop, drawerTop.get() - CONTROLS_HEIGHT - MAP_CREDIT_HEIGHT) }],
  }));
  const openDirections = (): void => void getDevice().system.openDirections(guidance.destination).catch(showErrorToast);

  return (
    <Animated.View style={[styles.controls, positionStyle]}>
      <View style={styles.column}>
        {!isFollowingGroup && <MapPill icon="people" label="Show the group" onPress={onFollowGroup} />}
        {isFollowingGroup && isAccessMissing && (
          <MapPill icon="navigate" label="Show my distance" onPress={onRequestAccess} />
        )}
        {isFarFromDestination(liveWalk) && <MapPill icon="walk" label="Directions" onPress={openDirections} />}
      </View>
      <View style={styles.column}>
        <IconButton icon="locate" label="Centre on me" variant="map" onPress={onFollowViewer} />
        <IconButton
          icon="chatbubbles"
          label="Chat"
          variant="map"
          unreadCount={walk.unreadMessageCount}
          onPress={onOpenChat}
        />
      </View>
    </Animated.View>
  );
}

/** False for a viewer who follows the route, who needs no other directions. */
function isFarFromDestination({ viewerPosition, guidance }: LiveWalk): boolean {
  if (!viewerPosition) return true;
  const isFollowingRoute = guidance.progressM !== null && viewerPosition.progressM !== null;
  return !isFollowingRoute && getDistanceM(viewerPosition, guidance.destination) >= MIN_DIRECTIONS_DISTANCE_M;
}

function MapPill({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.pill}>
      <Icon name={icon} size={18} color="primaryTint" />
      <AppText variant="label" weight="bold" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    height: CONTROLS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  column: { alignItems: 'flex-start', gap: spacing.md, pointerEvents: 'box-none' },
  pill: { ...MAP_CONTROL_STYLE, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
