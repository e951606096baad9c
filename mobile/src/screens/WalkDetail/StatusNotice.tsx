import { getFirstName, type Walk } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../components/Icon.tsx';
import { Notice } from '../../components/Notice.tsx';
import { SPOT_STATUSES, type SpotStatus } from '../../components/walk/spotStatus.ts';
import { spacing } from '../../config/theme.ts';
import { formatOrdinal } from '../../utils/numberFormat.ts';

interface NoticeContent {
  title: string;
  message: string;
  icon?: IconName;
}

function getNoticeContent(walk: Walk, status: SpotStatus): NoticeContent | null {
  const hostName = walk.host.isDeleted ? 'The host' : getFirstName(walk.host.displayName);
  switch (status) {
    case 'draft':
      return { title: 'Only you can see this', message: 'Publish it when you’re ready.' };
    case 'cancelled':
      return {
        title: 'This walk was cancelled',
        message: walk.cancellationNote ? `${hostName}: “${walk.cancellationNote}”` : `${hostName} left no note.`,
      };
    case 'requested':
      return { title: 'Your request is in', message: `We’ll tell you as soon as ${hostName} answers.` };
    case 'waitlisted':
      return {
        title: `You’re ${formatOrdinal(walk.participation?.waitlistPosition ?? walk.waitlistCount)} on the waitlist`,
        message: `We’ll tell you if ${hostName} has a spot for you.`,
      };
    case 'declined':
      return { title: 'Not this time', message: `${hostName} couldn’t offer you a spot on this walk.` };
    case 'closed':
      return { title: 'This walk has started', message: 'It’s too late to ask for a spot.' };
    case 'unanswered':
      return { title: 'This walk has ended', message: `${hostName} didn’t get to your request in time.` };
    case 'waitlistExpired':
      return { title: 'This walk has ended', message: 'You were on the waitlist until the end.' };
    case 'open':
    case 'full':
      if (!walk.isInvited) return null;
      return { icon: 'mail-open', title: 'You’re invited', message: `Ask to join, and ${hostName} will answer.` };
    default:
      return null;
  }
}

export function StatusNotice({ walk, status }: { walk: Walk; status: SpotStatus }): ReactElement | null {
  const content = getNoticeContent(walk, status);
  const { icon, color } = SPOT_STATUSES[status];
  return content && <Notice icon={icon} color={color} {...content} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.xs },
});
