import { run } from './run';
import { installTools } from './tools';

installTools();
await import('./build');
run('vitest', ['run']);
run('playwright', ['test']);
