import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { startBackendProcess } from '../../backend/test/support/backendProcess.ts';
import { startTcpProxy } from '../../backend/test/support/tcpProxy.ts';
import { PREVIEW_EXPORT_DIRECTORY } from './exportPreview.ts';
import { test as baseTest } from './fixtures.ts';

/** Its `backend` is behind a proxy, and adds `freezeConnections`, `killProcess` and `startProcess`. */
export const test = baseTest.extend({
  backend: [
    async ({ backendOptions }, use) => {
      const options = { ...backendOptions, hasMapData: false, previewDirectory: PREVIEW_EXPORT_DIRECTORY };
      // The first entry is the running process.
      const backends = [await startBackendProcess(options)];
      const { baseUrl, databaseUrl, mediaDirectory } = backends[0];
      const settings = { port: Number(new URL(baseUrl).port), mediaDirectory };
      const proxy = await startTcpProxy(baseUrl);

      await use({
        ...backends[0],
        baseUrl: new URL(proxy.url).origin,
        freezeConnections: proxy.freezeConnections,
        async killProcess() {
          backends[0].childProcess.kill('SIGKILL');
          await once(backends[0].childProcess, 'exit');
        },
        async startProcess() {
          backends.unshift(await startBackendProcess({ ...options, databaseUrl, settings }));
        },
      });

      await proxy.stop();
      const [runningBackend, ...killedBackends] = backends;
      await Promise.all(killedBackends.map(({ databasePool }) => databasePool.end()));
      await runningBackend.stop();
      await Promise.all(killedBackends.map((backend) => rm(backend.mediaDirectory, { recursive: true })));
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});
