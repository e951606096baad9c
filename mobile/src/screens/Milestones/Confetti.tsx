import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { colors } from '../../config/theme.ts';

const DURATION_MS = 5200;
const PIECE_COUNT = 70;
const PIECE_COLORS = [colors.highlight, colors.primaryTint, '#FFBE1A', '#FF5CA8', '#818CF8', colors.text];
const OFFSCREEN_MARGIN = 30;

interface Piece {
  color: string;
  /** A fraction of the window's width. */
  left: number;
  /** `delay` and `duration` are fractions of `DURATION_MS`, and their sum is at most 1. */
  delay: number;
  duration: number;
  swayDistance: number;
  turnCount: number;
  isRound: boolean;
}

const PIECES: Piece[] = Array.from({ length: PIECE_COUNT }, (_, index) => ({
  color: PIECE_COLORS[index % PIECE_COLORS.length],
  left: (index + Math.random()) / PIECE_COUNT,
  delay: Math.random() ** 2 * 0.3,
  duration: 0.35 + Math.random() * 0.35,
  swayDistance: 10 + Math.random() * 26,
  turnCount: (index % 2 === 0 ? 1 : -1) * (1 + Math.random() * 2),
  isRound: index % 5 === 0,
}));

/** Falls once across the whole window. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear })), [progress]);

  return (
    <View aria-hidden testID="confetti" style={styles.confetti}>
      {PIECES.map((piece, index) => (
        <ConfettiPiece key={index} piece={piece} progress={progress} />
      ))}
    </View>
  );
}

function ConfettiPiece({ piece, progress }: { piece: Piece; progress: SharedValue<number> }): ReactElement {
  const fallDistance = useWindowDimensions().height + 2 * OFFSCREEN_MARGIN;
  const animatedStyle = useAnimatedStyle(() => {
    const fallProgress = Math.min(1, Math.max(0, (progress.get() - piece.delay) / piece.duration));
    const angle = fallProgress * piece.turnCount * 2 * Math.PI;
    return {
      opacity: Math.min(1, (1 - fallProgress) * 5),
      transform: [
        { translateY: fallProgress * fallDistance },
        { translateX: Math.sin(angle) * piece.swayDistance },
        { rotate: `${angle.toFixed(3)}rad` },
        { scaleY: piece.isRound ? 1 : 0.65 + 0.35 * Math.cos(angle * 3) },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        styles.piece,
        piece.isRound && styles.roundPiece,
        { left: `${piece.left * 100}%`, backgroundColor: piece.color },
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  confetti: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -OFFSCREEN_MARGIN, width: 7, height: 18, borderRadius: 2 },
  roundPiece: { height: 7, borderRadius: 4 },
});
