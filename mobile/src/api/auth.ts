import { SECOND_MS, type CodeVerification, type SignInResult } from '@sidelight/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { beginSession } from '../services/session.service.ts';
import { api } from './client.ts';
import { hasErrorCode } from './requestError.ts';

export interface CodeDelivery {
  /** False when the code sent less than a minute ago is still the newest. */
  isNewCode: boolean;
  /** Epoch milliseconds by the phone's clock. */
  resendAtMs: number;
}

async function requestCode(email: string): Promise<CodeDelivery> {
  try {
    const { resendAfterS } = await api.post<{ resendAfterS: number }>('/auth/code', { email });
    return { isNewCode: true, resendAtMs: Date.now() + resendAfterS * SECOND_MS };
  } catch (error) {
    if (!hasErrorCode(error, 'RESEND_TOO_SOON')) throw error;
    return { isNewCode: false, resendAtMs: Date.now() + error.retryAfterS * SECOND_MS };
  }
}

export function useRequestCode(): UseMutationResult<CodeDelivery, Error, string> {
  return useMutation({ mutationFn: requestCode, meta: { hasInlineError: true } });
}

export function useVerifyCode(): UseMutationResult<void, Error, CodeVerification> {
  return useMutation({
    mutationFn: async (verification) => beginSession(await api.post<SignInResult>('/auth/verify', verification)),
    meta: { hasInlineError: true },
  });
}
