import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { OwnMilestone } from '@sidelight/contracts';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { colors, spacing } from '../../config/theme.ts';
import { useBottomPadding } from '../../hooks/useBottomPadding.ts';
import { useModalRegistration } from '../../hooks/useModalRegistration.ts';
import { playSuccessHaptic } from '../../utils/haptics.ts';
import { Glow } from './artwork/Glow.tsx';
import { CelebrationCard } from './CelebrationCard.tsx';
import { Confetti } from './Confetti.tsx';
import { CELEBRATION_TEXTS } from './milestoneText.ts';
import { ShareButton } from './ShareButton.tsx';
import { StorySheet } from './StorySheet.tsx';

const MIN_WINDOW_HEIGHT_FOR_STACKED_BUTTONS = 700;

export function Celebration({ milestone, onClose }: { milestone: OwnMilestone; onClose: () => void }): ReactElement {
  const [isStoryOpen, setIsStoryOpen] = useState(false);
  const isMotionReduced = useReducedMotion();
  const hasStackedButtons = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_STACKED_BUTTONS;
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const paddingBottom = useBottomPadding();
  const { headline, summary } = CELEBRATION_TEXTS[milestone.key];
  const message = `${summary} ${milestone.shortName} is on your shelf.`;
  useModalRegistration(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(`${headline} ${message}`);
  }, [headline, message]);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label="New canister"
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(200)}
      style={styles.overlay}
    >
      {/* The overlay covers the app's sheets, so the story needs a provider inside it. */}
      <BottomSheetModalProvider>
        <Glow color={colors.primary} opacity={0.4} style={styles.glow} />
        <View style={[styles.content, { paddingTop, paddingBottom }]}>
          <IconButton icon="close" label="Close celebration" onPress={onClose} style={styles.closeButton} />
          <View style={styles.group}>
            <AppText role="heading" variant="display" isCentered maxFontSizeMultiplier={1.1}>
              {headline}
            </AppText>
            <AppText color="bodyText" isCentered>
              {message}
            </AppText>
          </View>
          <CelebrationCard milestone={milestone} />
          <View style={[styles.group, !hasStackedButtons && styles.buttonRow]}>
            <View style={!hasStackedButtons && styles.rowButton}>
              <ShareButton milestone={milestone} />
            </View>
            <Button label="Read its story" variant="secondary" onPress={() => setIsStoryOpen(true)} />
          </View>
        </View>
        {!isMotionReduced && <Confetti />}
        {isStoryOpen && <StorySheet milestone={milestone} onClose={() => setIsStoryOpen(false)} />}
      </BottomSheetModalProvider>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, zIndex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  glow: { top: '-6%', bottom: '2%', left: '-50%', right: '-50%' },
  content: { flex: 1, paddingHorizontal: spacing.gutter },
  closeButton: { alignSelf: 'flex-end', marginBottom: spacing.md },
  group: { gap: 10 },
  buttonRow: { flexDirection: 'row', alignItems: 'flex-end' },
  rowButton: { flex: 1 },
});
