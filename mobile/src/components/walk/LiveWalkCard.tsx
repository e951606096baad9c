import type { WalkSummary } from '@sidelight/contracts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, spacing } from '../../config/theme.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { AppText } from '../AppText.tsx';
import { LiveBadge } from '../Badge.tsx';
import { Card } from '../Card.tsx';
import { CountBadge } from '../CountBadge.tsx';
import { Touchable } from '../Touchable.tsx';
import { CoverScrim } from './CoverScrim.tsx';
import { WalkCover } from './WalkCover.tsx';

const OUTLINE_INSETS = { top: 16, right: 64, bottom: '45%', left: '40%' } as const;

interface LiveWalkCardProps {
  walk: WalkSummary;
  subtitle: string;
  /** A small button at the bottom right. */
  action?: ReactNode;
  /** Shown below the subtitle; must contain no control. */
  children?: ReactNode;
}

/** A walk in its live window. The cover is the button that opens it, so that `action` is not nested in a control. */
export function LiveWalkCard({ walk, subtitle, action, children }: LiveWalkCardProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        aria-label={`${walk.title}, live now`}
        onPress={() => navigation.navigate('WalkDetail', { walkId: walk.id })}
        pressedScale={1.03}
        style={StyleSheet.absoluteFill}
      >
        <WalkCover walk={walk} size="full" outlineInsets={OUTLINE_INSETS} style={styles.cover} />
      </Touchable>
      <View style={styles.badges}>
        <LiveBadge label="Live now" />
        {walk.unreadMessageCount > 0 && <CountBadge count={walk.unreadMessageCount} icon="chatbubble" />}
      </View>
      <View style={styles.titleRow}>
        <CoverScrim color="surface" height="100%" />
        <AppText variant="heading" weight="extrabold" numberOfLines={2} style={styles.title}>
          {walk.title}
        </AppText>
      </View>
      <View style={styles.footer}>
        <View style={styles.text}>
          <AppText variant="caption" color="bodyText">
            {subtitle}
          </AppText>
          {children}
        </View>
        {action}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: applyOpacity(colors.highlight, 0.4) },
  cover: { flex: 1, marginBottom: spacing.xxl },
  badges: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 14,
    paddingBottom: 0,
    pointerEvents: 'none',
  },
  titleRow: { paddingTop: 64, paddingHorizontal: 14, pointerEvents: 'none' },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    padding: 14,
    paddingTop: 2,
    backgroundColor: colors.surface,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, alignSelf: 'flex-start', gap: 2, pointerEvents: 'none' },
  title: { fontSize: 20, letterSpacing: -0.5 },
});
