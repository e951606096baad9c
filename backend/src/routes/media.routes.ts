import { Router } from 'express';
import type { ServiceContext } from '../context.ts';
import { IMAGE_SIZES } from '../media/mediaUrl.ts';
import { sendImage } from './imageTransfer.ts';
import { parseIdParameter } from './pathParameters.ts';

/** Serves covers and avatars, without a session. */
export function createMediaRoutes(context: ServiceContext): Router {
  const router = Router();

  for (const size of IMAGE_SIZES) {
    router.get(`/media/:fileId-${size}.jpg`, (request, response) => {
      const fileId = parseIdParameter(request, 'fileId');
      sendImage(response, context.mediaStorage.getImagePath({ fileId, visibility: 'public' }, size), 'public');
    });
  }

  return router;
}
