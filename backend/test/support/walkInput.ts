import { DAY_MS, HOUR_MS } from '@sidelight/contracts';
import { createTestUser, getRelativeTime, TEST_MEETING_POINT, TEST_WAYPOINTS, type TestBackend } from './factories.ts';

/** A body for `POST /walks` that can be published: the walk starts in 24 hours and lasts 2 hours. */
export function createWalkInput(server: TestBackend, overrides = {}) {
  const startAt = getRelativeTime(server, DAY_MS);
  return {
    title: 'Harbour light',
    startAt: startAt.toISOString(),
    endAt: new Date(startAt.getTime() + 2 * HOUR_MS).toISOString(),
    capacity: 8,
    meetingPoint: TEST_MEETING_POINT,
    route: { waypoints: TEST_WAYPOINTS },
    ...overrides,
  };
}

/** Creates a draft through the API. Creates its host too, unless `host` is given. */
export async function createDraft(server: TestBackend, options = {}) {
  const { host = await createTestUser(server, { displayName: 'Test Host' }), ...overrides } = options;
  const response = await host.post('/walks', createWalkInput(server, overrides)).expect(201);
  return { host, walk: response.body };
}
