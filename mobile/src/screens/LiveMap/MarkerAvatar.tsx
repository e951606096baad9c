import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getMediaUrl } from '../../api/client.ts';
import { Avatar, type AvatarUser } from '../../components/Avatar.tsx';
import { Icon } from '../../components/Icon.tsx';
import { colors, radii, type ColorName } from '../../config/theme.ts';

const RING_WIDTH = 2;

interface MarkerAvatarProps {
  user: AvatarUser;
  size: number;
  ringColor?: ColorName;
  isHost?: boolean;
  /** Shows the initials on grey, without the photo. */
  isStale?: boolean;
  onImageLoad?: () => void;
}

export function MarkerAvatar({
  user,
  size,
  ringColor = 'text',
  isHost,
  isStale,
  onImageLoad,
}: MarkerAvatarProps): ReactElement {
  return (
    <View style={[styles.ring, { backgroundColor: colors[ringColor] }]}>
      <View>
        <Avatar user={{ ...user, avatarUrl: null }} size={size - 2 * RING_WIDTH} isMuted={isStale} />
        {user.avatarUrl !== null && !isStale && (
          // A native marker is a snapshot, which Android takes reliably only of a core `Image` without a fade.
          <Image
            aria-hidden
            source={{ uri: getMediaUrl(user.avatarUrl) }}
            fadeDuration={0}
            onLoad={onImageLoad}
            style={styles.photo}
          />
        )}
      </View>
      {isHost && (
        <View style={styles.hostBadge}>
          <Icon name="star" size={10} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: RING_WIDTH, borderRadius: radii.round },
  photo: { ...StyleSheet.absoluteFill, borderRadius: radii.round },
  hostBadge: {
    position: 'absolute',
    top: -5,
    right: -5,
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
