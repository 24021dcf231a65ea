import { it } from 'vitest';
import { simulate } from './simulate';

// `npm run simulate` runs 2,000 of these.
it.each(Array.from({ length: 12 }, (_, index) => index + 1))('loses nothing on seed %i', (seed) => simulate(seed));

it('keeps the time of a certificate that a server lost and gave the same number again', () => simulate(333));
