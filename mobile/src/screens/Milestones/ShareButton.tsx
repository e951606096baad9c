import type { OwnMilestone } from '@sidelight/contracts';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { spacing } from '../../config/theme.ts';
import { getDevice } from '../../device/device.ts';
import { playErrorHaptic } from '../../utils/haptics.ts';
import { SHARE_CARD_ASPECT_RATIO, ShareCard } from './ShareCard.tsx';

const IMAGE_WIDTH_PX = 1080;

/** Shares an off-screen copy of the card, which is laid out at the image's pixel size. */
export function ShareButton({ milestone }: { milestone: OwnMilestone }): ReactElement {
  const cardRef = useRef<View>(null);
  const cardWidth = IMAGE_WIDTH_PX / PixelRatio.get();

  const sharing = useMutation({
    async mutationFn() {
      // react-native-view-shot reads the size as points on iOS and as pixels on Android.
      const width = Platform.OS === 'ios' ? cardWidth : IMAGE_WIDTH_PX;
      const uri = await captureRef(cardRef, { format: 'png', width, height: width / SHARE_CARD_ASPECT_RATIO });
      await getDevice().system.shareImage(uri);
    },
    onError: playErrorHaptic,
    meta: { hasInlineError: true },
  });

  return (
    <View>
      <View aria-hidden style={styles.offscreen}>
        <View ref={cardRef} collapsable={false}>
          <ShareCard milestone={milestone} width={cardWidth} />
        </View>
      </View>
      {sharing.isError && (
        <AppText role="alert" variant="caption" color="danger" isCentered style={styles.error}>
          We couldn’t share your card. Try again.
        </AppText>
      )}
      <Button label="Share" icon="share-outline" isBusy={sharing.isPending} onPress={() => sharing.mutate()} />
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', bottom: 0, left: -2 * IMAGE_WIDTH_PX, pointerEvents: 'none' },
  error: { marginBottom: spacing.sm },
});
