import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { root } from './run';

await import('./build');

const given = process.argv.slice(2);
const command = given.includes('--demo')
  ? ['--import', 'tsx', 'demo/start.ts']
  : ['dist/cli.js', 'serve', '--data', process.env.DATA_DIR ?? join(root, '.data'), ...given];
const server = spawn(process.execPath, command, { cwd: root, stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => server.kill(signal));
server.on('exit', (code) => process.exit(code ?? 0));
