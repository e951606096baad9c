import type { UserSummary } from '@sidelight/contracts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Avatar } from '../../components/Avatar.tsx';
import { colors, spacing } from '../../config/theme.ts';

interface PersonRowProps {
  user: UserSummary;
  caption?: ReactNode;
  trailing: ReactNode;
}

/** The layout of a row in a list of people. The caller wraps it in its control. */
export function PersonRow({ user, caption, trailing }: PersonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Avatar user={user} />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="strong" weight="bold" numberOfLines={1}>
            {user.displayName}
          </AppText>
          {caption}
        </View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 70,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1 },
});
