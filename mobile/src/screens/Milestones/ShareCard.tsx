import type { OwnMilestone } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText.tsx';
import { Wordmark } from '../../components/Wordmark.tsx';
import { colors } from '../../config/theme.ts';
import { useCurrentUser } from '../../stores/sessionStore.ts';
import { formatDate } from '../../utils/timeFormat.ts';
import { Canister } from './artwork/Canister.tsx';
import { FilmStrip } from './artwork/FilmStrip.tsx';
import { Glow } from './artwork/Glow.tsx';
import { formatAchievement } from './milestoneText.ts';

const DESIGN_WIDTH = 320;
const DESIGN_HEIGHT = 400;
export const SHARE_CARD_ASPECT_RATIO = DESIGN_WIDTH / DESIGN_HEIGHT;

const DOT_PITCH = 20;
const DOT_OFFSETS = Array.from({ length: DESIGN_HEIGHT / DOT_PITCH }, (_, index) => (index + 0.5) * DOT_PITCH);
const DOT_GRID_PATH = DOT_OFFSETS.flatMap((y) =>
  DOT_OFFSETS.map((x) => `M${x - 1} ${y}a1 1 0 0 0 2 0a1 1 0 0 0 -2 0`),
).join('');

const FIXED_LINE_PROPS = { allowFontScaling: false, numberOfLines: 1 };

/** Every length is multiplied by `scale`, because a scale transform would blur the captured image. */
export function ShareCard({ milestone, width }: { milestone: OwnMilestone; width: number }): ReactElement {
  const { displayName } = useCurrentUser();
  const scale = width / DESIGN_WIDTH;
  const height = DESIGN_HEIGHT * scale;
  const getTextStyle = (fontSize: number, letterSpacing = 0): TextStyle => ({
    fontSize: fontSize * scale,
    lineHeight: fontSize * 1.22 * scale,
    letterSpacing: letterSpacing * scale,
  });

  return (
    <View aria-hidden style={[styles.card, { width, height, padding: 22 * scale }]}>
      <Svg width={width} height={height} viewBox={`0 0 ${DESIGN_WIDTH} ${DESIGN_HEIGHT}`} style={styles.layer}>
        <Path d={DOT_GRID_PATH} fill={colors.highlight} fillOpacity={0.2} />
      </Svg>
      <Glow color={colors.highlight} opacity={0.34} style={styles.glow} />
      <View style={[styles.roll, { top: 114 * scale, left: 22 * scale, width: 380 * scale }]}>
        <View style={[styles.layer, { top: 54 * scale, left: 110 * scale }]}>
          <FilmStrip coverUrls={milestone.coverUrls} scale={scale} />
        </View>
        <Canister milestone={milestone} width={176 * scale} leader="none" />
      </View>

      <View>
        <AppText weight="extrabold" {...FIXED_LINE_PROPS} style={getTextStyle(44, -1.9)}>
          {formatAchievement(milestone)}
        </AppText>
        <AppText weight="bold" color="highlight" {...FIXED_LINE_PROPS} style={getTextStyle(14)}>
          {milestone.stockName}
        </AppText>
      </View>
      <View style={[styles.footer, { gap: 12 * scale }]}>
        <View style={[styles.owner, { gap: 2 * scale }]}>
          <AppText weight="semibold" {...FIXED_LINE_PROPS} numberOfLines={2} style={getTextStyle(14)}>
            {displayName}
          </AppText>
          {milestone.awardedAt !== null && (
            <AppText weight="medium" color="secondaryText" {...FIXED_LINE_PROPS} style={getTextStyle(12)}>
              {formatDate(milestone.awardedAt, 'd MMMM yyyy')}
            </AppText>
          )}
        </View>
        <Wordmark fontSize={20 * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', backgroundColor: colors.background, overflow: 'hidden' },
  layer: { position: 'absolute', top: 0, left: 0 },
  glow: { top: '14%', left: '-24%', width: '100%', height: '80%' },
  roll: { position: 'absolute', transformOrigin: '15% 50%', transform: [{ rotate: '-7deg' }] },
  footer: { flexDirection: 'row', alignItems: 'flex-end' },
  owner: { flex: 1 },
});
