import type { PublishedWalk, WalkPhase } from '@sidelight/contracts';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText.tsx';
import { CoverScrim } from '../../components/walk/CoverScrim.tsx';
import { WalkCover } from '../../components/walk/WalkCover.tsx';
import { applyOpacity, colors, sizes, spacing, type ColorName } from '../../config/theme.ts';
import { formatKilometers } from '../../utils/numberFormat.ts';
import { formatRecapDate } from './albumFormat.ts';
import { useCoverHeight } from './gridLayout.ts';

/** The cover continues this far behind the text. */
const COVER_OVERLAP = 68;
const PHOTO_SCRIM_HEIGHT = 112;
/** From either side of the screen to the space between the top bar's buttons. */
const BUTTON_CLEARANCE = spacing.gutter + sizes.touchTarget + spacing.md;
const MAX_DISPLAY_TITLE_LENGTH = 32;

const TOP_SCRIM_COLORS = [
  applyOpacity(colors.background, 0.85),
  applyOpacity(colors.background, 0.6),
  applyOpacity(colors.background, 0),
] as const;

const PHASE_LABELS: Record<WalkPhase, { text: string; color: ColorName }> = {
  draft: { text: 'Draft', color: 'bodyText' },
  upcoming: { text: 'Coming up', color: 'bodyText' },
  live: { text: 'Live', color: 'highlight' },
  ended: { text: 'Recap', color: 'bodyText' },
  cancelled: { text: 'Cancelled', color: 'bodyText' },
};

interface AlbumRecapProps {
  walk: PublishedWalk;
  phase: WalkPhase;
  photoCount: number;
  now: Date;
}

export function AlbumRecap({ walk, phase, photoCount, now }: AlbumRecapProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const coverHeight = useCoverHeight();
  const { text, color } = PHASE_LABELS[phase];
  // A photo can be bright behind the screen's name. Without one, the scrim ends above the route's outline.
  const topScrimHeight = top + (walk.coverUrl === null ? spacing.lg : PHOTO_SCRIM_HEIGHT);

  return (
    <View style={[styles.recap, { paddingTop: coverHeight }]}>
      <WalkCover
        walk={walk}
        size="full"
        outlineInsets={{
          top: top + spacing.lg,
          right: BUTTON_CLEARANCE,
          bottom: COVER_OVERLAP + spacing.sm,
          left: '42%',
        }}
        style={[styles.cover, { height: coverHeight + COVER_OVERLAP }]}
      >
        <LinearGradient colors={TOP_SCRIM_COLORS} style={{ height: topScrimHeight }} />
        <CoverScrim color="background" height={COVER_OVERLAP * 2.2} />
      </WalkCover>
      <AppText variant="heading" maxFontSizeMultiplier={1.1} style={[styles.screenName, { top }]}>
        Album
      </AppText>
      <AppText variant="overline" color={color}>
        {`${text} · ${formatRecapDate(walk, now)}`}
      </AppText>
      <AppText role="heading" variant={walk.title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}>
        {walk.title}
      </AppText>
      <View style={styles.figures}>
        <RecapFigure value={formatKilometers(walk.routeDistanceM)} unit="km" />
        <RecapFigure value={String(walk.confirmedCount)} unit={walk.confirmedCount === 1 ? 'walker' : 'walkers'} />
        <RecapFigure value={photoCount.toLocaleString('en-GB')} unit={photoCount === 1 ? 'photo' : 'photos'} />
      </View>
    </View>
  );
}

function RecapFigure({ value, unit }: { value: string; unit: string }): ReactElement {
  return (
    <AppText variant="heading" weight="extrabold" style={styles.figure}>
      {value}{' '}
      <AppText variant="label" weight="medium" color="secondaryText" style={styles.unit}>
        {unit}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  recap: { gap: 2, paddingHorizontal: spacing.gutter },
  cover: { position: 'absolute', top: 0, right: 0, left: 0 },
  screenName: { position: 'absolute', left: BUTTON_CLEARANCE, marginTop: 18 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gutter, marginTop: 6 },
  figure: { fontSize: 20 },
  unit: { letterSpacing: 0 },
});
