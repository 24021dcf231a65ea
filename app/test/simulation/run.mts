/** `npm run simulate -- [count] [first seed] [processes]`. Each process takes the next seed as it finishes one. */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

/** Failed requests are common here, and only their messages are read. */
const CHEAPER = ['--stack-trace-limit=0', '--max-semi-space-size=64', '--single-threaded-gc'];

interface Outcome {
  seed: number;
  problem: string | null;
  cpuMs: number;
}

async function work(): Promise<void> {
  const { simulate } = await import('./simulate');
  process.on('disconnect', () => process.exit());
  process.on('message', async (seed: number) => {
    const before = process.cpuUsage();
    const problem = await simulate(seed).then(
      () => null,
      (error: Error) => error.message,
    );
    const { user, system } = process.cpuUsage(before);
    process.send?.({ seed, problem, cpuMs: (user + system) / 1_000 } satisfies Outcome);
  });
  process.send?.('ready');
}

async function lead(): Promise<void> {
  const [count = 2_000, first = 1, processes = availableParallelism()] = process.argv.slice(2).map(Number);
  const outcomes: Outcome[] = [];
  let next = first;

  async function keepBusy(): Promise<void> {
    const child = fork(import.meta.filename, { execArgv: [...process.execArgv, ...CHEAPER] });
    const died = (): never => {
      throw new Error('A process of the simulation ended early.');
    };
    await once(child.on('exit', died), 'message');
    while (next < first + count) {
      child.send(next++);
      const [outcome] = (await once(child, 'message')) as [Outcome];
      if (outcome.problem) console.error(count === 1 ? outcome.problem : outcome.problem.split('\n')[0]);
      if (outcomes.push(outcome) % 100 === 0) console.log(`${outcomes.length} of ${count}`);
    }
    child.off('exit', died).disconnect();
  }
  await Promise.all(Array.from({ length: Math.min(processes, count) }, keepBusy));

  const failed = outcomes.filter(({ problem }) => problem);
  const cpuMs = outcomes.reduce((sum, outcome) => sum + outcome.cpuMs, 0) / count;
  console.log(`${count - failed.length} of ${count} seeds passed, at ${Math.round(cpuMs)} ms of CPU each.`);
  if (failed[0]) console.log(`See one's steps with: npm run simulate -- 1 ${failed[0].seed}`);
  process.exitCode = failed.length > 0 ? 1 : 0;
}

await (process.send ? work() : lead());
