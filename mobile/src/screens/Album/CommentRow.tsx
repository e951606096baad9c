import type { PhotoComment } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { AvatarButton } from '../../components/people/AvatarButton.tsx';
import { LinkedText } from '../../components/people/LinkedText.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { sizes, spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { formatCommentAge } from './albumFormat.ts';

interface CommentRowProps {
  comment: PhotoComment;
  now: Date;
  onOpenMenu: () => void;
}

export function CommentRow({ comment: { author, body, createdAt }, now, onOpenMenu }: CommentRowProps): ReactElement {
  const navigation = useAppNavigation();
  const openProfile = (): void => navigation.navigate('UserProfile', { userId: author.id });

  return (
    <View style={styles.row}>
      <AvatarButton user={author} size={32} style={styles.avatar} />
      <View style={styles.text}>
        <View accessible style={styles.heading}>
          <AppText variant="caption" weight="semibold" numberOfLines={1} onPress={openProfile} style={styles.name}>
            {author.displayName}
          </AppText>
          <AppText variant="badge" weight="medium" color="secondaryText">
            {formatCommentAge(createdAt, now)}
          </AppText>
        </View>
        <AppText color={body === null ? 'secondaryText' : 'bodyText'}>
          <LinkedText text={body ?? 'Hidden because you blocked this person.'} />
        </AppText>
      </View>
      <Touchable
        aria-label={`Options for the comment by ${author.displayName}`}
        onPress={onOpenMenu}
        style={styles.menuButton}
      >
        <Icon name="ellipsis-horizontal" size={16} color="secondaryText" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: 5,
  },
  avatar: { margin: 6 },
  menuButton: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, paddingLeft: 6, paddingTop: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flexShrink: 1 },
});
