import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

/** Resolved as a package path, because Jest has no `import.meta` and the other runners have no `__dirname`. */
export function getImageFixturePath(fileName: string): string {
  return createRequire(resolve('package.json')).resolve(`@sidelight/backend/test/album/fixtures/${fileName}`);
}

export function readImageFixture(fileName: string): Buffer {
  return readFileSync(getImageFixturePath(fileName));
}
