import { z } from 'zod';
import { idSchema, type ApiErrorBody, type Page } from './api.ts';
import { createTextSchema } from './text.ts';
import type { UserSummary } from './user.ts';

export const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGE_PAGE_SIZE = 50;

export interface Message {
  id: string;
  walkId: string;
  userId: string;
  user: UserSummary;
  clientId: string;
  /** Counts from 1 within the walk, in commit order. */
  sequenceNumber: number;
  /** `blocked` is the placeholder that a host receives for an author whom they blocked. */
  status: 'visible' | 'removed' | 'blocked';
  /** Null unless `status` is `visible`. */
  body: string | null;
  sentAt: string;
}

export interface MessagePage extends Page<Message> {
  /** The viewer's read position; 0 before they have read anything. */
  readSequenceNumber: number;
}

export const messageInputSchema = z.object(
  {
    walkId: idSchema,
    clientId: idSchema,
    body: createTextSchema({ label: 'A message', minLength: 1, maxLength: MAX_MESSAGE_LENGTH, isMultiline: true }),
  },
  'A message needs a walkId, a clientId and a body.',
);
export type MessageInput = z.infer<typeof messageInputSchema>;

const INVALID_POSITION_MESSAGE = 'This position in the chat is not valid.';
const sequenceNumberSchema = z.int32(INVALID_POSITION_MESSAGE).min(0, INVALID_POSITION_MESSAGE);
const sequenceNumberParameterSchema = z.string(INVALID_POSITION_MESSAGE).transform(Number).pipe(sequenceNumberSchema);

/** Both parameters are exclusive bounds of `sequenceNumber`: `cursor` the upper, `afterSequenceNumber` the lower. */
export const messageQuerySchema = z.object({
  cursor: sequenceNumberParameterSchema.optional(),
  afterSequenceNumber: sequenceNumberParameterSchema.optional(),
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const readPositionSchema = z.object({ sequenceNumber: sequenceNumberSchema }, INVALID_POSITION_MESSAGE);

export interface ChatServerEvents {
  'chat:message': (message: Message) => void;
  'chat:removed': (event: { walkId: string; messageId: string }) => void;
}

export type MessageAcknowledgement = Message | { error: ApiErrorBody };

export interface ChatClientEvents {
  'chat:send': (input: MessageInput, acknowledge: (result: MessageAcknowledgement) => void) => void;
}
