import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import logoMark from '../../assets/logo-mark.png';
import { AppText } from './AppText.tsx';

export function LogoMark({ size }: { size: number }): ReactElement {
  return <Image source={logoMark} accessibilityLabel="" style={{ width: size * 0.82, height: size }} />;
}

export function Wordmark({ fontSize }: { fontSize: number }): ReactElement {
  return (
    <View style={[styles.wordmark, { gap: fontSize * 0.24 }]}>
      <LogoMark size={fontSize * 1.09} />
      <AppText
        weight="extrabold"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.22, letterSpacing: fontSize * -0.045, paddingRight: 2 }}
      >
        Sidelight
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center' },
});
