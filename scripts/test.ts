import { run } from './run';
import { installTools } from './tools';

installTools();
await import('./build');
run('vitest', ['run']);
run('jest', [], { cwd: 'app' });
run('playwright', ['test']);
