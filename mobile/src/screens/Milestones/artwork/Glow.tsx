import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

interface GlowProps {
  color: string;
  opacity: number;
  /** The absolute position of the rectangle that the glow's ellipse fills. */
  style: StyleProp<ViewStyle>;
}

export function Glow({ color, opacity, style }: GlowProps): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={[styles.glow, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.6} stopColor={color} stopOpacity={opacity * 0.3} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', pointerEvents: 'none' },
});
