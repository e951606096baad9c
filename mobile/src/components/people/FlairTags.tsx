import type { Flair, Medium } from '@sidelight/contracts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../config/theme.ts';
import { AppText } from '../AppText.tsx';
import { Icon } from '../Icon.tsx';

const MEDIUM_LABELS = { film: 'Film', digital: 'Digital', both: 'Film & digital' };

function getTagLabels(flair: Flair): string[] {
  return [...new Set([...flair.cameraBrands, ...flair.subjects, ...flair.favoriteStocks])];
}

export function hasFlair(flair: Flair): boolean {
  return flair.medium !== null || getTagLabels(flair).length > 0;
}

interface FlairTagsProps {
  flair: Flair;
  /** Shows the first tags only, for a row of a list. */
  maxCount?: number;
}

/** The medium, cameras, subjects and film stocks as wrapping tags. Renders nothing for an empty flair. */
export function FlairTags({ flair, maxCount = Infinity }: FlairTagsProps): ReactElement | null {
  if (!hasFlair(flair)) return null;

  return (
    <View style={styles.tags}>
      {flair.medium !== null && <MediumTag medium={flair.medium} />}
      {getTagLabels(flair)
        .slice(0, flair.medium === null ? maxCount : maxCount - 1)
        .map((label) => (
          <FlairTag key={label} label={label} />
        ))}
    </View>
  );
}

interface FlairTagProps {
  label: string;
  leading?: ReactNode;
  isLarge?: boolean;
}

export function FlairTag({ label, leading, isLarge }: FlairTagProps): ReactElement {
  return (
    <View style={[styles.tag, isLarge && styles.largeTag]}>
      {leading}
      <AppText variant={isLarge ? 'caption' : 'badge'} weight="semibold" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function MediumTag({ medium, isLarge }: { medium: Medium; isLarge?: boolean }): ReactElement {
  const icon = <Icon name={medium === 'digital' ? 'hardware-chip-outline' : 'film-outline'} size={isLarge ? 15 : 13} />;
  return <FlairTag label={MEDIUM_LABELS[medium]} leading={icon} isLarge={isLarge} />;
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 26,
    paddingHorizontal: 10,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
  },
  largeTag: { minHeight: 32, paddingHorizontal: 12 },
  label: { flexShrink: 1 },
});
