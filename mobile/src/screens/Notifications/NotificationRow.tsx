import type { UserNotification } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { AvatarButton } from '../../components/people/AvatarButton.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { WalkCover } from '../../components/walk/WalkCover.tsx';
import { colors, radii, spacing } from '../../config/theme.ts';
import { openNotification } from '../../services/notification.service.ts';
import { getNotificationText, NOTIFICATION_APPEARANCES } from '../../utils/notificationFormat.ts';
import { formatCreationTime } from './notificationAge.ts';

export const PICTURE_SIZE = 48;
export const PICTURE_GAP = 14;
const ROW_PADDING = 14;

export function NotificationRow({ notification, now }: { notification: UserNotification; now: Date }): ReactElement {
  const { isRead } = notification;
  const { title, body } = getNotificationText(notification);
  const time = formatCreationTime(notification.createdAt, now);

  return (
    <View>
      <Touchable
        aria-label={`${isRead ? '' : 'Unread: '}${title}, ${body} ${time}`}
        pressedScale={0.98}
        onPress={() => openNotification(notification)}
        style={styles.row}
      >
        <View style={styles.titleRow}>
          <AppText variant="strong" weight={isRead ? 'semibold' : 'bold'} numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <View style={styles.status}>
            <AppText variant="badge" weight="medium" color="secondaryText">
              {time}
            </AppText>
            {!isRead && <View style={styles.unreadDot} />}
          </View>
        </View>
        <AppText color={isRead ? 'secondaryText' : 'bodyText'} numberOfLines={3} style={styles.body}>
          {body}
        </AppText>
      </Touchable>
      <NotificationPicture notification={notification} />
    </View>
  );
}

/** Lies over the row. An avatar is its own button, and touches on a cover pass through to the row. */
function NotificationPicture({
  notification: { kind, actor, walk },
}: {
  notification: UserNotification;
}): ReactElement {
  const { icon, color, picture } = NOTIFICATION_APPEARANCES[kind];
  const user = picture === 'actor' ? actor : null;
  return (
    <View pointerEvents={user ? 'auto' : 'none'} style={styles.picture}>
      {user ? (
        <AvatarButton user={user} size={PICTURE_SIZE} />
      ) : (
        <WalkCover walk={walk} size="thumbnail" style={styles.cover} />
      )}
      <View pointerEvents="none" style={[styles.kindBadge, { backgroundColor: colors[color] }]}>
        <Icon name={icon} size={13} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: PICTURE_SIZE + 2 * ROW_PADDING,
    paddingLeft: PICTURE_SIZE + PICTURE_GAP,
    paddingVertical: ROW_PADDING,
  },
  picture: { position: 'absolute', top: ROW_PADDING, left: 0 },
  cover: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radii.smallButton },
  kindBadge: {
    position: 'absolute',
    right: -7,
    bottom: -7,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.background,
  },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 22 },
  unreadDot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.primaryTint },
  body: { fontSize: 14, lineHeight: 20 },
});
