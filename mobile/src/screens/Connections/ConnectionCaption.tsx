import type { Connection } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Icon, type IconName } from '../../components/Icon.tsx';
import { spacing } from '../../config/theme.ts';
import { formatTimeSinceWalk } from '../../utils/peopleFormat.ts';
import { getServerTime } from '../../utils/serverClock.ts';

/** Below this window width, the label and the age would leave only a few letters of the walk's title. */
const MIN_WIDTH_FOR_FULL_CAPTION = 360;

/** The text of `ConnectionCaption`, for screen readers. */
export function describeConnection({ match, lastWalk }: Connection): string {
  if (match) return `Matches ${[...match.flairTags, ...match.walkTitles].join(', ')}`;
  return `Last: ${lastWalk.title}, ${formatTimeSinceWalk(lastWalk.startAt, getServerTime())}`;
}

/** What the search matched, or else the last shared walk. */
export function ConnectionCaption({ connection: { match, lastWalk } }: { connection: Connection }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  if (match) {
    return (
      <View style={styles.matches}>
        {match.flairTags.length > 0 && <MatchedField icon="camera" text={match.flairTags.join(', ')} />}
        {match.walkTitles.map((title) => (
          <MatchedField key={title} icon="footsteps" text={title} />
        ))}
      </View>
    );
  }

  if (width / fontScale < MIN_WIDTH_FOR_FULL_CAPTION) {
    return (
      <AppText variant="caption" color="secondaryText" numberOfLines={1}>
        {lastWalk.title}
      </AppText>
    );
  }

  return (
    <View style={styles.lastWalk}>
      <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.truncatedText}>
        {`Last: ${lastWalk.title}`}
      </AppText>
      <AppText variant="caption" color="secondaryText" style={styles.age}>
        · {formatTimeSinceWalk(lastWalk.startAt, getServerTime())}
      </AppText>
    </View>
  );
}

function MatchedField({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.matchedField}>
      <Icon name={icon} size={13} color="primaryTint" />
      <AppText variant="caption" color="primaryTint" numberOfLines={1} style={styles.truncatedText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  matches: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  matchedField: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  lastWalk: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  age: { flexShrink: 0 },
  truncatedText: { flexShrink: 1 },
});
