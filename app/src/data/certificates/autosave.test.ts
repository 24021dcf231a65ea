import { expect, test, vi } from 'vitest';
import { issued } from '../../../../core/test/certificates';
import { companyClient, putDraft } from '../../../test/support/certificates';
import { Autosave, recoverUnsaved } from './autosave';

async function open() {
  const time = { now: Date.parse('2027-01-07T09:00:00Z') };
  const client = await companyClient({ clock: { now: () => new Date(time.now) } });
  const id = await putDraft(client);
  const draft = (await client.records.get('certificate', id)).body;
  const notes = new Map();
  const unsavedText = {
    write: (key, text) => notes.set(key, text),
    remove: (key) => notes.delete(key),
    entries: () => [...notes],
  };
  const events = { replaced: vi.fn(), conflict: vi.fn(), failed: vi.fn() };
  const autosave = new Autosave(client, unsavedText, id, draft, events);
  const type = (defects) => autosave.change({ ...draft, defects });
  const all = async () =>
    (await client.records.list('certificate'))
      .map(({ body }) => `${body.conflictOf ? 'copy' : body.status}: ${body.defects}`)
      .sort();
  const elsewhere = (updatedAt) => client.records.put('certificate', id, { ...draft, defects: 'theirs', updatedAt });
  return { client, id, draft, time, notes, unsavedText, events, autosave, type, all, elsewhere };
}

test('a pause in typing saves, and empties the unsaved text', async () => {
  const { type, all, notes } = await open();
  type('a');
  type('ab');
  await vi.waitFor(async () => expect(await all()).toEqual(['draft: ab']), { timeout: 10_000 });
  await vi.waitFor(() => expect(notes.size).toBe(0));
});

test('whenever the app closes, the last keystroke is there at the next launch, with no copy', async () => {
  const { client, type, all, unsavedText, notes, autosave } = await open();
  type('a');
  const saving = autosave.flush();
  await new Promise(queueMicrotask);
  type('ab');
  const duringTheWrite = [...notes];
  await saving;
  await recoverUnsaved(client, { ...unsavedText, entries: () => duringTheWrite });
  expect(await all()).toEqual(['draft: ab']);
  await recoverUnsaved(client, { ...unsavedText, entries: () => [...duringTheWrite, ['torn', '{"format":1,"kn']] });
  await autosave.flush();
  expect(await all()).toEqual(['draft: ab']);
});

test('edits keep their order when the clock goes back', async () => {
  const { type, time } = await open();
  const first = type('a');
  time.now -= 3_600_000;
  expect(type('ab').updatedAt > first.updatedAt).toBe(true);
});

test.each(['before', 'after'])(
  "with a clock behind the draft's, an edit with the same time that arrives %s a save here is not written over",
  async (when) => {
    const { type, time, all, elsewhere, autosave } = await open();
    time.now -= 400 * 86_400_000;
    const { updatedAt } = type('mine');
    if (when === 'after') await autosave.flush();
    await elsewhere(updatedAt);
    if (when === 'after') type('mine');
    await autosave.flush();
    expect((await all()).map((draft) => draft.split(': ')[1]).sort()).toEqual(['mine', 'theirs']);
  },
);

test('a failed save is reported and kept, and works when tried again', async () => {
  const { client, type, all, notes, events, autosave } = await open();
  vi.spyOn(client.records, 'transaction').mockRejectedValueOnce(new Error('Out of storage'));
  type('a');
  await expect(autosave.flush()).rejects.toThrow('Out of storage');
  expect(events.failed).toHaveBeenLastCalledWith(new Error('Out of storage'));
  expect(notes.size).toBe(1);
  await autosave.flush();
  expect(events.failed).toHaveBeenLastCalledWith(null);
  expect(await all()).toEqual(['draft: a']);
});

test.each([
  [
    'an earlier edit',
    ({ elsewhere }) => elsewhere('2027-01-07T08:00:00.000Z'),
    ['copy: theirs', 'draft: mine'],
    'kept',
  ],
  [
    'a later edit',
    ({ elsewhere }) => elsewhere('2027-01-07T10:00:00.000Z'),
    ['copy: mine', 'draft: theirs'],
    'movedTo',
  ],
  [
    'a submit',
    ({ client, id, draft }) => client.records.put('certificate', id, issued(draft, true)),
    ['copy: mine', 'pending: '],
    'movedTo',
  ],
  ['a discard', ({ client, id }) => client.records.remove('certificate', id), ['copy: mine'], 'movedTo'],
])('%s from another device is not written over, and the edit here is not lost', async (_, arrive, stored, outcome) => {
  const editor = await open();
  await arrive(editor);
  editor.type('mine');
  await editor.autosave.flush();
  expect(await editor.all()).toEqual(stored);
  expect(editor.events.conflict).toHaveBeenCalledExactlyOnceWith({ [outcome]: expect.any(String) });
  expect(editor.notes.size).toBe(0);
});
