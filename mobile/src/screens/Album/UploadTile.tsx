import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { applyOpacity, colors, spacing } from '../../config/theme.ts';
import { retryUpload, useUploadProgressStore, type PhotoUpload } from '../../stores/uploadStore.ts';
import { FailedUploadControls } from './FailedUploadControls.tsx';
import { TILE_RADIUS } from './gridLayout.ts';

const RING_SIZE = 48;
const RING = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 22, strokeWidth: 4, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;

interface UploadTileProps {
  upload: PhotoUpload;
  size: number;
  onOpenMenu: () => void;
}

export function UploadTile({ upload, size, onOpenMenu }: UploadTileProps): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Image
        source={upload.photo.uri}
        cachePolicy="memory"
        accessibilityLabel=""
        style={[StyleSheet.absoluteFill, styles.image]}
      />
      {upload.errorMessage === null ? (
        <UploadProgress clientId={upload.clientId} />
      ) : (
        <FailedUploadControls onRetry={() => retryUpload(upload)} onOpenMenu={onOpenMenu} />
      )}
    </View>
  );
}

function UploadProgress({ clientId }: { clientId: string }): ReactElement {
  const percent = useUploadProgressStore((state) =>
    state.clientId === clientId ? Math.round(state.progress * 100) : null,
  );
  const activeLabel = percent === 100 ? 'Developing' : 'Uploading';

  return (
    <View
      accessible
      role="progressbar"
      aria-label={percent === null ? 'Photo waiting to upload' : 'Uploading photo'}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent ?? 0}
      style={styles.progress}
    >
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arc}>
          <Circle {...RING} stroke={applyOpacity(colors.text, 0.25)} />
          <Circle
            {...RING}
            stroke={colors.primaryTint}
            strokeDasharray={RING_LENGTH}
            strokeDashoffset={RING_LENGTH * (1 - (percent ?? 0) / 100)}
          />
        </Svg>
        {percent === null ? (
          <Icon name="arrow-up" size={18} />
        ) : (
          <AppText variant="badge" allowFontScaling={false}>{`${percent}%`}</AppText>
        )}
      </View>
      <AppText variant="badge" weight="semibold" maxFontSizeMultiplier={1.2}>
        {percent === null ? 'Waiting' : activeLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: TILE_RADIUS, backgroundColor: colors.surface, overflow: 'hidden' },
  image: { opacity: 0.3 },
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
