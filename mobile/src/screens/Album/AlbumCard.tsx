import { formatCount, getWalkPhase, type WalkPhase, type WalkSummary } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAlbumSummary } from '../../api/album.ts';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { sizes } from '../../config/theme.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { hasUploadFailed, useUploadStore, type PhotoUpload } from '../../stores/uploadStore.ts';
import { PhotoImage } from './PhotoImage.tsx';

function formatAlbumStatus(phase: WalkPhase, photoCount: number, uploads: PhotoUpload[]): string {
  const pendingCount = uploads.filter((upload) => !hasUploadFailed(upload)).length;
  if (pendingCount > 0) return `Uploading ${pendingCount}…`;
  if (uploads.length > 0) return `${uploads.length} didn’t upload`;
  if (photoCount > 0) return formatCount(photoCount, 'photo') + (phase === 'live' ? ' so far' : '');
  if (phase === 'upcoming') return 'Opens at the start';
  return phase === 'cancelled' ? 'No photos' : 'Add the first photo';
}

/** Fills its share of a row on Walk Detail. For members only. */
export function AlbumCard({ walk }: { walk: WalkSummary }): ReactElement {
  const navigation = useAppNavigation();
  const phase = getWalkPhase(walk, useCurrentTime());
  const { photoCount = walk.photoCount, previewPhotos = [] } = useAlbumSummary(walk.id).data ?? {};
  const uploads = useUploadStore((state) => state.uploads).filter(({ walkId }) => walkId === walk.id);
  const status = formatAlbumStatus(phase, photoCount, uploads);

  return (
    <Card
      accessibilityLabel={`Album, ${status}`}
      onPress={() => navigation.navigate('Album', { walkId: walk.id })}
      style={styles.card}
    >
      <View style={styles.previews}>
        {previewPhotos.length === 0 && <IconTile icon="images" color="primaryTint" size={sizes.touchTarget} />}
        {previewPhotos.map((photo) => (
          <PhotoImage key={photo.id} photo={photo} size="thumbnail" style={styles.preview} />
        ))}
      </View>
      <View>
        <AppText variant="strong" weight="bold">
          Album
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {status}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between', gap: 10 },
  previews: { flexDirection: 'row', gap: 3 },
  preview: { flexShrink: 1, width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: 11 },
});
