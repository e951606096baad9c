import { isWalkMember } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useMessageHistory, type MessageHistory } from '../../api/messages.ts';
import { isAccessRefusal } from '../../api/requestError.ts';
import { useWalk } from '../../api/walks.ts';
import { Divider } from '../../components/Divider.tsx';
import { ErrorState } from '../../components/ErrorState.tsx';
import { KeyboardAvoidingBody } from '../../components/KeyboardAvoidingBody.tsx';
import { MembersOnlyState } from '../../components/people/MembersOnlyState.tsx';
import { getUsableData } from '../../components/QueryContent.tsx';
import { Screen } from '../../components/Screen.tsx';
import { spacing } from '../../config/theme.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useIsOffline } from '../../stores/connectivityStore.ts';
import { ChatHeader } from './ChatHeader.tsx';
import { ChatSkeleton } from './ChatSkeleton.tsx';
import { Conversation } from './Conversation.tsx';

/** Lets a member write offline in a chat that this phone has never loaded. */
const UNLOADED_HISTORY: MessageHistory = { messages: [], hasOlderMessages: true, readSequenceNumber: 0 };

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const walkQuery = useWalk(route.params.walkId);
  const historyQuery = useMessageHistory(route.params.walkId);
  const isOffline = useIsOffline();
  const walk = getUsableData(walkQuery);
  const canOmitHistory = isOffline && !isAccessRefusal(historyQuery.error);
  const history = getUsableData(historyQuery) ?? (canOmitHistory ? UNLOADED_HISTORY : undefined);

  function refetchQueries(): void {
    void walkQuery.refetch();
    void historyQuery.refetch();
  }

  function renderFallback(): ReactElement {
    if (walk && !isWalkMember(walk)) return <MembersOnlyState walkId={walk.id} subject="chat" />;
    const error = walk ? historyQuery.error : walkQuery.error;
    return error ? <ErrorState error={error} onRetry={refetchQueries} /> : <ChatSkeleton />;
  }

  return (
    <Screen>
      <ChatHeader walk={walk} />
      <Divider />
      <KeyboardAvoidingBody>
        {walk && history && isWalkMember(walk) ? (
          <Conversation walk={walk} history={history} />
        ) : (
          <ScrollView contentContainerStyle={styles.fallback}>{renderFallback()}</ScrollView>
        )}
      </KeyboardAvoidingBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fallback: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
