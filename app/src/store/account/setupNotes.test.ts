import { expect, it, vi } from 'vitest';
import { setupNotes } from './setupNotes';

const disk = new Map();
vi.mock('../../platform/unsavedText', () => ({
  unsavedTextOf: (owner) => ({
    write: (name, text) => disk.set(owner, [[name, text]]),
    remove: () => disk.delete(owner),
    entries: () => disk.get(owner) ?? [],
  }),
}));

it('gives what was typed back to the same sign-in alone, until it is forgotten or torn', () => {
  setupNotes('sam').keep({ name: 'Pennine Cooling' });
  expect([setupNotes('sam').typed, setupNotes('alex').typed]).toEqual([{ name: 'Pennine Cooling' }, {}]);
  setupNotes('sam').forget();
  expect(setupNotes('sam').typed).toEqual({});
  disk.set('sam', [['setup', '{"na']]);
  expect(setupNotes('sam').typed).toEqual({});
});
