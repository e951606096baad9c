import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import illustration from '../../../assets/discover-empty.png';

/** The window height that the header, the text, the main button and the tab bar need. */
const RESERVED_HEIGHT = 488;

export function DiscoverIllustration(): ReactElement {
  const height = Math.min(216, Math.max(80, useWindowDimensions().height - RESERVED_HEIGHT));
  return <Image source={illustration} accessibilityLabel="" style={[styles.illustration, { height }]} />;
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', aspectRatio: 1.25 },
});
