import { expect, it } from 'vitest';
import { createApiClient } from '../../backend/test/support/apiClient.ts';
import { setUpTestServer } from '../../backend/test/support/testServer.ts';

const client = createApiClient(setUpTestServer());

it.each([
  ['localhost:4000', 200],
  ['walks.example', 403],
])('answers a request for the host %s with %i', async (host, expectedStatus) => {
  const response = await client.get('/dev/emails').set('Host', host);

  expect(response.status).toBe(expectedStatus);
});

it('does not let another origin read its responses', async () => {
  const response = await client.get('/dev/emails').set('Origin', 'https://walks.example');

  expect(response.headers['access-control-allow-origin']).toBeUndefined();
});
