import type { Message } from '@sidelight/contracts';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useRemoveMessage } from '../../api/messages.ts';
import { ConfirmSheet } from '../../components/ConfirmSheet.tsx';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet.tsx';
import { ReportSheet } from '../../components/people/ReportSheet.tsx';
import { useAppNavigation } from '../../navigation/routes.ts';
import { showErrorToast, showSuccessToast } from '../../stores/toastStore.ts';
import { findUrls, openExternalUrl } from '../../utils/links.ts';
import { getMessageText } from './MessageBubble.tsx';

export interface MessageSelection {
  message: Message;
  sheet: 'menu' | 'report' | 'removal';
}

interface MessageActionsProps {
  selection: MessageSelection;
  viewerId: string;
  hostId: string;
  onChange: (selection: MessageSelection | null) => void;
}

function copyText(text: string): void {
  setStringAsync(text).then(() => showSuccessToast('Message copied.'), showErrorToast);
}

/** A screen reader treats a bubble as one button, so the menu offers its links too. */
function createTextItems(text: string): MenuItem[] {
  const linkItems = [...new Set(findUrls(text))].map((url): MenuItem => ({
    icon: 'open-outline',
    label: url,
    onPress: () => openExternalUrl(url),
  }));
  return [...linkItems, { icon: 'copy-outline', label: 'Copy text', onPress: () => copyText(text) }];
}

/** The menu that a long press opens, and the sheets that follow from it. */
export function MessageActions({ selection, viewerId, hostId, onChange }: MessageActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const removal = useRemoveMessage();
  const { message, sheet } = selection;
  const isOwn = message.userId === viewerId;
  const closeSheet = (): void => onChange(null);

  if (sheet === 'report') return <ReportSheet targetType="message" targetId={message.id} onClose={closeSheet} />;

  if (sheet === 'removal') {
    return (
      <ConfirmSheet
        icon="trash"
        title="Remove this message?"
        message="Everyone on the walk will see “Message removed” in its place."
        confirmLabel="Remove"
        cancelLabel="Keep it"
        isBusy={removal.isPending}
        onConfirm={() => removal.mutate(message, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    );
  }

  const items = message.body === null ? [] : createTextItems(message.body);
  if (!isOwn && !message.user.isDeleted) {
    items.push({
      icon: 'person-outline',
      label: 'View profile',
      description: message.user.displayName,
      onPress: () => navigation.navigate('UserProfile', { userId: message.userId }),
    });
  }
  if (!isOwn && message.status === 'visible') {
    items.push({
      icon: 'flag-outline',
      label: 'Report message',
      onPress: () => onChange({ message, sheet: 'report' }),
    });
  }
  if (isOwn || viewerId === hostId) {
    items.push({
      icon: 'trash-outline',
      label: 'Remove message',
      isDestructive: true,
      onPress: () => onChange({ message, sheet: 'removal' }),
    });
  }
  return <MenuSheet title={getMessageText(message)} items={items} onClose={closeSheet} />;
}
