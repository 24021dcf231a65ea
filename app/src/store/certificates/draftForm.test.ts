import { readyToEdit } from '@hvac/core/certificates/edit';
import { typedText } from '@hvac/core/certificates/figures';
import { fieldsOf } from '@hvac/core/certificates/form';
import { valueAt, withValue } from '@hvac/core/certificates/paths';
import { blocks, problemsOf, stockProblems } from '@hvac/core/certificates/problems';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { vrfCertificate } from '../../../../core/test/certificates';
import { enter, newId } from '../../../../core/test/editing';
import { createDraftForm } from './draftForm';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const blocking = (form) =>
  form
    .checked()
    .problems.filter(blocks)
    .map(({ path }) => path);

test('a draft opens with its problems already known', () => {
  const form = createDraftForm(withValue(vrfCertificate(), 'customer.name', ''));
  expect(blocking(form)).toEqual(['customer.name']);
});

test('keystrokes are held at once, and validated once, at the pause', async () => {
  const form = createDraftForm(vrfCertificate());
  const heard = vi.fn();
  form.onChecked(heard);
  for (const text of ['9', '99', '999']) {
    form.set(enter(form.get(), { 'Suction pressure': text }), true);
    expect(form.get().typed['running.0.suctionBar']).toBe(text);
    await vi.advanceTimersByTimeAsync(200);
  }
  expect(heard).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(5000);
  await form.settle();
  expect(heard.mock.calls).toEqual([[true]]);
  expect(blocking(form)).toEqual(['running.0.suctionBar']);
});

test('Submit straight after a keystroke sees that keystroke', async () => {
  const form = createDraftForm(vrfCertificate());
  form.set(withValue(form.get(), 'equipment.serial', ''), true);
  await form.settle();
  expect(blocking(form)).toEqual(['equipment.serial']);
});

test("the stock's objections are errors like any other, until they are withdrawn", async () => {
  const form = createDraftForm(vrfCertificate());
  const [{ id }] = form.get().gasLines;
  form.know(stockProblems({ [id]: 'Only 2 kg is left' }));
  await form.settle();
  expect(blocking(form)).toEqual([`gasLines.${id}.grams`]);
  form.know({});
  await form.settle();
  expect(blocking(form)).toEqual([]);
});

test('a keystroke reaches its own box and those that follow from it, and no other', () => {
  const form = createDraftForm(readyToEdit(vrfCertificate(), newId));
  const heard = [];
  for (const { path } of fieldsOf(form.checked().sections)) form.subscribe(() => heard.push(path), path);
  const type = (entries) => {
    form.set(enter(form.get(), entries), true);
    return heard.splice(0);
  };
  const [{ id: line }] = form.get().gasLines;
  const { id: head } = form.get().equipment.indoorUnits[11];
  expect(type({ 'Indoor unit 12: Serial number': 'A' })).toEqual([`equipment.indoorUnits.${head}.serial`]);
  expect(type({ 'Suction pressure': '8' })).toEqual(['running.0.suctionBar']);
  expect(type({ 'Suction pressure': '8.' })).toEqual(['running.0.suctionBar']);
  expect(type({ 'Additional charge': '7' })).toEqual(['equipment.additionalChargeGrams', `gasLines.${line}.grams`]);
});

test("a colleague's change arrives mid-word, and no keystroke is lost", async () => {
  const form = createDraftForm(vrfCertificate());
  form.set(enter(form.get(), { 'Suction pressure': '8.' }), true);
  const email = vi.fn(() => form.get().customer.email);
  form.subscribe(email, 'customer.email');
  const { equipment } = form.checked().draft;

  form.set(withValue(structuredClone(form.get()), 'customer.email', 'jo@example.com'));
  expect(email).toHaveLastReturnedWith('jo@example.com');
  expect(form.get().typed['running.0.suctionBar']).toBe('8.');

  form.set(enter(form.get(), { 'Suction pressure': '8.5' }), true);
  await form.settle();
  const { draft } = form.checked();
  expect([draft.customer.email, draft.running[0].suctionBar]).toEqual(['jo@example.com', 8.5]);
  expect(draft.equipment).toBe(equipment);
});

test('after any edits, every box and problem is up to date, and no earlier version has been altered', async () => {
  const names = ['Customer name', 'Suction pressure', 'Additional charge', 'Tightness test: End pressure'];
  const edit = fc.tuple(fc.constantFrom(...names), fc.constantFrom('', '4', '4.', '999', 'x'), fc.boolean());
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { maxLength: 6 }), async (edits) => {
      const form = createDraftForm(vrfCertificate());
      let expected = vrfCertificate();
      const fields = fieldsOf(form.checked().sections).filter(({ kind }) => kind === 'figure' || kind === 'text');
      const textOf = (field) =>
        field.kind === 'figure' ? typedText(form.get(), field) : valueAt(form.get(), field.path);
      const boxes = fields.map(textOf);
      fields.forEach((field, index) => form.subscribe(() => (boxes[index] = textOf(field)), field.path));
      for (const [name, text, typing] of edits) {
        const before = form.get();
        const copy = structuredClone(before);
        expected = enter(before, { [name]: text });
        form.set(expected, typing);
        expect(before).toEqual(copy);
        expect(boxes).toEqual(fields.map(textOf));
      }
      await form.settle();
      expect(form.get()).toEqual(expected);
      expect(form.checked().draft).toEqual(expected);
      expect(form.checked().problems).toEqual(problemsOf(expected));
    }),
    { numRuns: 40 },
  );
});
