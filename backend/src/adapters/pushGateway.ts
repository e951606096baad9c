import {
  ANDROID_CHANNEL_ID,
  type NotificationKind,
  type NotificationReference,
  type PushToken,
} from '@sidelight/contracts';
import { z } from 'zod';
import type { PushPayload } from './pushPayload.ts';

const REQUEST_TIMEOUT_MS = 10_000;
const DEFAULT_PUSH_PATH = '/api/push';
/** Must equal the iOS bundle identifier, `APP_ID` in mobile/app.config.ts. */
const APNS_TOPIC = 'app.sidelight.mobile';
const PLATFORM_NUMBERS = { ios: 1, android: 2 };

/** The APNs reasons and FCM error messages for a token that will never work again. */
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|InvalidRegistration|Requested entity was not found|not a valid FCM registration token/i;

const responseSchema = z.object({
  counts: z.number().optional(),
  logs: z.array(z.object({ type: z.string(), error: z.string() })).nullish(),
});

interface PushGatewaySettings {
  /** The push endpoint, or only the origin when the gateway uses its default path. */
  url: string;
  bearerToken?: string;
}

type GatewayResult = 'accepted' | 'invalidToken' | 'platformDisabled';

/**
 * Posts one push to a gorush server, and throws when a retry may succeed. Each token has its own request, because
 * gorush masks the tokens in its failure logs by default.
 */
export async function postToPushGateway(
  settings: PushGatewaySettings,
  pushToken: PushToken,
  kind: NotificationKind,
  payload: PushPayload,
): Promise<GatewayResult> {
  const url = new URL(settings.url);
  if (url.pathname === '/') url.pathname = DEFAULT_PUSH_PATH;
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (settings.bearerToken) headers.set('Authorization', `Bearer ${settings.bearerToken}`);

  const response = await fetch(url, {
    method: 'POST',
    headers,
    body: JSON.stringify({ notifications: [createGatewayNotification(pushToken, kind, payload)] }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`The push gateway responded with status ${response.status}`);

  const { counts, logs } = responseSchema.parse(JSON.parse(responseText));
  const failure = logs?.find(({ type }) => type === 'failed-push');
  if (!failure) return counts === 0 ? 'platformDisabled' : 'accepted';
  if (INVALID_TOKEN_PATTERN.test(failure.error)) return 'invalidToken';
  // A transport error quotes the APNs URL, which contains the token.
  const reason = failure.error.replaceAll(pushToken.token, '<token>');
  throw new Error(`The push gateway could not deliver to platform ${pushToken.platform}: ${reason}`);
}

function createGatewayNotification(
  { token, platform }: PushToken,
  kind: NotificationKind,
  { title, body, notificationId, walkId, photoId }: PushPayload,
): object {
  const reference: NotificationReference = { id: notificationId, kind, walkId, photoId };
  const sharedFields = { tokens: [token], platform: PLATFORM_NUMBERS[platform], priority: 'high' };

  // expo-notifications reads an FCM data message whose `body` is a JSON string. A top-level `title`, `message` or
  // `sound` would make gorush send a notification message instead. `tag` makes a retried push replace the first.
  if (platform === 'android') {
    return {
      ...sharedFields,
      data: {
        title,
        message: body,
        channelId: ANDROID_CHANNEL_ID,
        tag: notificationId,
        body: JSON.stringify(reference),
      },
    };
  }

  // gorush copies `data` to the top level of the APNs payload, where expo-notifications reads the `body` object.
  return {
    ...sharedFields,
    topic: APNS_TOPIC,
    push_type: 'alert',
    title,
    message: body,
    sound: 'default',
    collapse_id: notificationId,
    'thread-id': walkId,
    data: { body: reference },
  };
}
