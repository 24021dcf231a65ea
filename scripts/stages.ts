import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Command } from './run';

export interface Tally {
  passed: number;
  failed: number;
}

export interface Stage {
  name: string;
  command: Command;
  /** Reads how its tests went. A stage with none counts only if it fails. */
  tally?: (output: string) => Tally;
}

interface Result extends Tally {
  name: string;
  /** Null when it was not run. */
  seconds: number | null;
}

const NAME_WIDTH = 12;
const results: Result[] = [];

async function execute({ name, command: { args, ...options } }: Stage): Promise<{ ok: boolean; output: string }> {
  const child = spawn(process.execPath, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      output += `${line}\n`;
      if (line.trim()) console.log(`${name.padEnd(NAME_WIDTH)} | ${line}`);
    });
  }
  const [status] = await once(child, 'close');
  return { ok: status === 0, output };
}

function tallyOf({ name, tally }: Stage, output: string): Tally {
  try {
    return tally?.(output) ?? { passed: 0, failed: 0 };
  } catch (error) {
    console.log(`${name} left no results: ${error}`);
    return { passed: 0, failed: 1 };
  }
}

/** Runs once the stages that it `needs` have passed, with its name before each line. Resolves to whether it passed. */
export async function runStage(stage: Stage, ...needs: Promise<boolean>[]): Promise<boolean> {
  const { name } = stage;
  if ((await Promise.all(needs)).includes(false)) {
    results.push({ name, seconds: null, passed: 0, failed: 0 });
    return false;
  }
  const began = performance.now();
  const { ok, output } = await execute(stage);
  const { passed, failed } = tallyOf(stage, output);
  // A runner can fail with no test to blame, as when a file does not load.
  results.push({ name, seconds: (performance.now() - began) / 1000, passed, failed: Math.max(failed, ok ? 0 : 1) });
  return ok && failed === 0;
}

const clock = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`.padStart(5);

const counts = ({ passed, failed }: Tally): string => `${passed} passed, ${failed} failed`;

/** Waits for the stages, prints each one's time and the totals, and sets the exit code. */
export async function report(...stages: Promise<unknown>[]): Promise<void> {
  await Promise.all(stages);
  console.log();
  for (const { name, seconds, ...tally } of results) {
    const outcome = tally.passed + tally.failed > 0 ? counts(tally) : 'done';
    console.log(`${name.padEnd(NAME_WIDTH)} ${seconds === null ? '       not run' : `${clock(seconds)}  ${outcome}`}`);
  }
  console.log(`${'side by side'.padEnd(NAME_WIDTH)} ${clock(process.uptime())}\n`);
  const sum = (key: keyof Tally): number => results.reduce((total, result) => total + result[key], 0);
  console.log(counts({ passed: sum('passed'), failed: sum('failed') }));
  process.exitCode = sum('failed') > 0 ? 1 : 0;
}
