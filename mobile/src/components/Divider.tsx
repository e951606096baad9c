import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../config/theme.ts';

export function Divider({ leftInset = 0 }: { leftInset?: number }): ReactElement {
  return <View style={[styles.divider, { marginLeft: leftInset }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.border },
});
