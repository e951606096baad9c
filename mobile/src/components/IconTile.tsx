import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, type ColorName } from '../config/theme.ts';
import { Icon, type IconName } from './Icon.tsx';

interface IconTileProps {
  icon: IconName;
  /** Tints the tile; without it the tile is neutral. */
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color, size = 40 }: IconTileProps): ReactElement {
  const backgroundColor = color ? applyOpacity(colors[color], 0.15) : colors.surfaceRaised;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.32, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={color ?? 'bodyText'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
