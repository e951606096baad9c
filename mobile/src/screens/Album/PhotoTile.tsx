import { formatCount, type Photo } from '@sidelight/contracts';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { colors, radii, spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { TILE_RADIUS } from './gridLayout.ts';
import { PhotoImage } from './PhotoImage.tsx';

interface PhotoTileProps {
  photo: Photo;
  size: number;
  photographerId: string | undefined;
}

export const PhotoTile = memo(function PhotoTile({ photo, size, photographerId }: PhotoTileProps): ReactElement {
  const navigation = useAppNavigation();
  const { id, walkId, author, commentCount, isHidden } = photo;
  const name = `${isHidden ? 'Hidden photo' : 'Photo'} by ${author.displayName}`;

  return (
    <Touchable
      aria-label={commentCount > 0 ? `${name}, ${formatCount(commentCount, 'comment')}` : name}
      onPress={() => navigation.navigate('PhotoView', { walkId, photoId: id, photographerId })}
      style={{ width: size, height: size }}
    >
      <PhotoImage photo={photo} size="thumbnail" style={styles.image} />
      {commentCount > 0 && (
        <View style={styles.badge}>
          <Icon name="chatbubble" size={12} />
          <AppText variant="badge">{commentCount}</AppText>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  image: { flex: 1, borderRadius: TILE_RADIUS },
  badge: {
    position: 'absolute',
    bottom: 6,
    left: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
});
