// Fails when a production bundle contains a module of dev/ or test/, or of the browser preview's renderer.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLE_DIRECTORIES = ['backend/dist', 'mobile/dist/_expo/static/js/ios', 'mobile/dist/_expo/static/js/android'];

function isForbiddenSource(sourcePath) {
  if (sourcePath.includes('node_modules/')) return sourcePath.includes('node_modules/react-native-web/');
  return /(^|\/)(dev|test|e2e|bench)\//.test(sourcePath);
}

for (const directory of BUNDLE_DIRECTORIES) {
  const sourceMapNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.map'));
  assert.ok(sourceMapNames.length > 0, `${directory} contains no source map`);

  for (const sourceMapName of sourceMapNames) {
    const bundlePath = join(directory, sourceMapName.replace(/\.map$/, ''));
    const { sources } = JSON.parse(readFileSync(join(directory, sourceMapName), 'utf8'));
    assert.deepEqual(sources.filter(isForbiddenSource), [], `${bundlePath} contains development code`);
    console.log(`${bundlePath}: ${sources.length} modules, ${Math.round(statSync(bundlePath).size / 1000)} kB`);
  }
}
