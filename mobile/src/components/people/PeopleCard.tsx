import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { applyOpacity, colors, spacing } from '../../config/theme.ts';
import { AppText } from '../AppText.tsx';
import type { AvatarUser } from '../Avatar.tsx';
import { AvatarGroup } from '../AvatarGroup.tsx';
import { Card } from '../Card.tsx';
import { Icon } from '../Icon.tsx';

const GRADIENT_COLORS = [applyOpacity(colors.primary, 0.16), applyOpacity(colors.primary, 0)] as const;

/** Below this window width, a third avatar would leave too little space for the title. */
const MIN_WIDTH_FOR_THREE_AVATARS = 360;

interface PeopleCardProps {
  title: string;
  subtitle: string;
  accessibilityLabel: string;
  users: AvatarUser[];
  totalCount: number;
  onPress: () => void;
}

export function PeopleCard({
  title,
  subtitle,
  accessibilityLabel,
  users,
  totalCount,
  onPress,
}: PeopleCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const avatarCount = totalCount <= 2 || width / fontScale >= MIN_WIDTH_FOR_THREE_AVATARS ? 3 : 1;
  return (
    <Card accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.card}>
      <LinearGradient colors={GRADIENT_COLORS} start={[0, 0]} end={[0.8, 0]} style={StyleSheet.absoluteFill} />
      <View style={styles.text}>
        <AppText variant="strong" weight="bold">
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      <AvatarGroup users={users} totalCount={totalCount} maxVisibleCount={avatarCount} size={30} />
      <Icon name="chevron-forward" size={18} color="primaryTint" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, borderColor: colors.overlayBorder },
  text: { flex: 1 },
});
