import { Router } from 'express';

/** Mounted at `/dev`. */
export function createStreetMapRoutes(): Router {
  return Router();
}
