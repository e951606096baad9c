import { z } from 'zod';
import type { CurrentUser } from './user.ts';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_RESEND_INTERVAL_S = 60;

const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';
const INVALID_CODE_MESSAGE = 'Enter the six digits from the email.';

export const emailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string(INVALID_CODE_MESSAGE)
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, INVALID_CODE_MESSAGE),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export interface SignInResult {
  token: string;
  user: CurrentUser;
}
