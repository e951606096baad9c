import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { saveReadPosition } from '../../api/chatReadPosition.ts';
import type { MessageHistory } from '../../api/messages.ts';
import { ignoreError } from '../../api/requestError.ts';
import { useIsAppActive } from '../../hooks/useIsAppActive.ts';
import { useIsOffline } from '../../stores/connectivityStore.ts';

/** Moves the read position to the newest message for as long as the user can see the chat. */
export function useReadPosition(walkId: string, viewerId: string, history: MessageHistory): void {
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const newestSequenceNumber = history.messages.at(0)?.sequenceNumber ?? 0;
  const shouldSave = isScreenFocused && isAppActive && !isOffline && newestSequenceNumber > history.readSequenceNumber;

  useEffect(() => {
    // After a failure the messages stay unread until the next message, reconnection or visit.
    if (shouldSave) saveReadPosition(walkId, viewerId, newestSequenceNumber).catch(ignoreError);
  }, [shouldSave, walkId, viewerId, newestSequenceNumber]);
}
