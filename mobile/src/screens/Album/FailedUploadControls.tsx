import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { applyOpacity, colors, radii, sizes, spacing } from '../../config/theme.ts';
import { TILE_RADIUS } from './gridLayout.ts';

interface FailedUploadControlsProps {
  onRetry: () => void;
  onOpenMenu: () => void;
}

/** Fills a tile. The whole area around Retry opens the menu. */
export function FailedUploadControls({ onRetry, onOpenMenu }: FailedUploadControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      <Touchable
        aria-label="Didn’t upload. Show options"
        onPress={onOpenMenu}
        style={[StyleSheet.absoluteFill, styles.menuButton]}
      >
        <View style={styles.menuIcon}>
          <Icon name="ellipsis-horizontal" size={16} color="bodyText" />
        </View>
        <AppText variant="badge" weight="semibold" color="danger" allowFontScaling={false}>
          Didn’t upload
        </AppText>
      </Touchable>
      <Touchable aria-label="Retry" onPress={onRetry} style={styles.retryButton}>
        <Icon name="refresh" size={16} />
        <AppText variant="label" weight="bold" maxFontSizeMultiplier={1.2}>
          Retry
        </AppText>
      </Touchable>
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
