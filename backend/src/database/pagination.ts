import { idSchema, type Page } from '@sidelight/contracts';
import { z, type ZodType } from 'zod';
import { createValidationError } from '../errors.ts';

/** A time in a cursor. A `Date` has milliseconds, so a column that is compared with one must be `timestamptz(3)`. */
export const cursorTimeSchema = z.iso.datetime().pipe(z.coerce.date<string>().min(new Date(0)));

/** The sort key of a list that is ordered by a time and then by id. */
export const timeSortKeySchema = z.object({ time: cursorTimeSchema, id: idSchema });
export type TimeSortKey = z.infer<typeof timeSortKeySchema>;

export interface PageRange<SortKey = TimeSortKey> {
  /** The sort key of the previous page's last row; null for the first page. */
  after: SortKey | null;
  limit: number;
}

/** Decodes the sort key that `createPage` encoded. Returns null for the first page. */
export function decodeCursor<SortKey>(cursor: string | undefined, sortKeySchema: ZodType<SortKey>): SortKey | null {
  if (!cursor) return null;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError({ cursor: 'This list is out of date. Refresh it.' });
  }
}

/** The rows to select for `createPage`. */
export function getPageRange<SortKey>(
  cursor: string | undefined,
  sortKeySchema: ZodType<SortKey>,
  pageSize: number,
): PageRange<SortKey> {
  return { after: decodeCursor(cursor, sortKeySchema), limit: pageSize + 1 };
}

/** `rows` has more than `pageSize` elements when another page exists. */
export function createPage<Row>(rows: Row[], pageSize: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, pageSize);
  if (rows.length <= pageSize) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(items[pageSize - 1]))).toString('base64url') };
}

export function getCreationSortKey({ createdAt, id }: { createdAt: string; id: string }): TimeSortKey {
  return { time: new Date(createdAt), id };
}
