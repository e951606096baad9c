import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMediaUrl } from '../api/client.ts';
import { avatarColors, colors, radii } from '../config/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';

export interface AvatarUser {
  id: string;
  displayName: string | null;
  avatarUrl: string | null;
  isDeleted?: boolean;
}

interface AvatarProps {
  user: AvatarUser;
  size?: number;
  /** Greys the avatar out, as for a stale position. */
  isMuted?: boolean;
}

function getInitials(displayName: string): string {
  const firstLetters = displayName
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => Array.from(word)[0].toUpperCase());
  return firstLetters.length > 1 ? firstLetters[0] + firstLetters[firstLetters.length - 1] : firstLetters.join('');
}

function getAvatarColor(userId: string): string {
  return avatarColors[parseInt(userId.slice(-4), 16) % avatarColors.length];
}

/** Decorative: show or label the person's name beside it. The initials stay visible until the picture loads. */
export function Avatar({ user, size = 44, isMuted = user.isDeleted }: AvatarProps): ReactElement {
  const initials = user.isDeleted ? '' : getInitials(user.displayName ?? '');
  const backgroundColor = isMuted ? colors.track : getAvatarColor(user.id);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <AppText
          weight="bold"
          color={isMuted ? 'bodyText' : 'text'}
          allowFontScaling={false}
          style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="person" size={size * 0.45} color={user.isDeleted ? 'secondaryText' : 'text'} />
      )}
      {user.avatarUrl !== null && (
        <Image
          source={getMediaUrl(user.avatarUrl)}
          recyclingKey={user.id}
          accessibilityLabel=""
          style={[StyleSheet.absoluteFill, isMuted && styles.mutedPicture]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round, overflow: 'hidden' },
  mutedPicture: { opacity: 0.35 },
});
