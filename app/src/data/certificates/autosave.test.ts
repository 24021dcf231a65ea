import { expect, test, vi } from 'vitest';
import { issued } from '../../../../core/test/certificates';
import { companyClient, putDraft } from '../../../test/support/certificates';
import { Autosave } from './autosave';
import { recoverUnsaved } from './unsaved';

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
      .map(
        ({ body }) =>
          `${body.conflictOf ? 'copy' : body.status}: ${[body.defects, ...body.offers.map(({ values }) => values.defects)].join(' | ')}`,
      )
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
    const { updatedAt } = type(when === 'after' ? 'min' : 'mine');
    if (when === 'after') await autosave.flush();
    await elsewhere(updatedAt);
    if (when === 'after') type('mine');
    await autosave.flush();
    expect((await all()).flatMap((draft) => draft.split(/: | \| /).slice(1)).sort()).toEqual(['mine', 'theirs']);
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
  ['an earlier', '2027-01-07T08:00:00.000Z', 'draft: mine | theirs'],
  ['a later', '2027-01-07T10:00:00.000Z', 'draft: theirs | mine'],
])('%s edit of the same field elsewhere is merged, with the other value offered', async (_, updatedAt, stored) => {
  const { elsewhere, type, autosave, all, events, notes } = await open();
  await elsewhere(updatedAt);
  type('mine');
  await autosave.flush();
  expect(await all()).toEqual([stored]);
  expect([events.replaced.mock.calls.length, events.conflict.mock.calls.length, notes.size]).toEqual([1, 0, 0]);
});

test('a keystroke typed while a merge is being written is in the draft that the editor is given', async () => {
  const { client, id, type, autosave, events, notes, unsavedText } = await open();
  await client.records.patch('certificate', id, { recommendations: 'theirs' });
  type('a');
  const saving = autosave.flush();
  await new Promise(queueMicrotask);
  type('ab');
  await saving;
  const both = { defects: 'ab', recommendations: 'theirs', offers: [] };
  expect(events.replaced).toHaveBeenCalledExactlyOnceWith(expect.objectContaining(both));
  expect(notes.size).toBe(1);
  await recoverUnsaved(client, unsavedText);
  expect((await client.records.get('certificate', id)).body).toMatchObject(both);
});

test('keystrokes recovered at launch merge with what arrived before they were saved', async () => {
  const { client, id, type, unsavedText, autosave } = await open();
  type('mine');
  await client.records.patch('certificate', id, { recommendations: 'theirs', result: 'fail' });
  await recoverUnsaved(client, unsavedText);
  const { body } = await client.records.get('certificate', id);
  expect(body).toMatchObject({ defects: 'mine', recommendations: 'theirs', result: 'fail', offers: [] });
  await autosave.flush();
});

test('a submission from elsewhere stands, and the edit here goes to Needs attention', async () => {
  const { client, id, draft, type, autosave, all, events, notes } = await open();
  await client.records.put('certificate', id, issued(draft, true));
  type('mine');
  await autosave.flush();
  expect([await all(), notes.size]).toEqual([['pending: '], 0]);
  expect(await client.attention.list()).toMatchObject([
    { reason: 'missed', offers: [{ values: { defects: 'mine' } }] },
  ]);
  expect(events.replaced).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ status: 'pending' }));
});

test('an edit outlives a discard as one copy, with what was typed while it was made', async () => {
  const { client, id, type, autosave, all, events, notes } = await open();
  await client.records.remove('certificate', id);
  type('a');
  const saving = autosave.flush();
  await new Promise(queueMicrotask);
  type('ab');
  await saving;
  expect([await all(), notes.size]).toEqual([['copy: ab'], 0]);
  expect(events.conflict).toHaveBeenCalledExactlyOnceWith({ movedTo: expect.any(String) });
});
