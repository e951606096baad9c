import type { Milestone, OwnMilestone } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Badge } from '../../components/Badge.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { colors, radii, spacing } from '../../config/theme.ts';
import { formatDate } from '../../utils/timeFormat.ts';
import { Canister } from './artwork/Canister.tsx';
import { CANISTER_DESIGNS } from './artwork/canisterDesigns.ts';
import { Glow } from './artwork/Glow.tsx';
import { formatAchievement } from './milestoneText.ts';
import { ShareButton } from './ShareButton.tsx';

const MIN_WINDOW_HEIGHT_FOR_FULL_CANISTER = 800;

interface StorySheetProps {
  milestone: Milestone | OwnMilestone;
  onClose: () => void;
}

export function StorySheet({ milestone, onClose }: StorySheetProps): ReactElement {
  const canisterWidth = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_FULL_CANISTER ? 200 : 120;
  const ownAward = 'awardedAt' in milestone && milestone.isEarned ? milestone : null;
  const glowColor = milestone.isEarned ? CANISTER_DESIGNS[milestone.key].palette.glow : colors.track;

  return (
    <Sheet label={milestone.stockName} onClose={onClose}>
      <View style={styles.artwork}>
        <Glow color={glowColor} opacity={0.4} style={styles.glow} />
        <View style={{ marginLeft: canisterWidth * 0.2 }}>
          <Glow color={colors.black} opacity={1} style={styles.shadow} />
          <Canister milestone={milestone} width={canisterWidth} />
        </View>
        <IconButton icon="close" label="Close story" onPress={onClose} style={styles.closeButton} />
      </View>

      <View style={styles.title}>
        <StatusBadge milestone={milestone} awardedAt={ownAward?.awardedAt ?? null} />
        <AppText role="heading" variant="title" isCentered>
          {milestone.stockName}
        </AppText>
      </View>

      {milestone.facts.length > 0 && (
        <View style={styles.facts}>
          {milestone.facts.map(({ label, value }, index) => (
            <View key={label} accessible style={[styles.fact, index > 0 && styles.factDivider]}>
              <AppText variant="overline" color="secondaryText" maxFontSizeMultiplier={1.2}>
                {label}
              </AppText>
              <AppText variant="label" weight="bold" isCentered maxFontSizeMultiplier={1.2}>
                {value}
              </AppText>
            </View>
          ))}
        </View>
      )}

      <View style={styles.story}>
        <AppText role="heading" variant="heading">
          {milestone.storyTitle}
        </AppText>
        <AppText color="bodyText">{milestone.story}</AppText>
      </View>

      {ownAward && <ShareButton milestone={ownAward} />}
    </Sheet>
  );
}

function StatusBadge({ milestone, awardedAt }: { milestone: Milestone; awardedAt: string | null }): ReactElement {
  const achievement = formatAchievement(milestone);
  if (!milestone.isEarned)
    return <Badge icon="lock-closed" color="bodyText" label={`${achievement} · Not earned yet`} />;

  const status = awardedAt === null ? 'Earned' : formatDate(awardedAt, 'd MMM yyyy');
  return <Badge icon="checkmark-circle" color="highlight" label={`${achievement} · ${status}`} />;
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', paddingTop: spacing.sm },
  glow: { top: -spacing.sm, bottom: -spacing.xl, left: 0, right: '12%' },
  shadow: { bottom: '-4%', left: '-18%', width: '130%', height: '18%' },
  closeButton: { position: 'absolute', top: 0, right: 0, backgroundColor: colors.surfaceRaised },
  title: { alignItems: 'center', gap: spacing.sm },
  facts: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  fact: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  factDivider: { borderLeftWidth: 1, borderLeftColor: colors.border },
  story: { gap: spacing.sm, marginBottom: spacing.xs },
});
