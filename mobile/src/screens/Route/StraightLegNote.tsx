import type { RouteLeg } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { colors, radii, spacing } from '../../config/theme.ts';

/** The legend of the amber line. Renders nothing when every leg follows paths. */
export function StraightLegNote({ legs }: { legs: RouteLeg[] }): ReactElement | null {
  if (legs.every((leg) => leg.isSnapped)) return null;
  return (
    <View style={styles.note}>
      <View style={styles.sample} />
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        Amber stretches are straight lines, not mapped paths. The walk there may be longer.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  sample: { width: 26, height: 5, marginLeft: 2, borderRadius: radii.round, backgroundColor: colors.warning },
  text: { flex: 1 },
});
