import type { ServiceContext } from '../../backend/src/context.ts';

export async function seedDemoData(_context: ServiceContext): Promise<void> {}
