import { expect, it } from 'vitest';
import { isSameName } from './names';

it('takes a name as a phone keyboard types it, and no other', () => {
  expect(isSameName(' o’brien air–con ltd ', "O'Brien Air-Con Ltd.")).toBe(true);
  for (const typed of ['', ' ', "O'Brien", "O'Brien Air-Con Ltd 2"])
    expect(isSameName(typed, "O'Brien Air-Con Ltd")).toBe(false);
  expect([isSameName('', '...'), isSameName('...', '...')]).toEqual([false, true]);
});
