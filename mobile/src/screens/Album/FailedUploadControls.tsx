import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { applyOpacity, colors, radii, sizes, spacing } from '../../config/theme.ts';
import {
  hasUploadFailed,
  removeUpload,
  retryUpload,
  useUploadStore,
  type PhotoUpload,
} from '../../stores/uploadStore.ts';
import { TILE_RADIUS } from './gridLayout.ts';

interface FailedUploadControlsProps {
  upload: PhotoUpload;
  errorMessage: string;
}

function createMenuItems(upload: PhotoUpload, uploads: PhotoUpload[]): MenuItem[] {
  const failedUploads = uploads.filter((item) => item.walkId === upload.walkId && hasUploadFailed(item));
  const items: MenuItem[] = [{ icon: 'refresh', label: 'Retry this photo', onPress: () => retryUpload(upload) }];
  if (failedUploads.length > 1) {
    items.push({
      icon: 'images-outline',
      label: `Retry all ${failedUploads.length}`,
      onPress: () => failedUploads.forEach(retryUpload),
    });
  }
  items.push({
    icon: 'close',
    label: 'Discard upload',
    description: 'The photo stays in your library',
    isDestructive: true,
    onPress: () => removeUpload(upload),
  });
  return items;
}

/** Fills a tile. The area around Retry opens a menu with the cause of the failure. */
export function FailedUploadControls({ upload, errorMessage }: FailedUploadControlsProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const uploads = useUploadStore((state) => state.uploads);

  return (
    <View style={styles.controls}>
      <Touchable
        aria-label="Didn’t upload. Show options"
        onPress={() => setIsMenuOpen(true)}
        style={[StyleSheet.absoluteFill, styles.menuButton]}
      >
        <View style={styles.menuIcon}>
          <Icon name="ellipsis-horizontal" size={16} color="bodyText" />
        </View>
        <AppText variant="badge" weight="semibold" color="danger" allowFontScaling={false}>
          Didn’t upload
        </AppText>
      </Touchable>
      <Touchable aria-label="Retry" onPress={() => retryUpload(upload)} style={styles.retryButton}>
        <Icon name="refresh" size={16} />
        <AppText variant="label" weight="bold" maxFontSizeMultiplier={1.2}>
          Retry
        </AppText>
      </Touchable>
      {isMenuOpen && (
        <MenuSheet title={errorMessage} items={createMenuItems(upload, uploads)} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TILE_RADIUS,
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: applyOpacity(colors.background, 0.5),
  },
  menuButton: { alignItems: 'center', justifyContent: 'center', paddingTop: 58 },
  menuIcon: { position: 'absolute', top: 2, right: 6 },
  retryButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: sizes.touchTarget,
    marginBottom: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
});
