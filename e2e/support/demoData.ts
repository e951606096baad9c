import { createApiClient } from '../../backend/test/support/apiClient.ts';
import { insertSession } from '../../backend/src/models/session.model.ts';
import { DEMO_ACCOUNTS, getDemoEmail } from '../../dev/seed/demoAccounts.ts';

/** Opens a session for a seeded account. The result has the shape of a `TestUser`. */
export async function getDemoUser(backend, accountKey) {
  const email = getDemoEmail(accountKey);
  const { rows } = await backend.databasePool.query('SELECT id FROM users WHERE email = $1', [email]);
  const token = await insertSession(backend.databasePool, rows[0].id, backend.clock.getCurrentTime());
  return {
    id: rows[0].id,
    email,
    displayName: DEMO_ACCOUNTS[accountKey].displayName,
    token,
    ...createApiClient(backend, token),
  };
}

export { getDemoWalkId } from '../../dev/seed/demoIds.ts';
