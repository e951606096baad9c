import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Avatar, type AvatarUser } from '../../components/Avatar.tsx';
import { colors, radii, spacing } from '../../config/theme.ts';
import { formatDate } from '../../utils/timeFormat.ts';

/** A longer name is set in the heading size. */
const MAX_TITLE_NAME_LENGTH = 24;

export function ProfileIdentity({ user }: { user: AvatarUser & { createdAt: string } }): ReactElement {
  const name = user.displayName ?? '';
  return (
    <View style={styles.identity}>
      <View style={styles.avatarRing}>
        <Avatar user={user} size={76} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant={name.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'} weight="extrabold">
          {name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          Walking since {formatDate(user.createdAt, 'MMMM yyyy')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  avatarRing: { padding: 3, borderWidth: 2, borderColor: colors.primary, borderRadius: radii.round },
  text: { flex: 1, gap: spacing.xs },
});
