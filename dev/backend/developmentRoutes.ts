import { SERVER_TIME_HEADER } from '@sidelight/contracts';
import cors from 'cors';
import express, { Router, type RequestHandler } from 'express';
import { ApiError } from '../../backend/src/errors.ts';
import type { DevelopmentAdapters } from './developmentAdapters.ts';
import { createStreetMapRoutes } from './streetMapRoutes.ts';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

// The Host header is checked too, so that a web page cannot read sign-in codes through DNS rebinding.
const requireLoopbackClient: RequestHandler = (request, _response, next) => {
  const isLoopbackAddress = LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '');
  if (!isLoopbackAddress || !LOOPBACK_ORIGIN_PATTERN.test(`http://${request.host}`)) {
    throw new ApiError(403, 'LOOPBACK_ONLY', 'Development routes answer loopback clients only.');
  }
  next();
};

/** Lets the preview call the API from another port, and exposes the recorded emails, pushes and the clock. */
export function createDevelopmentRoutes({ clock, mailer, pushSender }: DevelopmentAdapters): Router {
  const router = Router();
  router.use(
    cors({ origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: [SERVER_TIME_HEADER, 'Retry-After'], maxAge: 600 }),
  );
  router.use('/dev', requireLoopbackClient, createStreetMapRoutes());

  router.get('/dev/emails', (_request, response) => {
    response.json(mailer.emails);
  });

  router.get('/dev/pushes', (_request, response) => {
    response.json(pushSender.pushes);
  });

  router.put('/dev/clock', express.json(), (request, response) => {
    clock.resetTime();
    clock.advanceTime((request.body as { offsetMs: number }).offsetMs);
    response.sendStatus(204);
  });

  return router;
}
