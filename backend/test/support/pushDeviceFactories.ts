import { upsertPushDevice } from '../../src/models/pushDevice.model.ts';
import { findSessionByToken } from '../../src/models/session.model.ts';

/** Inserts the row that the production `PushSender` stores and the recording one does not. */
export async function createPushDevice({ databasePool }, user) {
  const session = await findSessionByToken(databasePool, user.token);
  await upsertPushDevice(databasePool, { token: user.id, platform: 'ios', userId: user.id, sessionId: session.id });
}
