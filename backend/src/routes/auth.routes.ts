import { codeRequestSchema, codeVerificationSchema, SIGN_IN_RESEND_INTERVAL_S } from '@sidelight/contracts';
import { Router } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import type { ServiceContext } from '../context.ts';
import { requireSession } from '../middleware/authentication.ts';
import { limitSignInRequestsPerIp } from '../middleware/rateLimit.ts';
import { sendSignInCode, verifySignInCode } from '../services/auth.service.ts';
import { revokeSession } from '../services/session.service.ts';

export function createAuthRoutes(context: ServiceContext): Router {
  const router = Router();
  const rateLimiter = limitSignInRequestsPerIp(context.settings);

  router.post('/auth/code', rateLimiter, async (request, response) => {
    const { email } = codeRequestSchema.parse(request.body);
    await sendSignInCode(context, email, ipKeyGenerator(request.ip ?? ''));
    response.json({ resendAfterS: SIGN_IN_RESEND_INTERVAL_S });
  });

  router.post('/auth/verify', rateLimiter, async (request, response) => {
    response.json(await verifySignInCode(context, codeVerificationSchema.parse(request.body)));
  });

  router.delete('/auth/session', requireSession(context), async (request, response) => {
    await revokeSession(context, request.session);
    response.sendStatus(204);
  });

  return router;
}
