import { run } from './run';
import { installTools } from './tools';

installTools();
await import('./build');
run('playwright', ['test', ...process.argv.slice(2)]);
