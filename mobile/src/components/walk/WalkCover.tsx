import type { WalkSummary } from '@sidelight/contracts';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getMediaUrl } from '../../api/client.ts';
import { colors } from '../../config/theme.ts';
import { RouteArtwork } from './RouteArtwork.tsx';

interface WalkCoverProps {
  walk: Pick<WalkSummary, 'id' | 'coverUrl' | 'coverThumbnailUrl' | 'coverThumbhash' | 'routeOutline'>;
  size: 'full' | 'thumbnail';
  /** Sets the dimensions and the radius. */
  style?: StyleProp<ViewStyle>;
  /** Keeps the route's outline, which replaces a missing photo, clear of `children`. */
  outlineInsets?: Pick<ViewStyle, 'top' | 'right' | 'bottom' | 'left'>;
  children?: ReactNode;
}

export function WalkCover({ walk, size, style, outlineInsets, children }: WalkCoverProps): ReactElement {
  const photoUrl = size === 'full' ? walk.coverUrl : walk.coverThumbnailUrl;
  return (
    <View style={[styles.cover, style]}>
      {photoUrl === null ? (
        <RouteArtwork walk={walk} strokeWidth={size === 'full' ? 4 : 2} outlineStyle={outlineInsets} />
      ) : (
        <Image
          source={getMediaUrl(photoUrl)}
          placeholder={walk.coverThumbhash === null ? undefined : { thumbhash: walk.coverThumbhash }}
          placeholderContentFit="cover"
          recyclingKey={walk.id}
          transition={200}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.surfaceRaised, overflow: 'hidden' },
});
