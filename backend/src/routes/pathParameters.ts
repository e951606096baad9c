import { idSchema } from '@sidelight/contracts';
import type { Request } from 'express';
import { createValidationError } from '../errors.ts';

export function parseIdParameter(request: Request, parameterName: string): string {
  const result = idSchema.safeParse(request.params[parameterName]);
  if (!result.success) throw createValidationError({ [parameterName]: result.error.issues[0].message });
  return result.data;
}
