import { createPublishedWalk, createTestUser } from '../support/factories.ts';

export async function createChat(server, walkOptions = {}) {
  const member = await createTestUser(server, { displayName: 'Maya Okafor' });
  const otherMember = await createTestUser(server, { displayName: 'Kenji Sato' });
  const { host, walk } = await createPublishedWalk(server, { members: [member, otherMember], ...walkOptions });
  return { host, member, otherMember, walk };
}
