import type { UserSummary } from '@sidelight/contracts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { AvatarButton } from '../../components/people/AvatarButton.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { colors, spacing } from '../../config/theme.ts';

interface PersonRowProps extends Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> {
  user: UserSummary;
  caption?: ReactNode;
  trailing: ReactNode;
  onPress: () => void;
}

/** The avatar opens the person's profile. The rest of the row is the control that `onPress` and the ARIA props describe. */
export function PersonRow({ user, caption, trailing, ...controlProps }: PersonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AvatarButton user={user} />
      <Touchable {...controlProps} pressedScale={0.98} style={styles.content}>
        <View style={styles.text}>
          <AppText variant="strong" weight="bold" numberOfLines={1}>
            {user.displayName}
          </AppText>
          {caption}
        </View>
        {trailing}
      </Touchable>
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
