import type { PublishedWalk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Button } from '../../components/Button.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { CoverScrim } from '../../components/walk/CoverScrim.tsx';
import { WalkCover } from '../../components/walk/WalkCover.tsx';
import { colors, radii, spacing } from '../../config/theme.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { formatTimeWindow, formatWalkDay } from '../../utils/timeFormat.ts';
import { shareWalk } from '../Hosting/shareWalk.ts';

const OUTLINE_INSETS = { top: 16, right: 24, bottom: '45%', left: '50%' } as const;

interface PublishedSheetProps {
  walk: PublishedWalk;
  onInvite: () => void;
  onClose: () => void;
}

export function PublishedSheet({ walk, onInvite, onClose }: PublishedSheetProps): ReactElement {
  const now = useCurrentTime();
  const hasOriginalGroup = walk.sourceWalkId !== null;

  return (
    <Sheet label="Your walk is on" onClose={onClose}>
      <WalkCover walk={walk} size="full" outlineInsets={OUTLINE_INSETS} style={styles.cover}>
        <CoverScrim color="background" height="85%" />
        <Badge label="Published" icon="checkmark-circle" iconColor="success" isOverlay />
        <View>
          <AppText variant="heading" weight="extrabold" numberOfLines={2}>
            {walk.title}
          </AppText>
          <AppText variant="caption" color="bodyText">
            {formatWalkDay(walk, now)} · {formatTimeWindow(walk)}
          </AppText>
        </View>
      </WalkCover>
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          Your walk is on
        </AppText>
        <AppText color="secondaryText" isCentered>
          People nearby can find it now. We’ll tell you when someone asks for a spot.
        </AppText>
      </View>
      <View style={styles.actions}>
        {hasOriginalGroup && <Button label="Invite the original group" icon="people" onPress={onInvite} />}
        <Button
          label="Share link"
          icon="share-outline"
          variant={hasOriginalGroup ? 'secondary' : 'primary'}
          onPress={() => shareWalk(walk)}
        />
        {!hasOriginalGroup && (
          <Button label="Invite connections" icon="people-outline" variant="secondary" onPress={onInvite} />
        )}
        <Button label="Done" variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: 168,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xl,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { gap: 6, marginVertical: spacing.xs },
  actions: { gap: spacing.sm },
});
