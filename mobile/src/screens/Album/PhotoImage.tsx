import type { Photo } from '@sidelight/contracts';
import { Image, type ImageSource } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getMediaUrl } from '../../api/client.ts';
import { Icon } from '../../components/Icon.tsx';
import { colors } from '../../config/theme.ts';
import { useSessionStore } from '../../stores/sessionStore.ts';

const FADE_DURATION_MS = 150;

interface PhotoImageProps {
  photo: Pick<Photo, 'url' | 'thumbnailUrl' | 'thumbhash'>;
  /** A thumbnail is cropped to fill the view; the full image fits inside it. */
  size: 'full' | 'thumbnail';
  style?: StyleProp<ViewStyle>;
}

function useAuthorizedSource(url: string | null): ImageSource | null {
  const token = useSessionStore((state) => state.session?.token);
  return useMemo(
    () =>
      url && token ? { uri: getMediaUrl(url), cacheKey: url, headers: { Authorization: `Bearer ${token}` } } : null,
    [url, token],
  );
}

/** An album photo, or an icon for a hidden one. Decorative: the surrounding view carries the label. */
export function PhotoImage({ photo, size, style }: PhotoImageProps): ReactElement {
  const thumbnailSource = useAuthorizedSource(photo.thumbnailUrl);
  const fullSource = useAuthorizedSource(photo.url);
  const contentFit = size === 'full' ? 'contain' : 'cover';

  if (photo.thumbhash === null) {
    return (
      <View style={[styles.frame, styles.filled, style]}>
        <Icon name="eye-off-outline" size={size === 'full' ? 40 : 22} color="secondaryText" />
      </View>
    );
  }

  // The thumbnail is usually cached, so it shows until the full image arrives, and offline.
  return (
    <View pointerEvents="none" style={[styles.frame, size === 'thumbnail' && styles.filled, style]}>
      <Image
        source={thumbnailSource}
        placeholder={{ thumbhash: photo.thumbhash }}
        contentFit={contentFit}
        placeholderContentFit={contentFit}
        recyclingKey={photo.thumbnailUrl}
        cachePolicy="memory-disk"
        transition={FADE_DURATION_MS}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      {size === 'full' && (
        <Image
          source={fullSource}
          contentFit={contentFit}
          recyclingKey={photo.url}
          allowDownscaling={false}
          transition={FADE_DURATION_MS}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  filled: { backgroundColor: colors.surfaceRaised },
});
