import { z } from 'zod';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** One user-facing message per invalid field, keyed by its dotted path, such as `meetingPoint.address`. */
export type FieldErrors = Record<string, string>;

export interface ApiErrorBody {
  code: string;
  message: string;
  fieldErrors?: FieldErrors;
}

/** Response header with the server's time in epoch milliseconds, by which the phone corrects its clock. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** Lower-cased, because ids are also compared as strings and used as map keys. */
export const idSchema = z.uuid('This id is not valid.').toLowerCase();

export const pageQuerySchema = z.object({ cursor: z.string().max(1000).optional() });

export function getFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) {
    fieldErrors[issue.path.join('.') || 'body'] ??= issue.message;
  }
  return fieldErrors;
}
