import type { NotificationKind } from '@sidelight/contracts';
import type { Pool } from 'pg';
import type { Logger } from 'winston';
import type { ProductionConfig } from '../config/environment.ts';
import type { Mailer } from './mailer.ts';

export interface PushPayload {
  title: string;
  body: string;
  walkId: string;
}

export interface PushDevice {
  userId: string;
  sessionId: string;
  token: string;
  platform: 'ios' | 'android';
}

export interface PushSender {
  send: (userId: string, kind: NotificationKind, payload: PushPayload) => Promise<void>;
  register: (device: PushDevice) => Promise<void>;
}

interface PushSenderDependencies {
  config: ProductionConfig;
  databasePool: Pool;
  mailer: Mailer;
  logger: Logger;
}

export function createPushSender(_dependencies: PushSenderDependencies): PushSender {
  throw new Error('createPushSender is not implemented');
}
