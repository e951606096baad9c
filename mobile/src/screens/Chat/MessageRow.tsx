import type { Message, UserSummary } from '@sidelight/contracts';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { AvatarButton } from '../../components/people/AvatarButton.tsx';
import { applyOpacity, colors, radii, spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { AVATAR_SIZE } from './bubbleStyles.ts';
import { MessageBubble } from './MessageBubble.tsx';

interface MessageRowProps {
  message: Message;
  isOwn: boolean;
  isFromHost: boolean;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  onSelect: (message: Message) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  isFromHost,
  isFirstInGroup,
  isLastInGroup,
  onSelect,
}: MessageRowProps): ReactElement {
  return (
    <View style={[styles.row, isFirstInGroup && styles.groupStart, !isOwn && styles.incomingRow]}>
      {!isOwn && isFirstInGroup && <AuthorName user={message.user} isHost={isFromHost} />}
      <MessageBubble
        message={message}
        isOwn={isOwn}
        isFirstInGroup={isFirstInGroup}
        hasTime={isLastInGroup}
        onSelect={onSelect}
      />
      {!isOwn && isLastInGroup && <AvatarButton user={message.user} size={AVATAR_SIZE} style={styles.avatar} />}
    </View>
  );
});

function AuthorName({ user, isHost }: { user: UserSummary; isHost: boolean }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.author}>
      <AppText
        variant="badge"
        weight="semibold"
        color="secondaryText"
        numberOfLines={1}
        onPress={user.isDeleted ? undefined : () => navigation.navigate('UserProfile', { userId: user.id })}
        style={styles.name}
      >
        {user.displayName}
      </AppText>
      {isHost && (
        <View style={styles.hostTag}>
          <AppText variant="badge" color="primaryTint" style={styles.hostLabel}>
            Host
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 3 },
  groupStart: { paddingTop: 10 },
  incomingRow: { paddingLeft: AVATAR_SIZE + spacing.sm },
  avatar: { position: 'absolute', left: 0, bottom: 0 },
  author: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 18, marginBottom: 3, marginLeft: 14 },
  name: { flexShrink: 1 },
  hostTag: {
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.primary, 0.15),
  },
  hostLabel: { fontSize: 11 },
});
