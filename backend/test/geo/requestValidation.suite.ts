import { beforeAll, describe, expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import { createTestUser, TEST_WAYPOINTS, type TestBackend, type TestUser } from '../support/factories.ts';
import { parsePositions } from './extractFixtures.ts';

export function describeRequestValidation(server: TestBackend): void {
  describe('request validation', () => {
    let user: TestUser;

    beforeAll(async () => {
      user = await createTestUser(server);
    });

    it.each([
      ['get', '/geo/cities?query=oslo'],
      ['get', '/geo/places?query=oslo&lat=0&lng=0'],
      ['get', '/geo/address?lat=0&lng=0'],
      ['post', '/geo/routes'],
    ] as const)('requires a session for %s %s', async (method, path) => {
      const response = await createApiClient(server)[method](path);

      expect(response.status).toBe(401);
    });

    it.each([
      ['/geo/cities', 'query'],
      ['/geo/cities?query=a&query=b', 'query'],
      ['/geo/cities?query=a%00', 'query'],
      ['/geo/places?query=park&lng=0', 'lat'],
      ['/geo/places?query=park&lat=91&lng=0', 'lat'],
      ['/geo/address?lat=0&lng=', 'lng'],
      ['/geo/address?lat=NaN&lng=0', 'lat'],
    ])('names the invalid field of %s', async (path, field) => {
      const response = await user.get(path).expect(400);

      expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
    });

    it.each([
      ['51 waypoints', Array(51).fill([57.7, 11.97]), 'A route can have at most 50 points.'],
      ['more than 50 km', parsePositions('0,0 50001,0'), 'A route can be at most 50 km long.'],
      ['a longitude of 181', [[0, 181]], 'Longitude must be a number from -180 to 180.'],
      ['no waypoint list', undefined, 'Waypoints must be a list of [lat, lng] pairs.'],
    ])('refuses a route with %s', async (_description, waypoints, message) => {
      const response = await user.post('/geo/routes', { waypoints }).expect(400);

      expect(response.body.message).toBe(message);
    });

    it.each(['/geo/address?lat=5e-324&lng=1e-200', '/geo/places?query=kungsgatan&lat=5e-324&lng=5e-324'])(
      'accepts the near-zero coordinates of %s',
      async (path) => {
        expect((await user.get(path)).status).toBe(200);
      },
    );

    it('routes 50 waypoints in the bundled region', async () => {
      const waypoints = Array.from({ length: 50 }, (_value, index) => TEST_WAYPOINTS[index % 3]);

      const response = await user.post('/geo/routes', { waypoints }).expect(200);

      expect(response.body.legs.filter((leg) => leg.isSnapped)).toHaveLength(49);
    });

    it('accepts a route at a pole', async () => {
      const response = await user
        .post('/geo/routes', {
          waypoints: [
            [90, 180],
            [89.99, 0],
          ],
        })
        .expect(200);

      expect(response.body.legs).toEqual([{ distanceM: 1112, isSnapped: false, endIndex: 1 }]);
    });
  });
}
