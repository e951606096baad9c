import type { ApiErrorBody } from './api.ts';

export interface Message {
  id: string;
  walkId: string;
  userId: string;
  body: string;
  sentAt: string;
  clientId: string;
}

export interface ChatServerEvents {
  'chat:message': (message: Message) => void;
}

export interface ChatClientEvents {
  'chat:send': (
    input: Pick<Message, 'walkId' | 'clientId' | 'body'>,
    acknowledge: (result: Message | { error: ApiErrorBody }) => void,
  ) => void;
}
