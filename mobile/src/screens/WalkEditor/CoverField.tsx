import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMediaUrl } from '../../api/client.ts';
import type { CoverChange } from '../../api/hosting.ts';
import { pickImage } from '../../api/imageUpload.ts';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { FieldError } from '../../components/FieldError.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { colors, radii, spacing } from '../../config/theme.ts';

export const COVER_HEIGHT = 196;

interface CoverFieldProps {
  /** The saved cover. */
  coverUrl: string | null;
  coverChange: CoverChange;
  error: string | undefined;
  isLocked: boolean;
  isSaving: boolean;
  onChange: (coverChange: CoverChange) => void;
  onRetry: () => void;
}

export function CoverField({
  coverUrl,
  coverChange,
  error,
  isLocked,
  isSaving,
  onChange,
  onRetry,
}: CoverFieldProps): ReactElement {
  const imageUri = coverChange === undefined && coverUrl !== null ? getMediaUrl(coverUrl) : coverChange?.uri;
  const isUploading = isSaving && Boolean(coverChange);

  async function pickCover(): Promise<void> {
    const photo = await pickImage();
    if (photo) onChange(photo);
  }

  return (
    <View style={styles.field}>
      {imageUri === undefined && (
        <Touchable
          aria-label="Add a cover photo"
          onPress={() => void pickCover()}
          pressedScale={0.98}
          style={styles.emptyCover}
        >
          <IconTile icon="image-outline" color="primaryTint" size={52} />
          <AppText variant="strong" style={styles.emptyTitle}>
            Add a cover photo
          </AppText>
          <AppText variant="caption" color="secondaryText" isCentered>
            Without one, your route becomes the cover.
          </AppText>
        </Touchable>
      )}
      {imageUri !== undefined && (
        <View style={styles.cover}>
          <Image source={imageUri} accessible accessibilityLabel="Cover photo" style={StyleSheet.absoluteFill} />
          {!isLocked && !isUploading && (
            <IconButton icon="trash-outline" label="Remove cover" variant="overlay" onPress={() => onChange(null)} />
          )}
          {!isLocked && (
            <Button
              label={isUploading ? 'Uploading' : 'Change cover'}
              icon="image-outline"
              variant="plain"
              size="small"
              isBusy={isUploading}
              onPress={() => void pickCover()}
              style={styles.changeButton}
            />
          )}
        </View>
      )}
      {error !== undefined && (
        <View style={styles.failure}>
          <View style={styles.failureText}>
            <FieldError message="The cover wasn’t saved." hint={error} />
          </View>
          <Button label="Retry" icon="refresh" variant="tinted" size="small" onPress={onRetry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  emptyCover: {
    minHeight: COVER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  emptyTitle: { marginTop: 10 },
  cover: {
    height: COVER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  changeButton: { paddingHorizontal: spacing.lg, borderRadius: radii.round, backgroundColor: colors.overlay },
  failure: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  failureText: { flex: 1 },
});
