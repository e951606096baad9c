import { join } from 'node:path';
import { idSchema } from '@sidelight/contracts';
import express, { Router } from 'express';
import type { ServiceContext } from '../context.ts';
import { renderAccountDeletionPage } from '../pages/accountDeletion.page.ts';
import { renderWalkNotFoundPage, renderWalkPage } from '../pages/walk.page.ts';
import { DATA_DIRECTORY } from '../paths.ts';
import { findPublicWalk } from '../services/publicWalk.service.ts';

export function createPublicPageRoutes(context: ServiceContext): Router {
  const router = Router();

  router.get('/w{/:walkId}', async (request, response) => {
    const walkId = idSchema.safeParse(request.params.walkId).data;
    const walk = walkId ? await findPublicWalk(context, walkId) : null;
    if (walk) response.send(renderWalkPage(walk, context.settings));
    else response.status(404).send(renderWalkNotFoundPage(context.settings));
  });

  router.get('/delete-account', (_request, response) => {
    response.send(renderAccountDeletionPage(context.settings.moderationEmail));
  });

  router.use('/fonts', express.static(join(DATA_DIRECTORY, 'fonts')));

  return router;
}
