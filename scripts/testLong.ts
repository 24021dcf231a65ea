import { availableParallelism } from 'node:os';
import { script } from './run';
import { report, runStage } from './stages';
import { playwright, setUp, simulation } from './suites';

const SEEDS = 300;
/** `npm test` runs those before it. */
const FIRST_SEED = 13;

const { tools, sqlite, build } = setUp();
const cores = availableParallelism();
const share = Math.ceil(SEEDS / cores);

async function bundleThenSimulate(): Promise<unknown> {
  await runStage({ name: 'phones', command: script('scripts/exportPhones.ts') }, build);
  const shares = Array.from({ length: cores }, (_, core) => simulation(share, FIRST_SEED + core * share));
  return Promise.all(shares.map((stage) => runStage(stage, sqlite)));
}

await report(runStage(playwright('--grep', '@long'), tools, sqlite, build), bundleThenSimulate());
