import { citySearchQuerySchema, placeSearchQuerySchema, pointQuerySchema, waypointsSchema } from '@sidelight/contracts';
import { Router } from 'express';
import { z } from 'zod';
import type { ServiceContext } from '../context.ts';

const routeRequestSchema = z.object({ waypoints: waypointsSchema });

export function createGeoRoutes({ geoProvider }: ServiceContext): Router {
  const router = Router();

  router.get('/geo/cities', async (request, response) => {
    const { query } = citySearchQuerySchema.parse(request.query);
    response.json({ items: await geoProvider.searchCities(query), nextCursor: null });
  });

  router.get('/geo/places', async (request, response) => {
    const { query, ...origin } = placeSearchQuerySchema.parse(request.query);
    response.json({ items: await geoProvider.searchPlaces(query, origin), nextCursor: null });
  });

  router.get('/geo/address', async (request, response) => {
    response.json(await geoProvider.findAddress(pointQuerySchema.parse(request.query)));
  });

  router.post('/geo/routes', async (request, response) => {
    const { waypoints } = routeRequestSchema.parse(request.body);
    response.json(await geoProvider.computeRoute(waypoints));
  });

  return router;
}
