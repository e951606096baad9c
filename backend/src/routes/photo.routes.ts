import { commentInputSchema, pageQuerySchema, photoListQuerySchema } from '@sidelight/contracts';
import { Router } from 'express';
import type { ServiceContext } from '../context.ts';
import { IMAGE_SIZES } from '../media/mediaUrl.ts';
import { addComment, deleteComment, listComments } from '../services/comment.service.ts';
import { deletePhoto, getAlbumSummary, getPhoto, getPhotoFilePath, listPhotos } from '../services/photo.service.ts';
import { sendImage } from './imageTransfer.ts';
import { parseIdParameter } from './pathParameters.ts';
import { createUploadRoutes } from './upload.routes.ts';

export function createPhotoRoutes(context: ServiceContext): Router {
  const router = Router();
  router.use(createUploadRoutes(context));

  router.get('/walks/:walkId/album', async (request, response) => {
    response.json(await getAlbumSummary(context, parseIdParameter(request, 'walkId'), request.session.userId));
  });

  router.get('/walks/:walkId/photos', async (request, response) => {
    const query = photoListQuerySchema.parse(request.query);
    response.json(await listPhotos(context, parseIdParameter(request, 'walkId'), request.session.userId, query));
  });

  router.get('/photos/:photoId', async (request, response) => {
    response.json(await getPhoto(context, parseIdParameter(request, 'photoId'), request.session.userId));
  });

  for (const size of IMAGE_SIZES) {
    router.get(`/photos/:photoId/${size}.jpg`, async (request, response) => {
      const photoId = parseIdParameter(request, 'photoId');
      sendImage(response, await getPhotoFilePath(context, photoId, request.session.userId, size), 'members');
    });
  }

  router.delete('/photos/:photoId', async (request, response) => {
    await deletePhoto(context, parseIdParameter(request, 'photoId'), request.session.userId);
    response.sendStatus(204);
  });

  router.get('/photos/:photoId/comments', async (request, response) => {
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listComments(context, parseIdParameter(request, 'photoId'), request.session.userId, cursor));
  });

  router.post('/photos/:photoId/comments', async (request, response) => {
    const photoId = parseIdParameter(request, 'photoId');
    const input = commentInputSchema.parse(request.body);
    response.status(201).json(await addComment(context, photoId, request.session.userId, input));
  });

  router.delete('/comments/:commentId', async (request, response) => {
    await deleteComment(context, parseIdParameter(request, 'commentId'), request.session.userId);
    response.sendStatus(204);
  });

  return router;
}
