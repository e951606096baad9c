import { SERVER_TIME_HEADER } from '@sidelight/contracts';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import type { ServiceContext } from './context.ts';
import { requireSession } from './middleware/authentication.ts';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler.ts';
import { limitRequestsPerUser } from './middleware/rateLimit.ts';
import { createAccountRoutes } from './routes/account.routes.ts';
import { createAuthRoutes } from './routes/auth.routes.ts';
import { createConnectionRoutes } from './routes/connection.routes.ts';
import { createGeoRoutes } from './routes/geo.routes.ts';
import { createHealthRoutes } from './routes/health.routes.ts';
import { createLocationRoutes } from './routes/location.routes.ts';
import { createMediaRoutes } from './routes/media.routes.ts';
import { createMessageRoutes } from './routes/message.routes.ts';
import { createMilestoneRoutes } from './routes/milestone.routes.ts';
import { createModerationRoutes } from './routes/moderation.routes.ts';
import { createNotificationRoutes } from './routes/notification.routes.ts';
import { createParticipationRoutes } from './routes/participation.routes.ts';
import { createPhotoRoutes } from './routes/photo.routes.ts';
import { createPublicPageRoutes } from './routes/publicPage.routes.ts';
import { createUserRoutes } from './routes/user.routes.ts';
import { createWalkRoutes } from './routes/walk.routes.ts';
import { createWalkListRoutes } from './routes/walkList.routes.ts';

export function createApp(context: ServiceContext, leadingRouter?: Router): Express {
  const app = express();
  app.set('trust proxy', context.settings.trustProxyHops);
  app.set('etag', false);
  if (leadingRouter) app.use(leadingRouter);

  app.use(helmet());
  app.use((_request, response, next) => {
    response.set(SERVER_TIME_HEADER, String(context.clock.getCurrentTime().getTime()));
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: '64kb' }));

  app.use(createHealthRoutes(context));
  app.use(createAuthRoutes(context));
  app.use(createMediaRoutes(context));
  app.use(createPublicPageRoutes(context));

  // Every route below requires a session.
  app.use(requireSession(context), limitRequestsPerUser(context.settings));
  app.use(createGeoRoutes(context));
  app.use(createLocationRoutes(context));
  app.use(createUserRoutes(context));
  app.use(createAccountRoutes(context));
  app.use(createWalkListRoutes(context));
  app.use(createWalkRoutes(context));
  app.use(createParticipationRoutes(context));
  app.use(createMessageRoutes(context));
  app.use(createPhotoRoutes(context));
  app.use(createConnectionRoutes(context));
  app.use(createModerationRoutes(context));
  app.use(createMilestoneRoutes(context));
  app.use(createNotificationRoutes(context));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context.logger));
  return app;
}
