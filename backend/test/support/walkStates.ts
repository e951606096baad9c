import {
  createPublishedWalk,
  createTestUser,
  type HostedWalk,
  type TestBackend,
  type TestUser,
  type WalkOptions,
} from './factories.ts';

/** Capacity 2, taken by the host and `member`. */
export async function createFullWalk(
  server: TestBackend,
  options: WalkOptions = {},
): Promise<HostedWalk & { member: TestUser }> {
  const member = await createTestUser(server);
  return { member, ...(await createPublishedWalk(server, { ...options, capacity: 2, members: [member] })) };
}

export function createCancelledWalk(server: TestBackend, options: WalkOptions = {}): Promise<HostedWalk> {
  return createPublishedWalk(server, { ...options, status: 'cancelled' });
}
