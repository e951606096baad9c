import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText.tsx';
import { Avatar } from '../../components/Avatar.tsx';
import { applyOpacity, avatarColors, colors, mapColors, radii, spacing } from '../../config/theme.ts';

const STREETS_PATH =
  'M-10 40L360-38M-10 94L360 16M-10 150L360 72M-10 204L360 126M20-10L54 150M96-10L130 150M172-10L206 150M252-10L286 150M324-10L358 150';
const ROUTE_PATH = 'M-10 94L254 38Q262 36 264 44L272 82Q274 90 282 88L360 72';

/** Shows how the name will look on a walk's live map. */
export function NamePreview({ userId, displayName }: { userId: string; displayName: string }): ReactElement {
  return (
    <View aria-hidden style={styles.preview}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 350 140"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d={STREETS_PATH} stroke={mapColors.land} strokeWidth={9} />
        <Path d={ROUTE_PATH} fill="none" stroke={mapColors.route} strokeWidth={4} />
        <Circle cx={56} cy={80} r={10} fill={avatarColors[1]} stroke={colors.text} strokeWidth={2} />
        <Circle cx={310} cy={82} r={10} fill={avatarColors[5]} stroke={colors.text} strokeWidth={2} />
      </Svg>
      <View style={styles.halo}>
        <View style={styles.ring}>
          <Avatar user={{ id: userId, displayName, avatarUrl: null }} size={48} />
        </View>
      </View>
      <View style={styles.nameTag}>
        <AppText variant="caption" weight="bold" color="onPrimary" numberOfLines={1} allowFontScaling={false}>
          {displayName.trim() || 'You'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Shrinks when the keyboard opens, so that the button stays above it.
  preview: {
    flexGrow: 1,
    minHeight: 100,
    maxHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: mapColors.building,
    overflow: 'hidden',
  },
  halo: { padding: 6, borderRadius: radii.round, backgroundColor: applyOpacity(colors.primary, 0.22) },
  ring: { padding: 3, borderRadius: radii.round, backgroundColor: colors.text },
  nameTag: {
    maxWidth: '80%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
