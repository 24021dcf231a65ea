// Plain JavaScript, because it runs before there is anything to run TypeScript with.
// `packages` or `sqlite` does that half alone: SQLite takes a while to compile, and the tests build the app meanwhile.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';

/** @param {string} path @returns {number} */
const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** @param {string} command @returns {void} */
function npm(command) {
  const { status } = spawnSync(`npm ${command}`, { shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

const half = process.argv[2];
const installedAt = changedAt('node_modules/.package-lock.json');

// npm writes the lockfile just after its own record of an install.
if (half !== 'sqlite' && installedAt + 5000 < changedAt('package-lock.json')) {
  console.log('Installing packages. The first time takes a few minutes.');
  npm(`${installedAt ? 'install --no-save' : 'ci'} --include=dev --ignore-scripts --no-audit --no-fund`);
}

// It is the one package that needs its install script.
const opensSqlite = () => spawnSync(process.execPath, ['-e', "require('better-sqlite3')(':memory:')"]).status === 0;
if (half !== 'packages' && !opensSqlite()) {
  console.log('Building SQLite.');
  npm('rebuild better-sqlite3');
}
