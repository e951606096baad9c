import type { Page } from '@sidelight/contracts';
import type { ZodType } from 'zod';
import { createValidationError } from '../errors.ts';

/** Decodes the sort key that `createPage` encoded. Returns null for the first page. */
export function decodeCursor<SortKey>(cursor: string | undefined, sortKeySchema: ZodType<SortKey>): SortKey | null {
  if (!cursor) return null;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError({ cursor: 'This list is out of date. Refresh it.' });
  }
}

/** `rows` is the result of a query with `LIMIT pageSize + 1`; the extra row shows that another page exists. */
export function createPage<Row>(rows: Row[], pageSize: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, pageSize);
  if (rows.length <= pageSize) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(items[pageSize - 1]))).toString('base64url') };
}
