import { MINUTE_MS } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { colors, radii, spacing } from '../../config/theme.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { formatDay } from '../../utils/timeFormat.ts';

export function DaySeparator({ date }: { date: string }): ReactElement {
  const now = useCurrentTime(MINUTE_MS);
  return (
    <View style={styles.day}>
      <AppText role="heading" variant="badge" weight="semibold" color="secondaryText">
        {formatDay(date, now)}
      </AppText>
    </View>
  );
}

export function UnreadSeparator(): ReactElement {
  return (
    <View style={styles.unread}>
      <View style={styles.line} />
      <AppText role="heading" variant="badge" color="primaryTint">
        New messages
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'center',
    marginTop: spacing.md,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  unread: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.lg },
  line: { flex: 1, height: 1, backgroundColor: colors.overlayBorder },
});
