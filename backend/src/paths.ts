import { join } from 'node:path';

// This file stays directly under src/, so that the parent directory is the same for the source and for dist/.
const BACKEND_DIRECTORY = join(import.meta.dirname, '..');

export const MIGRATIONS_DIRECTORY = join(BACKEND_DIRECTORY, 'migrations');
export const DATA_DIRECTORY = join(BACKEND_DIRECTORY, 'data');
