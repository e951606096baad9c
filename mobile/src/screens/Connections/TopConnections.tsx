import { formatCount, getFirstName, type TopConnection } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { AppText } from '../../components/AppText.tsx';
import { Avatar } from '../../components/Avatar.tsx';
import { colors, radii, spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { PhotoPrint } from './PhotoPrint.tsx';

interface PrintLayout {
  /** Index in the list of top connections. */
  rank: number;
  tiltDeg: number;
  isLarge: boolean;
}

/** The prints from left to right, by the number of connections. */
const LAYOUTS: Record<number, PrintLayout[]> = {
  1: [{ rank: 0, tiltDeg: -2, isLarge: true }],
  2: [
    { rank: 0, tiltDeg: -2, isLarge: true },
    { rank: 1, tiltDeg: 2, isLarge: true },
  ],
  3: [
    { rank: 1, tiltDeg: -4, isLarge: false },
    { rank: 0, tiltDeg: 0, isLarge: true },
    { rank: 2, tiltDeg: 4, isLarge: false },
  ],
};

export function TopConnections({ connections }: { connections: TopConnection[] }): ReactElement | null {
  if (connections.length === 0) return null;
  return (
    <View style={styles.prints}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id="topConnectionsGlow">
              <Stop offset={0.4} stopColor={colors.primary} stopOpacity={0.22} />
              <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#topConnectionsGlow)" />
        </Svg>
      </View>
      {LAYOUTS[connections.length].map((layout) => (
        <ConnectionPrint key={connections[layout.rank].user.id} connection={connections[layout.rank]} layout={layout} />
      ))}
    </View>
  );
}

function ConnectionPrint({ connection, layout }: { connection: TopConnection; layout: PrintLayout }): ReactElement {
  const navigation = useAppNavigation();
  const { user, walk, sharedWalkCount } = connection;
  const walkCountText = formatCount(sharedWalkCount, 'walk');
  return (
    <PhotoPrint
      walk={walk}
      tiltDeg={layout.tiltDeg}
      hasTape={layout.isLarge}
      accessibilityLabel={`${user.displayName}, ${walkCountText} together`}
      onPress={() => navigation.navigate('ConnectionDetail', { userId: user.id })}
      style={layout.isLarge ? styles.largePrint : styles.smallPrint}
    >
      <View style={styles.avatar}>
        <Avatar user={user} size={layout.isLarge ? 46 : 40} />
      </View>
      <AppText
        variant={layout.isLarge ? 'heading' : 'label'}
        weight="extrabold"
        color="paperText"
        isCentered
        numberOfLines={1}
      >
        {getFirstName(user.displayName)}
      </AppText>
      <AppText variant="badge" weight="semibold" color="paperSecondaryText" isCentered numberOfLines={1}>
        {walkCountText}
      </AppText>
    </PhotoPrint>
  );
}

const styles = StyleSheet.create({
  prints: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
  },
  largePrint: { flexBasis: 148, flexShrink: 1 },
  smallPrint: { flexBasis: 124, flexShrink: 1, marginBottom: 6 },
  avatar: {
    alignSelf: 'center',
    marginTop: -26,
    marginBottom: 2,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.paper,
  },
});
