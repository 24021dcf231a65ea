import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { root } from './run';

await import('./build');

const options = ['--port', process.env.PORT ?? '8080', '--data', join(root, '.data'), ...process.argv.slice(2)];
const server = spawn(process.execPath, [join(root, 'dist/cli.js'), 'serve', ...options], { stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => server.kill(signal));
server.on('exit', (code) => process.exit(code ?? 1));
