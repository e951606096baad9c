import { execSync, spawn, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const BACKEND_DIRECTORY = join(import.meta.dirname, '../..');

export interface ProductionProcess {
  baseUrl: string;
  childProcess: ChildProcess;
  logLines: string[];
  exitCode: Promise<number | null>;
}

interface ProductionResources {
  databaseUrl: string;
  smtpPort: number;
  mediaDirectory: string;
}

export function buildBackend(): void {
  execSync('npm run build', { cwd: BACKEND_DIRECTORY, stdio: 'pipe' });
}

export function createProductionEnvironment({
  databaseUrl,
  smtpPort,
  mediaDirectory,
}: ProductionResources): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    MAIL_FROM: 'Sidelight <hello@sidelight.example>',
    AUTH_SECRET: 'a-test-secret-of-at-least-32-characters',
    PUBLIC_URL: 'https://sidelight.example',
    MEDIA_DIRECTORY: mediaDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

/** Runs the output of `buildBackend`. Rejects with the log when the process exits before it listens. */
export async function startProductionProcess(environment: Record<string, string>): Promise<ProductionProcess> {
  const childProcess = spawn(process.execPath, [join(BACKEND_DIRECTORY, 'dist/server.js')], { env: environment });
  const exitCode = new Promise<number | null>((resolve) => childProcess.once('close', resolve));
  const logLines: string[] = [];
  createInterface(childProcess.stderr).on('line', (line) => logLines.push(line));

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(childProcess.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('"Server started"')) resolve((JSON.parse(line) as { port: number }).port);
    });
    void exitCode.then((code) => reject(new Error(`The server exited with code ${code}: ${logLines.join('\n')}`)));
  });
  return { baseUrl: `http://127.0.0.1:${port}`, childProcess, logLines, exitCode };
}
