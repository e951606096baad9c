import { formatCount, getWalkPhase, isSharingWindowOpen, isWalkMember, type Walk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ScreenHeader } from '../../components/ScreenHeader.tsx';
import type { ColorName } from '../../config/theme.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { formatWalkDay } from '../../utils/timeFormat.ts';

function getPhaseLabel(walk: Walk, now: Date): { text: string; color: ColorName } {
  if (walk.status === 'draft') return { text: 'Draft', color: 'secondaryText' };
  const phase = getWalkPhase(walk, now);
  if (phase === 'live') return { text: 'Live', color: 'highlight' };
  if (phase === 'cancelled') return { text: 'Cancelled', color: 'danger' };
  return { text: phase === 'ended' ? 'Ended' : formatWalkDay(walk, now), color: 'secondaryText' };
}

export function ChatHeader({ walk }: { walk: Walk | undefined }): ReactElement {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  if (!walk) return <ScreenHeader title="Chat" />;

  const phaseLabel = getPhaseLabel(walk, now);
  const subtitle = (
    <>
      <AppText variant="caption" weight="semibold" color={phaseLabel.color}>
        {phaseLabel.text}
      </AppText>
      {` · ${formatCount(walk.confirmedCount, 'walker')}`}
    </>
  );

  // `pop` returns to the screen if the chat was opened from it, so that switching back and forth does not grow the stack.
  const params = { walkId: walk.id };
  const openMap = (): void => navigation.navigate('LiveMap', params, { pop: true });
  const openDetails = (): void => navigation.navigate('WalkDetail', params, { pop: true });

  return (
    <ScreenHeader title={walk.title} subtitle={subtitle}>
      {isWalkMember(walk) && isSharingWindowOpen(walk, now) ? (
        <IconButton icon="map" label="Live Map" variant="map" color="primaryTint" onPress={openMap} />
      ) : (
        <IconButton icon="information-circle-outline" label="Walk details" onPress={openDetails} />
      )}
    </ScreenHeader>
  );
}
