import { join } from 'node:path';
import { root } from '../scripts/run';
import { startDemo } from './sampleCompany';

console.log('Making a sample company with a year of work.');
const { server, login, recoveryCode } = await startDemo({
  PORT: process.env.PORT ?? '8090',
  WEB_DIR: process.env.WEB_DIR ?? join(root, 'dist/web'),
});
console.log(`The sample company is running at ${server.url}
Sign in as "${login}", then enter the recovery code ${recoveryCode}
Its data is made up, and the server forgets it when it stops.`);
