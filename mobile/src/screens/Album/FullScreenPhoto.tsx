import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { colors, radii, sizes, spacing } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';
import { useHardwareBack } from '../../hooks/useHardwareBack.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { PhotoPager, type PhotoSequence } from './PhotoPager.tsx';
import { SwipeDownDismissal } from './SwipeDownDismissal.tsx';

interface FullScreenPhotoProps {
  sequence: PhotoSequence;
  /** Such as "2 of 48". */
  positionLabel: string | undefined;
  onClose: () => void;
}

/** The photo on black. A tap hides and shows the controls. */
export function FullScreenPhoto({ sequence, positionLabel, onClose }: FullScreenPhotoProps): ReactElement {
  const { photo, previousPhoto, nextPhoto, onSelect } = sequence;
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomPadding();
  const [hasControls, setHasControls] = useState(true);
  const navigation = useAppNavigation();
  useHardwareBack(onClose);

  function openProfile(): void {
    onClose();
    navigation.navigate('UserProfile', { userId: photo.author.id });
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" hidden={!hasControls} />
      <SwipeDownDismissal onDismiss={onClose}>
        <PhotoPager sequence={sequence} viewport={{ width, height }} onPress={() => setHasControls(!hasControls)} />
      </SwipeDownDismissal>
      {hasControls && (
        <>
          <IconButton
            icon="close"
            label="Exit full screen"
            variant="overlay"
            onPress={onClose}
            style={[styles.closeButton, { top: top + spacing.sm }]}
          />
          <View pointerEvents="box-none" style={[styles.bottomRow, { bottom }]}>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              variant="overlay"
              isDisabled={!previousPhoto}
              onPress={() => previousPhoto && onSelect(previousPhoto.id)}
            />
            <Touchable accessibilityHint="Opens their profile" onPress={openProfile} style={styles.caption}>
              <AppText variant="label" numberOfLines={1} isCentered>
                {photo.author.displayName}
              </AppText>
              {positionLabel !== undefined && (
                <AppText variant="caption" color="secondaryText" isCentered>
                  {positionLabel}
                </AppText>
              )}
            </Touchable>
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              variant="overlay"
              isDisabled={!nextPhoto}
              onPress={() => nextPhoto && onSelect(nextPhoto.id)}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  closeButton: { position: 'absolute', left: spacing.gutter },
  bottomRow: {
    position: 'absolute',
    right: spacing.gutter,
    left: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  caption: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
});
