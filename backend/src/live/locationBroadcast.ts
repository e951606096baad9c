import type { ServiceContext } from '../context.ts';

export function startLocationBroadcast(_context: ServiceContext): () => void {
  return () => undefined;
}
