import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton.tsx';
import { radii, spacing } from '../../config/theme.ts';
import { THUMBNAIL_SIZE } from './HostedWalkRow.tsx';

const TITLE_WIDTHS = ['80%', '60%', '72%', '54%'] as const;

export function HostingSkeleton(): ReactElement {
  return (
    <Skeleton>
      {TITLE_WIDTHS.map((titleWidth) => (
        <View key={titleWidth} style={styles.section}>
          <SkeletonBlock width={72} height={12} />
          <Card isPadded={false} style={styles.row}>
            <SkeletonBlock width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={radii.field} />
            <View style={styles.lines}>
              <SkeletonBlock width={titleWidth} height={16} />
              <SkeletonBlock width="55%" height={12} />
              <SkeletonBlock width="30%" height={12} />
            </View>
          </Card>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, paddingTop: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 9 },
  lines: { flex: 1, gap: spacing.sm },
});
