import type { NotificationKind, PushToken } from '@sidelight/contracts';
import type { Pool } from 'pg';
import type { Logger } from 'winston';
import type { ProductionConfig } from '../config/environment.ts';
import { renderNotificationEmail } from '../emails/notification.email.ts';
import {
  deletePushToken,
  findFallbackEmailAddress,
  selectPushTokens,
  upsertPushDevice,
  type PushDevice,
} from '../models/pushDevice.model.ts';
import { getShareUrl } from '../walks/shareUrl.ts';
import type { Mailer } from './mailer.ts';
import { postToPushGateway } from './pushGateway.ts';
import type { PushPayload } from './pushPayload.ts';

const KINDS_WITHOUT_EMAIL: NotificationKind[] = ['photo_commented', 'photos_added'];

export interface PushSender {
  /** Rejects when the delivery should be retried. */
  send: (userId: string, kind: NotificationKind, payload: PushPayload) => Promise<void>;
  register: (device: PushDevice) => Promise<void>;
}

interface PushSenderDependencies {
  config: ProductionConfig;
  databasePool: Pool;
  mailer: Mailer;
  logger: Logger;
}

/** Sends through the push gateway, and by email when there is no gateway or it accepts none of the user's devices. */
export function createPushSender({ config, databasePool, mailer, logger }: PushSenderDependencies): PushSender {
  /** Returns whether the gateway accepted the push. */
  async function sendToDevice(pushToken: PushToken, kind: NotificationKind, payload: PushPayload): Promise<boolean> {
    if (!config.pushGatewayUrl) return false;
    const settings = { url: config.pushGatewayUrl, bearerToken: config.pushGatewayToken };
    const result = await postToPushGateway(settings, pushToken, kind, payload);

    if (result === 'invalidToken') await deletePushToken(databasePool, pushToken.token);
    if (result !== 'accepted') logger.warn('Push not accepted', { result, platform: pushToken.platform });
    return result === 'accepted';
  }

  async function sendEmail(userId: string, payload: PushPayload): Promise<void> {
    const address = await findFallbackEmailAddress(databasePool, userId);
    const walkUrl = getShareUrl(config.settings, payload.walkId);
    if (address) await mailer.send(renderNotificationEmail(address, payload, walkUrl));
  }

  return {
    async send(userId, kind, payload) {
      const pushTokens = await selectPushTokens(databasePool, userId);
      const acceptances = await Promise.all(pushTokens.map((pushToken) => sendToDevice(pushToken, kind, payload)));
      if (!acceptances.includes(true) && !KINDS_WITHOUT_EMAIL.includes(kind)) await sendEmail(userId, payload);
    },
    register: (device) => upsertPushDevice(databasePool, device),
  };
}
