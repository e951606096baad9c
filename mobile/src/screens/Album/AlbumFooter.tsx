import { MAX_PHOTOS_PER_USER, type PublishedWalk } from '@sidelight/contracts';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice.tsx';
import { applyOpacity, colors, radii, spacing } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';
import { AddPhotosButton } from './AddPhotosButton.tsx';

const SCRIM_COLORS = [applyOpacity(colors.background, 0), applyOpacity(colors.background, 0.85)] as const;

interface FooterContentProps {
  walk: PublishedWalk;
  remainingCount: number;
}

interface AlbumFooterProps extends FooterContentProps {
  onHeightChange: (height: number) => void;
}

/** Floats over the bottom of the grid: the Add button, or the reason why no photo can be added. */
export function AlbumFooter({ onHeightChange, ...contentProps }: AlbumFooterProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <View
      pointerEvents="box-none"
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom }]}
    >
      <LinearGradient pointerEvents="none" colors={SCRIM_COLORS} style={StyleSheet.absoluteFill} />
      <FooterContent {...contentProps} />
    </View>
  );
}

function FooterContent({ walk, remainingCount }: FooterContentProps): ReactElement {
  if (walk.status === 'cancelled') {
    return (
      <Notice
        icon="lock-closed"
        color="secondaryText"
        title="This walk was cancelled"
        message="Its album is read-only."
      />
    );
  }
  if (remainingCount <= 0) {
    return (
      <Notice
        icon="film"
        color="primaryTint"
        title={`That’s your ${MAX_PHOTOS_PER_USER} photos`}
        message="Delete one of yours to add another."
      />
    );
  }
  return <AddPhotosButton walkId={walk.id} remainingCount={remainingCount} style={styles.addButton} />;
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
  },
  addButton: { alignSelf: 'center', borderRadius: radii.round },
});
