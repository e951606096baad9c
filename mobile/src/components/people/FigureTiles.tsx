import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../../config/theme.ts';
import { AppText } from '../AppText.tsx';

/** Three tiles hold a value of this many characters at title size on the narrowest phone. */
const MAX_NARROW_VALUE_LENGTH = 4;
const MIN_WIDTH_FOR_LONG_VALUES = 375;

interface Figure {
  value: string;
  label: string;
}

export function createCountFigure(count: number, singularLabel: string, pluralLabel: string): Figure {
  return { value: count.toLocaleString('en-GB'), label: count === 1 ? singularLabel : pluralLabel };
}

export function FigureTiles({ figures }: { figures: Figure[] }): ReactElement {
  const { width } = useWindowDimensions();
  const isCompact =
    width < MIN_WIDTH_FOR_LONG_VALUES && figures.some(({ value }) => value.length > MAX_NARROW_VALUE_LENGTH);
  return (
    <View style={styles.tiles}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
          <AppText variant={isCompact ? 'heading' : 'title'} weight="extrabold" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText
            variant="badge"
            weight="medium"
            color="secondaryText"
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 10 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 74,
    padding: spacing.xs,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
