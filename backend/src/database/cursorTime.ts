import { z } from 'zod';

const MAX_TIME_MS = Date.UTC(9999, 0);

/** Reads a time that a cursor holds as epoch milliseconds, within a range that PostgreSQL accepts. */
export const cursorTimeSchema = z
  .int()
  .min(0)
  .max(MAX_TIME_MS)
  .transform((timeMs) => new Date(timeMs));
