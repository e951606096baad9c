import type { FixInput } from '@sidelight/contracts';
import type { Test } from 'supertest';
import type { TestBackend, TestUser } from './factories.ts';

/** A fix at the test walks' meeting point, dated now. */
export function createFixInput(server: TestBackend, overrides: Partial<FixInput> = {}): FixInput {
  return { lat: 57.7045, lng: 11.9652, accuracyM: 5, at: server.clock.getCurrentTime().toISOString(), ...overrides };
}

export function postFix(
  server: TestBackend,
  walk: { id: string },
  user: TestUser,
  overrides?: Partial<FixInput>,
): Test {
  return user.post(`/walks/${walk.id}/fixes`, createFixInput(server, overrides));
}

export async function fetchFixes(walk: { id: string }, viewer: TestUser) {
  return (await viewer.get(`/walks/${walk.id}/fixes`).expect(200)).body.items;
}
