import { startBackendProcess, type BackendProcess } from '../../../backend/test/support/backendProcess.ts';

/** Runs the real backend in a child process for the calling test file. The result is filled before the first test. */
export function setUpBackend(options = {}) {
  const backend = {} as BackendProcess;
  beforeAll(async () => void Object.assign(backend, await startBackendProcess(options)));
  afterEach(() => backend.setClockOffset(0));
  afterAll(() => backend.stop());
  return backend;
}
