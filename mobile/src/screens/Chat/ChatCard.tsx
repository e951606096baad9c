import type { Message, WalkSummary } from '@sidelight/contracts';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessageHistory } from '../../api/messages.ts';
import { AppText } from '../../components/AppText.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Card } from '../../components/Card.tsx';
import { Icon } from '../../components/Icon.tsx';
import { gradients, radii, sizes, spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { formatShortName } from '../../utils/peopleFormat.ts';

function formatPreview({ user, body }: Message, viewerId: string): string {
  return `${formatShortName(user, viewerId)}: ${body}`.replace(/\s+/g, ' ');
}

/** Fills its share of a row on Walk Detail. For members only. */
export function ChatCard({ walk }: { walk: WalkSummary }): ReactElement {
  const navigation = useAppNavigation();
  const viewer = useCurrentUser();
  const history = useMessageHistory(walk.id).data;
  const newestMessage = history?.messages.find(({ status }) => status === 'visible');
  const fallbackPreview = walk.status === 'cancelled' ? 'Read-only' : 'Talk to the group';
  const unreadCount = walk.unreadMessageCount;

  return (
    <Card
      accessibilityLabel={unreadCount > 0 ? `Chat, ${unreadCount} unread` : 'Chat'}
      onPress={() => navigation.navigate('Chat', { walkId: walk.id })}
      style={styles.card}
    >
      <View style={styles.topRow}>
        <LinearGradient colors={gradients.ownMessage} start={[0, 0]} end={[1, 1]} style={styles.tile}>
          <Icon name="chatbubbles" size={22} />
        </LinearGradient>
        {unreadCount > 0 && <Badge label={unreadCount > 99 ? '99+' : `${unreadCount} new`} color="primaryTint" />}
      </View>
      <View>
        <AppText variant="strong" weight="bold">
          Chat
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={newestMessage ? 1 : 2}>
          {newestMessage ? formatPreview(newestMessage, viewer.id) : fallbackPreview}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between', gap: 10 },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.smallButton,
  },
});
