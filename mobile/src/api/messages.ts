import { MESSAGE_PAGE_SIZE, type Message, type MessagePage, type MessageQuery } from '@sidelight/contracts';
import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './client.ts';
import { queryClient } from './queryClient.ts';

/** The newest part of a chat. Socket events add to its start and older pages to its end. */
export interface MessageHistory {
  /** Newest first. */
  messages: Message[];
  hasOlderMessages: boolean;
  readSequenceNumber: number;
}

function getHistoryKey(walkId: string): QueryKey {
  return ['messages', walkId];
}

export function getCachedMessages(walkId: string): Message[] {
  return queryClient.getQueryData<MessageHistory>(getHistoryKey(walkId))?.messages ?? [];
}

function fetchMessagePage(walkId: string, query: MessageQuery): Promise<MessagePage> {
  return api.get(`/walks/${walkId}/messages`, query);
}

/** Newest first, without duplicates. For a message in both lists, the copy in `messages` is kept. */
function mergeMessages(messages: Message[], additionalMessages: Message[]): Message[] {
  const messagesById = new Map([...additionalMessages, ...messages].map((message) => [message.id, message]));
  return [...messagesById.values()].sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

/** The lower bound that covers every cached message and at least one page; undefined when nothing is cached. */
function getRefetchLowerBound(cachedMessages: Message[]): number | undefined {
  const oldestMessage = cachedMessages.at(-1);
  if (!oldestMessage) return undefined;
  return Math.max(0, Math.min(oldestMessage.sequenceNumber - 1, cachedMessages[0].sequenceNumber - MESSAGE_PAGE_SIZE));
}

/** Refetches the cached range together with the missed messages, because removals and blocks can be missed too. */
async function fetchMessageHistory(walkId: string): Promise<MessageHistory> {
  const previousMessages = getCachedMessages(walkId);
  const afterSequenceNumber = getRefetchLowerBound(previousMessages);
  const page = await fetchMessagePage(walkId, { afterSequenceNumber });

  // A message that the socket delivered during the request can be newer than the response.
  const previousSequenceNumber = previousMessages.at(0)?.sequenceNumber ?? 0;
  const concurrentMessages = getCachedMessages(walkId).filter(
    ({ sequenceNumber }) => sequenceNumber > previousSequenceNumber,
  );
  return {
    messages: mergeMessages(page.items, concurrentMessages),
    hasOlderMessages: page.nextCursor !== null || (afterSequenceNumber ?? 0) > 0,
    readSequenceNumber: page.readSequenceNumber,
  };
}

async function loadOlderMessages(walkId: string): Promise<void> {
  const cursor = getCachedMessages(walkId).at(-1)?.sequenceNumber;
  const page = await fetchMessagePage(walkId, { cursor });

  queryClient.setQueryData<MessageHistory>(getHistoryKey(walkId), (history) => {
    // If a refetch moved the end of the history meanwhile, appending this page could leave a gap.
    if (!history || history.messages.at(-1)?.sequenceNumber !== cursor) return undefined;
    return {
      ...history,
      messages: mergeMessages(history.messages, page.items),
      hasOlderMessages: page.nextCursor !== null,
    };
  });
}

export function useMessageHistory(walkId: string): UseQueryResult<MessageHistory> {
  return useQuery({ queryKey: getHistoryKey(walkId), queryFn: () => fetchMessageHistory(walkId) });
}

export function useLoadOlderMessages(walkId: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => loadOlderMessages(walkId), meta: { hasInlineError: true } });
}

export function useRemoveMessage(): UseMutationResult<void, Error, Message> {
  return useMutation({
    mutationFn: (message: Message) => api.delete(`/messages/${message.id}`),
    onSuccess: (_result, message) => markCachedMessageRemoved(message.walkId, message.id),
  });
}

export function addCachedMessage(message: Message): void {
  queryClient.setQueryData<MessageHistory>(getHistoryKey(message.walkId), (history) => ({
    messages: mergeMessages(history?.messages ?? [], [message]),
    hasOlderMessages: history?.hasOlderMessages ?? message.sequenceNumber > 1,
    readSequenceNumber: history?.readSequenceNumber ?? 0,
  }));
}

export function setCachedReadPosition(walkId: string, readSequenceNumber: number): void {
  queryClient.setQueryData<MessageHistory>(
    getHistoryKey(walkId),
    (history) => history && { ...history, readSequenceNumber },
  );
}

export function markCachedMessageRemoved(walkId: string, messageId: string): void {
  const queryKey = getHistoryKey(walkId);
  const messages = getCachedMessages(walkId).map((message): Message =>
    message.id === messageId ? { ...message, status: 'removed', body: null } : message,
  );
  queryClient.setQueryData<MessageHistory>(queryKey, (history) => history && { ...history, messages });
  // A response in flight may still contain the body.
  void queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
}
