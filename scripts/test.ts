import { run } from './run';
import { installServers, installTools } from './tools';

installTools();
const leftOut = installServers();
await import('./build');
run('vitest', ['run', ...leftOut.map((file) => `--exclude=${file}`)]);
run('jest', [], { cwd: 'app' });
run('playwright', ['test']);
