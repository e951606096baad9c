import { photoUploadSchema } from '@sidelight/contracts';
import { Router } from 'express';
import type { ServiceContext } from '../context.ts';
import { removeAvatar, setAvatar } from '../services/avatar.service.ts';
import { removeCover, setCover } from '../services/cover.service.ts';
import { addPhoto, authorizeUpload } from '../services/photoUpload.service.ts';
import { receiveFile } from './imageTransfer.ts';
import { parseIdParameter } from './pathParameters.ts';

export function createUploadRoutes(context: ServiceContext): Router {
  const router = Router();

  router.post('/walks/:walkId/photos', async (request, response) => {
    const walkId = parseIdParameter(request, 'walkId');
    const { userId } = request.session;
    await authorizeUpload(context, walkId, userId);

    const result = await receiveFile(context, request, response, async (sourcePath) => {
      const { photoType, clientId, exposure } = photoUploadSchema.parse(request.body);
      return photoType === 'cover'
        ? setCover(context, walkId, userId, sourcePath)
        : addPhoto(context, { walkId, userId, sourcePath, clientId, exposure });
    });
    response.status(201).json(result);
  });

  router.delete('/walks/:walkId/cover', async (request, response) => {
    await removeCover(context, parseIdParameter(request, 'walkId'), request.session.userId);
    response.sendStatus(204);
  });

  router.post('/me/avatar', async (request, response) => {
    const { userId } = request.session;
    response.json(await receiveFile(context, request, response, (path) => setAvatar(context, userId, path)));
  });

  router.delete('/me/avatar', async (request, response) => {
    response.json(await removeAvatar(context, request.session.userId));
  });

  return router;
}
