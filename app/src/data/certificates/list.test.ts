import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { issued, multiCertificate, splitCertificate } from '../../../../core/test/certificates';
import { nodeDevice } from '../../../test/support/nodeDevice';
import { countCertificates, listCertificates } from './list';
import { certificatesProjection } from './projection';

const stored = (body, number?) => ({ kind: 'certificate', id: randomUUID(), body, issue: number ? { number } : null });
const original = stored({ ...issued(splitCertificate()), updatedAt: '2027-01-01' }, 'PC-2027-00001');
const correction = stored(
  { ...original.body, updatedAt: '2027-01-02', corrects: { id: original.id } },
  'PC-2027-00002',
);
const emailed = stored(
  { ...issued(multiCertificate()), updatedAt: '2027-01-03', type: 'serviceQuick' },
  'PC-2027-00003',
);
const awaiting = stored({ ...original.body, updatedAt: '2027-01-04', corrects: { id: emailed.id } });
const draft = stored({ ...splitCertificate(), updatedAt: '2027-01-05' });
const event = (certificate, action) => ({
  kind: 'certificateEvent',
  id: randomUUID(),
  body: { certificateId: certificate.id, action },
});
const records = [
  original,
  correction,
  emailed,
  awaiting,
  draft,
  event(emailed, 'openedInMail'),
  event(correction, 'labelPrinted'),
];

async function readerAfter(arrivals) {
  const sql = await nodeDevice().openDatabase('list');
  await sql.exec(certificatesProjection.schema);
  for (const record of arrivals) await certificatesProjection.apply(sql, [record], []);
  return { query: sql.all };
}

test('in whatever order records arrive, only a numbered correction supersedes and only mail clears "To email"', async () => {
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(records, { minLength: records.length }), async (arrivals) => {
      const reader = await readerAfter(arrivals);
      expect(
        (await listCertificates(reader, {})).map(({ id, supersededBy, toEmail }) => [id, supersededBy, toEmail]),
      ).toEqual([
        [draft.id, null, 0],
        [awaiting.id, null, 0],
        [emailed.id, null, 0],
        [correction.id, null, 1],
        [original.id, 'PC-2027-00002', 0],
      ]);
      expect(await countCertificates(reader)).toEqual({ draft: 1, pending: 1, rejected: 0, toEmail: 1 });
    }),
    { numRuns: 40 },
  );
});

test("an engineer's counts and lists leave out their colleagues' work", async () => {
  const own = stored({ ...draft.body, engineerId: randomUUID() });
  const { engineerId } = own.body;
  const reader = await readerAfter([...records, own]);
  expect(await countCertificates(reader, engineerId)).toEqual({ draft: 1, pending: 0, rejected: 0, toEmail: 0 });
  expect(await listCertificates(reader, { status: 'draft', engineerId })).toMatchObject([{ id: own.id }]);
});

test.each([
  [{ search: '00002' }, [correction]],
  [{ search: 'pc-2027-00001' }, [original]],
  [{ search: 'SIAN llyr' }, [emailed]],
  [{ search: '41203' }, [emailed]],
  [{ search: 'harbour 1234', status: 'issued' }, [correction, original]],
  [{ search: "'; DROP TABLE certificates" }, []],
  [{ status: 'pending' }, [awaiting]],
  [{ type: 'serviceQuick' }, [emailed]],
  [{ limit: 1 }, [draft]],
])('%j', async (query, expected) => {
  const rows = await listCertificates(await readerAfter(records), query);
  expect(rows.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
});

test('a row gives the room and result, and search finds address, room, model and defect in bounded text', async () => {
  const split = splitCertificate();
  const indoorUnits = [{ ...split.equipment.indoorUnits[0], location: 'Comms room' }];
  const faulty = stored({
    ...split,
    site: { ...split.site, address: '4 Kiln Yard\nYork YO1 7HH' },
    equipment: { ...split.equipment, model: 'PUZ-ZM71', indoorUnits },
    result: 'fail',
    defects: `Condensate pump seized. ${'More words. '.repeat(400)}`,
  });
  const reader = await readerAfter([...records, faulty]);
  for (const search of ['kiln', 'yo17hh', 'comms room', 'zm71', 'pump seized']) {
    const rows = await listCertificates(reader, { search });
    expect(rows).toMatchObject([{ id: faulty.id, room: 'Comms room', result: 'fail' }]);
    expect(rows[0].search.length).toBeLessThan(400);
  }
});
