import type { PublishedWalkSummary } from '@sidelight/contracts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../../components/Touchable.tsx';
import { WalkCover } from '../../components/walk/WalkCover.tsx';
import { applyOpacity, colors } from '../../config/theme.ts';

const TAPE_COLOR = applyOpacity('#A5E4F0', 0.72);

interface PhotoPrintProps {
  walk: PublishedWalkSummary;
  tiltDeg: number;
  hasTape: boolean;
  accessibilityLabel: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** The caption below the picture. */
  children: ReactNode;
}

/** A walk's cover as an instant print. */
export function PhotoPrint({
  walk,
  tiltDeg,
  hasTape,
  accessibilityLabel,
  onPress,
  style,
  children,
}: PhotoPrintProps): ReactElement {
  return (
    <View style={[{ transform: [{ rotate: `${tiltDeg}deg` }] }, style]}>
      <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.paper}>
        <WalkCover walk={walk} size="thumbnail" style={styles.picture} />
        {children}
        {hasTape && <View style={styles.tape} />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    padding: 6,
    paddingBottom: 10,
    borderRadius: 12,
    backgroundColor: colors.paper,
    boxShadow: `0 8px 20px ${applyOpacity(colors.black, 0.45)}`,
  },
  picture: { width: '100%', aspectRatio: 1, borderRadius: 7 },
  tape: {
    position: 'absolute',
    top: -9,
    alignSelf: 'center',
    width: 48,
    height: 17,
    borderRadius: 2,
    backgroundColor: TAPE_COLOR,
    transform: [{ rotate: '2deg' }],
  },
});
