import { expect, it } from 'vitest';
import { createTestUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer({ settings: { moderationEmail: 'moderators@example.com' } });

it('returns the moderation address', async () => {
  const user = await createTestUser(server);

  const response = await user.get('/contact');

  expect(response.body).toEqual({ email: 'moderators@example.com' });
});
