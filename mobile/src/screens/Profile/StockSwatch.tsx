import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme.ts';

const STOCK_PALETTES = [
  { pattern: /portra/i, body: '#F9C4A4', band: '#8B5CF6' },
  { pattern: /gold|ultramax|colorplus/i, body: '#FFBE1A', band: '#F2661D' },
  { pattern: /hp5|fp4|delta|ilford/i, body: '#F1F2EE', band: '#1FA35B' },
  { pattern: /superia|acros/i, body: '#12A05F', band: '#F3FBEA' },
  { pattern: /tri.?x|t.?max/i, body: '#5B6170', band: '#FFDB4D' },
  { pattern: /velvia|provia|ektachrome/i, body: '#3B66F0', band: '#DDF6FF' },
  { pattern: /ektar|cinestill|kodachrome/i, body: '#DC3238', band: '#FFEFC2' },
];
const DEFAULT_PALETTE = { body: colors.secondaryText, band: colors.bodyText };

/** A miniature canister in the colours of the stock's family. */
export function StockSwatch({ stock }: { stock: string }): ReactElement {
  const { body, band } = STOCK_PALETTES.find(({ pattern }) => pattern.test(stock)) ?? DEFAULT_PALETTE;
  return (
    <View style={[styles.swatch, { backgroundColor: body }]}>
      <View style={[styles.band, { backgroundColor: band }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 15, borderRadius: 3, overflow: 'hidden' },
  band: { height: 4 },
});
