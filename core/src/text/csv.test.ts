import { expect, test } from 'vitest';
import { writeCsv } from './csv';

const written = (rows) => Buffer.from(writeCsv(rows)).toString('utf8');

test('writes what Excel expects', () => {
  expect(
    written([
      ['Café, "Rouge"', null, -1.5],
      ['two\nlines', '007', 0],
    ]),
  ).toBe('\uFEFF"Café, ""Rouge""",,-1.5\r\n"two\nlines",007,0\r\n');
});

test.each(['=1+1', '+44 20', '-2+3', '@SUM(A1)', ' =1', '\t1', '=1\n+2', '＝1'])('keeps %j as text', (cell) => {
  expect(written([[cell]])).toBe(`\uFEFF"'${cell}"\r\n`);
});

test('ends every row, and quotes only what needs it', () => {
  expect(written([])).toBe('\uFEFF');
  expect(written([[], [''], [' a', 'b ', 'c d', "e'f", 'g;h\ti', 'j\rk'], ['="x"']])).toBe(
    `\uFEFF\r\n\r\n" a","b ",c d,e'f,g;h\ti,"j\rk"\r\n"'=""x"""\r\n`,
  );
});
