import { formatCount, type PublishedWalkSummary } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { applyOpacity, colors, radii, spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { formatKilometers } from '../../utils/numberFormat.ts';
import { formatShortName } from '../../utils/peopleFormat.ts';
import { formatDate } from '../../utils/timeFormat.ts';
import { PhotoPrint } from './PhotoPrint.tsx';

/** From the centre line to a print or a label. */
const LINE_CLEARANCE = 22;
const MARKER_SIZE = 16;

interface TimelineRowProps {
  /** One or two walks, newest first. */
  walks: PublishedWalkSummary[];
  firstWalkId: string;
}

/** A row holds two walks, so that their prints can overlap vertically without leaving the list's cell. */
export function TimelineRow({ walks, firstWalkId }: TimelineRowProps): ReactElement {
  const leftWalk = walks[0];
  const rightWalk = walks.at(1);
  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <View style={styles.column}>
        <WalkPrint walk={leftWalk} side="left" />
        {rightWalk && <DateLabel walk={rightWalk} side="left" isFirstWalk={rightWalk.id === firstWalkId} />}
      </View>
      <View style={styles.column}>
        <DateLabel walk={leftWalk} side="right" isFirstWalk={leftWalk.id === firstWalkId} />
        {rightWalk && <WalkPrint walk={rightWalk} side="right" />}
      </View>
    </View>
  );
}

interface TimelinePartProps {
  walk: PublishedWalkSummary;
  side: 'left' | 'right';
}

function WalkPrint({ walk, side }: TimelinePartProps): ReactElement {
  const navigation = useAppNavigation();
  const photoCountText = formatCount(walk.photoCount, 'photo');
  return (
    <PhotoPrint
      walk={walk}
      tiltDeg={side === 'left' ? -2 : 2}
      hasTape
      accessibilityLabel={`Album of ${walk.title}, ${formatDate(walk.startAt, 'd MMMM yyyy', walk.startUtcOffsetMinutes)}, ${photoCountText}`}
      onPress={() => navigation.navigate('Album', { walkId: walk.id })}
      style={side === 'left' ? styles.leftPrint : styles.rightPrint}
    >
      <View style={styles.caption}>
        <AppText variant="label" weight="extrabold" color="paperText" numberOfLines={2}>
          {walk.title}
        </AppText>
        <AppText variant="badge" weight="semibold" color="paperSecondaryText">
          {walk.photoCount > 0 && `${photoCountText} · `}
          {formatKilometers(walk.routeDistanceM)}&nbsp;km
        </AppText>
      </View>
    </PhotoPrint>
  );
}

function DateLabel({ walk, side, isFirstWalk }: TimelinePartProps & { isFirstWalk: boolean }): ReactElement {
  const currentUser = useCurrentUser();
  const alignment = side === 'left' && styles.endAlignedText;
  return (
    <View accessible style={[styles.label, side === 'left' ? styles.leftLabel : styles.rightLabel]}>
      <View style={[styles.markerColumn, isFirstWalk && styles.lineEnd]}>
        <View style={[styles.marker, isFirstWalk && styles.firstWalkMarker]} />
      </View>
      <View style={styles.labelText}>
        <AppText variant="title" style={alignment}>
          {formatDate(walk.startAt, 'd MMM', walk.startUtcOffsetMinutes)}{' '}
          <AppText variant="caption" color="secondaryText" style={styles.year}>
            {formatDate(walk.startAt, 'yyyy', walk.startUtcOffsetMinutes)}
          </AppText>
        </AppText>
        <AppText
          variant="caption"
          color={isFirstWalk ? 'primaryTint' : 'secondaryText'}
          numberOfLines={2}
          style={alignment}
        >
          {isFirstWalk ? 'Where you met' : `${formatShortName(walk.host, currentUser.id)} hosted`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    width: 2,
    marginLeft: -1,
    backgroundColor: applyOpacity(colors.primary, 0.55),
  },
  column: { width: '50%' },
  leftPrint: { marginTop: spacing.md, marginRight: LINE_CLEARANCE },
  rightPrint: { marginLeft: LINE_CLEARANCE },
  caption: { gap: 1, paddingHorizontal: 3, paddingTop: spacing.sm },
  label: { flexGrow: 1, gap: LINE_CLEARANCE },
  leftLabel: { flexDirection: 'row-reverse', paddingTop: spacing.xl },
  rightLabel: { flexDirection: 'row', paddingTop: 60 },
  labelText: { flex: 1, paddingBottom: spacing.xl },
  endAlignedText: { textAlign: 'right' },
  year: { letterSpacing: 0 },
  markerColumn: { marginTop: 7, marginHorizontal: -MARKER_SIZE / 2 },
  // Covers the line below the marker of the oldest walk.
  lineEnd: { backgroundColor: colors.background },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.primaryTint,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 3px ${colors.background}`,
  },
  firstWalkMarker: {
    backgroundColor: colors.primaryTint,
    boxShadow: `0 0 0 5px ${applyOpacity(colors.primary, 0.25)}`,
  },
});
