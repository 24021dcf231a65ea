import { join } from 'node:path';
import { root, run } from './run';

// Hermes's compiler ships for x64 and macOS only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const platforms = ['--platform', 'ios', '--platform', 'android'];
run('expo', ['export', ...platforms, ...bytecode, '--output-dir', join(root, '.cache/phones')], { cwd: 'app' });
