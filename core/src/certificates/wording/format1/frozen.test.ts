import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { SATURATION_BAR } from '../../fgas/saturationTable';
import { digest } from '../../fingerprint';

test('format 1 runs no live code', () => {
  const outside = readdirSync(import.meta.dirname)
    .filter((file) => !file.endsWith('.test.ts'))
    .flatMap((file) => [
      ...readFileSync(join(import.meta.dirname, file), 'utf8').matchAll(/^import (?!type )[^;]*'(.+)';/gm),
    ])
    .map(([, path]) => path)
    .filter((path) => !path.startsWith('./'));
  expect(outside).toEqual(['../../fgas/saturationTable']);
});

test('the saturation table is the one that format 1 printed from', () => {
  const advice =
    'Issued certificates work out their superheat from this table. Copy it as it was into wording/format1, ' +
    'import the copy in working.ts and here, and only then change the live one. Do not change this digest.';
  expect(digest(SATURATION_BAR), advice).toBe('ce6274e30aecd882e5d3bafb52c330c5f38517203ebfe8a4cdb8a5ff22e01c25');
});
