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
import { canReadPosition } from '../../device/location/locationAdapter.ts';
import { useLocationAccess } from '../../hooks/useLocationAccess.ts';

const CONTROLS_HEIGHT = 2 * sizes.touchTarget + spacing.md;

interface LiveMapControlsProps {
  /** The controls follow the drawer's top edge. */
  drawerTop: SharedValue<number>;
  unreadMessageCount: number;
  isFollowingGroup: boolean;
  onFollowGroup: () => void;
  onLocate: () => void;
  onOpenChat: () => void;
}

export function LiveMapControls({
  drawerTop,
  unreadMessageCount,
  isFollowingGroup,
  onFollowGroup,
  onLocate,
  onOpenChat,
}: LiveMapControlsProps): ReactElement {
  const hasAccess = canReadPosition(useLocationAccess());
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: drawerTop.get() - CONTROLS_HEIGHT - MAP_CREDIT_HEIGHT }],
  }));

  return (
    <Animated.View style={[styles.controls, positionStyle]}>
      {!isFollowingGroup && <MapPill icon="people" label="Show the group" onPress={onFollowGroup} />}
      {isFollowingGroup && !hasAccess && <MapPill icon="navigate" label="Show my distance" onPress={onLocate} />}
      <View style={styles.buttons}>
        <IconButton icon="locate" label="Centre on me" variant="map" onPress={onLocate} />
        <IconButton
          icon="chatbubbles"
          label="Chat"
          variant="map"
          unreadCount={unreadMessageCount}
          onPress={onOpenChat}
        />
      </View>
    </Animated.View>
  );
}

function MapPill({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.pill}>
      <Icon name={icon} size={17} color="primaryTint" />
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
    pointerEvents: 'box-none',
  },
  buttons: { gap: spacing.md, marginLeft: 'auto' },
  pill: { ...MAP_CONTROL_STYLE, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
