import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { root } from '../../scripts/run';

/** The built `hvac-cert serve` on a free port. It can be stopped, and started again at the same address. */
export async function launchServer({ cli = join(root, 'dist/cli.js'), env = {} } = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'hvac-e2e-'));
  let child;
  const server = {
    url: '',
    dataDir,
    /** All that it has printed. */
    log: '',
    async start() {
      if (child) return;
      const port = server.url ? new URL(server.url).port : '0';
      child = spawn(process.execPath, [cli, 'serve', '--port', port, '--data', dataDir], {
        env: { ...process.env, ...env },
      });
      const from = server.log.length;
      server.url = await new Promise<string>((resolve, reject) => {
        const read = (text) => {
          server.log += text;
          const address = server.log.slice(from).match(/http:\/\/[\w.]+:\d+/);
          if (address) resolve(address[0]);
        };
        child.stdout.on('data', read);
        child.stderr.on('data', read);
        child.once('exit', () => reject(new Error(`The server stopped:\n${server.log}`)));
      });
    },
    async stop() {
      const stopping = child;
      child = undefined;
      if (stopping?.kill('SIGTERM')) await once(stopping, 'exit');
    },
    async dispose() {
      await server.stop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
  await server.start();
  return server;
}
