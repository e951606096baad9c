import { join } from 'node:path';
import { Router } from 'express';
import { DATA_DIRECTORY } from '../../backend/src/paths.ts';
import { readStreetMap } from './streetMap/readStreetMap.ts';

const EXTRACT_PATH = join(DATA_DIRECTORY, 'gothenburg.osm.pbf');

/** Mounted at `/dev`. Serves the streets that the preview draws; the extract is read on the first request. */
export function createStreetMapRoutes(): Router {
  const router = Router();
  let serializedStreetMap: Promise<string> | undefined;

  router.get('/street-map', async (_request, response) => {
    serializedStreetMap ??= readStreetMap(EXTRACT_PATH).then((streetMap) => JSON.stringify(streetMap));
    response.type('json').send(await serializedStreetMap);
  });

  return router;
}
