import { report, runStage } from './stages';
import { jest, playwright, setUp, vitest } from './suites';

const { tools, sqlite, build } = setUp('servers');

// Two lanes, so that one fills the time in which the other waits.
await report(
  runStage(playwright('--grep-invert', '@long'), tools, sqlite, build),
  Promise.all([tools, runStage(jest(), sqlite)]).then(() => runStage(vitest(), tools, sqlite)),
);
