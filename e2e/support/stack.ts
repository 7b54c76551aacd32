import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** Starts the real server and the sandbox on a temporary database, and serves the built preview. */
export async function startStack() {
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/temporaryMain.ts'],
    {
      cwd: path.join(__dirname, '../../server'),
      stdio: ['pipe', 'pipe', 'inherit'],
    }
  );
  const outputLines = createInterface(server.stdout);
  const [addressLine] = await once(outputLines, 'line');
  outputLines.on('line', console.error);
  const { apiUrl, consoleUrl, sandboxUrl } = JSON.parse(addressLine);

  const { preview } = await import('vite');
  const { createProxyOptions } = await import('../../dev/preview/proxy.mts');
  const previewServer = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: process.env.PREVIEW_DIRECTORY },
    preview: {
      host: '127.0.0.1',
      port: 0,
      proxy: createProxyOptions(apiUrl, sandboxUrl),
    },
  });

  return {
    apiUrl,
    consoleUrl,
    sandboxUrl,
    previewUrl: previewServer.resolvedUrls.local[0],
    async stop() {
      await previewServer.close();
      server.stdin.end();
      await once(server, 'exit');
    },
  };
}
