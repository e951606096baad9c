import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import {
  DAY_MS,
  formatCount,
  MINUTE_MS,
  SECOND_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_RESEND_INTERVAL_S,
  type CodeVerification,
  type SignInResult,
} from '@sidelight/contracts';
import { describeError } from '../config/logger.ts';
import type { ServiceContext } from '../context.ts';
import { runInTransaction } from '../database/pool.ts';
import { renderSignInCodeEmail } from '../emails/signInCode.email.ts';
import { ApiError } from '../errors.ts';
import { insertSession } from '../models/session.model.ts';
import {
  deleteSignInCode,
  deleteSignInCodesBefore,
  insertSignInCode,
  lockSignInCodes,
  recordSignInAttempt,
  type SignInCode,
} from '../models/signInCode.model.ts';
import { upsertUserByEmail } from '../models/user.model.ts';

const MAX_ATTEMPT_COUNT = 5;
const MAX_DAILY_CODES_PER_IP = 10;
const MAX_DAILY_CODES = 50;

export async function sendSignInCode(context: ServiceContext, email: string, ipAddress: string): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeId = await runInTransaction(context.databasePool, async (client) => {
    const previousCodes = await lockSignInCodes(client, email);
    const now = context.clock.getCurrentTime();
    assertResendIntervalElapsed(previousCodes, now);
    assertBelowDailyLimit(previousCodes, MAX_DAILY_CODES, now);
    assertBelowDailyLimit(
      previousCodes.filter((previous) => previous.ipAddress === ipAddress),
      MAX_DAILY_CODES_PER_IP,
      now,
    );
    return insertSignInCode(client, {
      email,
      codeHmac: computeCodeHmac(context, email, code),
      ipAddress,
      createdAt: now,
    });
  });

  try {
    await context.mailer.send(renderSignInCodeEmail(email, code));
  } catch (error) {
    // An unsent code must neither replace the previous one nor count against the limits.
    await deleteSignInCode(context.databasePool, codeId);
    context.logger.warn('Sign-in email failed', describeError(error));
    throw new ApiError(503, 'EMAIL_UNAVAILABLE', 'We couldn’t send the email. Check the address and try again.');
  }
}

export async function verifySignInCode(
  context: ServiceContext,
  { email, code }: CodeVerification,
): Promise<SignInResult> {
  // A wrong code returns null instead of throwing, so that the transaction commits the attempt.
  const result = await runInTransaction(context.databasePool, async (client) => {
    const newestCode = (await lockSignInCodes(client, email)).at(0);
    if (!newestCode) return null;
    const now = context.clock.getCurrentTime();
    assertCodeIsUsable(newestCode, now);

    const isCorrect = timingSafeEqual(
      Buffer.from(newestCode.codeHmac),
      Buffer.from(computeCodeHmac(context, email, code)),
    );
    await recordSignInAttempt(client, newestCode.id, isCorrect);
    if (!isCorrect) return null;

    const { user, isSuspended } = await upsertUserByEmail(client, email, now);
    if (isSuspended) {
      throw new ApiError(
        403,
        'ACCOUNT_SUSPENDED',
        `This account is suspended. Write to ${context.settings.moderationEmail}.`,
      );
    }
    return { token: await insertSession(client, user.id, now), user };
  });

  if (!result) throw new ApiError(400, 'CODE_INCORRECT', 'Code incorrect');
  return result;
}

/** Codes are kept for a day, because the daily limits count them. */
export async function deleteExpiredSignInCodes(context: ServiceContext): Promise<void> {
  await deleteSignInCodesBefore(context.databasePool, new Date(context.clock.getCurrentTime().getTime() - DAY_MS));
}

function computeCodeHmac(context: ServiceContext, email: string, code: string): string {
  return createHmac('sha256', context.settings.authSecret).update(`${email}:${code}`).digest('hex');
}

/** Seconds until `code` is `ageMs` old; 0 or less once it is, or when there is no code. */
function getSecondsUntilAge(code: SignInCode | undefined, ageMs: number, now: Date): number {
  return code ? Math.ceil((code.createdAt.getTime() + ageMs - now.getTime()) / SECOND_MS) : 0;
}

function assertResendIntervalElapsed(codes: SignInCode[], now: Date): void {
  const retryAfterS = getSecondsUntilAge(codes.at(0), SIGN_IN_RESEND_INTERVAL_S * SECOND_MS, now);
  if (retryAfterS > 0) {
    const message = `We just sent you a code. You can ask for another in ${formatCount(retryAfterS, 'second')}.`;
    throw new ApiError(429, 'RESEND_TOO_SOON', message, { retryAfterS });
  }
}

function assertBelowDailyLimit(codes: SignInCode[], maxCodeCount: number, now: Date): void {
  const retryAfterS = getSecondsUntilAge(codes.at(maxCodeCount - 1), DAY_MS, now);
  if (retryAfterS > 0) {
    throw new ApiError(429, 'DAILY_CODE_LIMIT', 'That’s too many codes for one day. Try again tomorrow.', {
      retryAfterS,
    });
  }
}

function assertCodeIsUsable(code: SignInCode, now: Date): void {
  if (code.isUsed || getSecondsUntilAge(code, SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS, now) <= 0) {
    throw new ApiError(410, 'CODE_EXPIRED', 'This code has expired');
  }
  if (code.attemptCount >= MAX_ATTEMPT_COUNT) {
    throw new ApiError(410, 'CODE_ATTEMPTS_EXCEEDED', 'Too many tries with this code');
  }
}
