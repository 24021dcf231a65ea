import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { root, script, tool } from './run';
import { runStage, type Stage } from './stages';
import { seaweedPath } from './tools';

/** Starts what every run needs. Much of it waits on the network or keeps one core busy, so it all goes at once. */
export function setUp(...tools: string[]): Record<'tools' | 'sqlite' | 'build', Promise<boolean>> {
  return {
    tools: runStage({ name: 'tools', command: script('scripts/installTools.ts', tools) }),
    sqlite: runStage({ name: 'sqlite', command: script('scripts/install.mjs', ['sqlite']) }),
    build: runStage({ name: 'build', command: script('scripts/build.ts') }),
  };
}

/** Where a runner is to write its results. The last run's are deleted, so that they cannot be counted again. */
function resultsFile(name: string): string {
  const file = join(root, '.cache', `${name}.json`);
  rmSync(file, { force: true });
  return file;
}

/** Vitest writes Jest's format. */
function jestTally(file: string): Stage['tally'] {
  return () => {
    const { numPassedTests, numFailedTests } = JSON.parse(readFileSync(file, 'utf8'));
    return { passed: numPassedTests, failed: numFailedTests };
  };
}

export function vitest(): Stage {
  const file = resultsFile('vitest');
  const leftOut = seaweedPath() ? [] : ['--exclude=server/test/s3.test.ts'];
  const reporters = ['--reporter=default', '--reporter=json', `--outputFile.json=${file}`];
  return { name: 'vitest', command: tool('vitest', ['run', ...reporters, ...leftOut]), tally: jestTally(file) };
}

export function jest(): Stage {
  const file = resultsFile('jest');
  return {
    name: 'jest',
    command: tool('jest', ['--json', `--outputFile=${file}`], { cwd: 'app' }),
    tally: jestTally(file),
  };
}

export function playwright(...filter: string[]): Stage {
  const file = resultsFile('playwright');
  const env = { PLAYWRIGHT_JSON_OUTPUT_FILE: file };
  return {
    name: 'playwright',
    command: tool('playwright', ['test', '--reporter=list,json', '--forbid-only', ...filter], { env }),
    tally() {
      const { expected, unexpected } = JSON.parse(readFileSync(file, 'utf8')).stats;
      return { passed: expected, failed: unexpected };
    },
  };
}

export function simulation(count: number, first: number): Stage {
  return {
    name: `seeds ${first}+`,
    command: script('app/test/simulation/run.mts', [`${count}`, `${first}`]),
    tally(output) {
      const passed = Number(/(\d+) of \d+ seeds passed/.exec(output)?.[1] ?? 0);
      return { passed, failed: count - passed };
    },
  };
}
