import { idSchema } from '@sidelight/contracts';
import { z } from 'zod';
import { decodeCursor } from '../database/pagination.ts';
import type { CreationSortKey } from '../models/albumViewer.model.ts';

const sortKeySchema = z.tuple([z.int().min(0).max(Date.UTC(9999, 0)), idSchema]);

export function decodeCreationCursor(cursor: string | undefined): CreationSortKey | null {
  return decodeCursor(cursor, sortKeySchema);
}

export function getCreationSortKey({ createdAt, id }: { createdAt: string; id: string }): CreationSortKey {
  return [Date.parse(createdAt), id];
}
