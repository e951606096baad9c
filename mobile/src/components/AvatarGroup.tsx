import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme.ts';
import { AppText } from './AppText.tsx';
import { Avatar, type AvatarUser } from './Avatar.tsx';

const OVERLAP = 8;

interface AvatarGroupProps {
  users: AvatarUser[];
  totalCount?: number;
  maxVisibleCount?: number;
  size?: number;
}

/** Overlapping avatars, followed by the number of people who are not shown. */
export function AvatarGroup({
  users,
  totalCount = users.length,
  maxVisibleCount = 4,
  size = 32,
}: AvatarGroupProps): ReactElement {
  const visibleUsers = users.slice(0, maxVisibleCount);
  const hiddenCount = totalCount - visibleUsers.length;
  return (
    <View aria-hidden style={styles.group}>
      {visibleUsers.map((user) => (
        <View key={user.id} style={styles.ring}>
          <Avatar user={user} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={styles.ring}>
          <View style={[styles.hiddenCount, { minWidth: size, height: size }]}>
            <AppText variant="badge" allowFontScaling={false}>
              +{hiddenCount}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingLeft: OVERLAP - 2 },
  ring: { marginLeft: -OVERLAP, padding: 2, borderRadius: radii.round, backgroundColor: colors.background },
  hiddenCount: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
});
