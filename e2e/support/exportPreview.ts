import { execSync } from 'node:child_process';
import { join } from 'node:path';

const PREVIEW_PROJECT_DIRECTORY = join(import.meta.dirname, '../../dev/preview');

export const PREVIEW_EXPORT_DIRECTORY = join(PREVIEW_PROJECT_DIRECTORY, 'dist');

/** `REUSE_PREVIEW_EXPORT=1` skips the export, for a run in which only tests changed. */
export default function exportPreview() {
  if (process.env.REUSE_PREVIEW_EXPORT) return;
  execSync('npx expo export --platform web --no-minify', {
    cwd: PREVIEW_PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: undefined },
    stdio: 'pipe',
  });
}
