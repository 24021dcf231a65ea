/** `npm run simulate -- [count] [first seed]` */
import { simulate } from './simulate';

const [count = 2_000, first = 1] = process.argv.slice(2).map(Number);
const failed: number[] = [];

for (let seed = first; seed < first + count; seed++) {
  await simulate(seed).catch((error: Error) => {
    failed.push(seed);
    console.error(count === 1 ? error.message : error.message.split('\n')[0]);
  });
  if ((seed - first + 1) % 100 === 0) console.log(`${seed - first + 1} of ${count}`);
}

console.log(`${count - failed.length} of ${count} seeds passed.`);
if (failed.length > 0) console.log(`See one's steps with: npm run simulate -- 1 ${failed[0]}`);
process.exit(failed.length > 0 ? 1 : 0);
