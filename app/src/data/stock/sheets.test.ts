import { writeCsv } from '@hvac/core/text/csv';
import { makePdf, splitIntoFiles } from '@hvac/core/documents/files';
import { reportPages } from '@hvac/core/documents/report';
import Papa from 'papaparse';
import { beforeAll, expect, test } from 'vitest';
import { company, splitCertificate } from '../../../../core/test/certificates';
import { mediaStore } from '../../../../core/test/documents';
import { readPdf } from '../../../../core/test/readPdf';
import { cylinder, gasLine, save, service, soleTrader, tickingClock } from '../../../test/support/van';
import { startCertificate, submitCertificate } from '../certificates/commands';
import { moveGas } from './commands';
import { logOf, statementOf } from './sheets';

async function readBack({ report, csv }) {
  const [part] = splitIntoFiles('record', report.title, reportPages(report, company));
  const { bytes } = await makePdf(part, mediaStore().pdfMaker);
  const pdf = readPdf(bytes);
  expect(pdf.complaints).toEqual([]);
  const { data, errors } = Papa.parse(new TextDecoder().decode(writeCsv(csv)), { header: true, skipEmptyLines: true });
  expect(errors).toEqual([]);
  return { text: pdf.text, rows: data as Record<string, string>[] };
}

let client, unitId, recovery;

// One system's life: commissioned, repaired with reclaimed gas, then decommissioned, with a draft still open.
beforeAll(async () => {
  const clock = tickingClock();
  client = await soleTrader(clock);
  recovery = await cylinder(client, 'REC-7', 0, { use: 'recovery' });
  const first = client.newId();
  await client.records.put('certificate', first, { ...splitCertificate(), engineerId: client.memberId });
  ({ unitId } = await submitCertificate(client, first));
  const recovered = (grams, fields) =>
    gasLine(client, 'recovered', recovery, grams, { cylinderNo: 'REC-7', ...fields });

  async function visit(days, fields) {
    clock.skipDays(days);
    const id = await startCertificate(client, 'serviceFull', { unitId });
    await save(client, id, { result: 'pass', ...fields });
    await submitCertificate(client, id);
  }
  const facility = { name: 'Aire Reclaim', address: '5 Dock Road\nHull', certNo: 'RC-5521' };
  await visit(100, {
    leakCheck: {
      result: 'leakFound',
      method: 'bubble',
      location: 'Liquid flare',
      cause: 'Vibration',
      repaired: true,
      repair: '=Flare remade',
    },
    gasLines: [
      gasLine(client, 'added', null, 840, { reason: 'leakRepair', origin: 'reclaimed', facility }),
      recovered(310, { reason: 'leakRepair' }),
    ],
  });
  await visit(300, {
    decommissioned: { disposal: 'Pumped down, sent for destruction' },
    gasLines: [recovered(825, { reason: 'decommissioning', consignmentNote: 'PENNIN/00042' })],
  });
  await moveGas(client, recovery, {
    kind: 'returned',
    grams: 1100,
    consignmentNote: 'PENNIN/00043',
    note: 'Aire Reclaim',
  });
  await service(client, { unitId, gasLines: [gasLine(client, 'added', null, 999)] });
});

test("a unit's log holds everything that must be kept, as PDF and as CSV", async () => {
  const { text, rows } = await readBack(await logOf(client, unitId));
  for (const words of [
    'Operator Harbour Dental',
    'Operator’s address 12 Wharf Street',
    'Operator’s telephone 0113',
    'Refrigerant R32',
    'Decommissioned 10 Feb 2028',
    'R32, cylinder REC-7',
    'Installed with 0.84 kg of R32',
    'Gas added 0.080 Installation, virgin gas',
    'Gas added 0.840 Leak repair, reclaimed gas',
    'Aire Reclaim, 5 Dock Road, Hull, certificate RC-5521',
    'Gas recovered 0.31',
    'REF1012345',
    'Sam Okafor FG-204518, category I',
    '16 Apr 2027',
    'No leak (Electronic detector)',
    'Leak found (Bubble solution) Location: Liquid flare Cause: Vibration Repaired: =Flare remade Recheck by 16 May 2027',
    'Consignment note PENNIN/00042',
    'Decommissioned Pumped down, sent for destruction',
  ]) {
    expect(text).toContain(words);
  }
  expect(text).not.toMatch(/0\.999|Total charge|Leak checks /);

  expect(rows.map((row) => [row.Date, row.Record, row['Quantity (kg)']].join())).toEqual([
    '2027-01-06,Commissioning,',
    '2027-01-06,Leak check,',
    '2027-01-06,Gas added,0.08',
    '2027-04-16,Comprehensive service,',
    '2027-04-16,Leak check,',
    '2027-04-16,Gas recovered,0.31',
    '2027-04-16,Gas added,0.84',
    '2028-02-10,Comprehensive service,',
    '2028-02-10,Gas recovered,0.825',
    '2028-02-10,Decommissioned,',
  ]);
  expect(rows[6]).toMatchObject({
    Reason: 'Leak repair',
    Origin: 'Reclaimed',
    Facility: 'Aire Reclaim',
    'Facility address': '5 Dock Road\nHull',
    'Facility certificate number': 'RC-5521',
    Refrigerant: 'R32',
    'Total charge (kg)': '0.84',
    'Tonnes CO2e': '0.57',
    'Company certificate number': 'REF1012345',
    'Engineer certificate number': 'FG-204518',
  });
  expect(rows[4]['Leak check result']).toBe('Leak found');
  expect(rows[5]).toMatchObject({
    'Consignment note': 'PENNIN/00043',
    Disposal: 'Cylinder returned 10 Feb 2028, Aire Reclaim, consignment note PENNIN/00043',
  });
  expect(rows[8]['Consignment note']).toBe('PENNIN/00042');
  expect(rows[9].Details).toBe('Pumped down, sent for destruction');
});

test("a cylinder's statement adds up, as PDF and as CSV", async () => {
  const { text, rows } = await readBack(await statementOf(client, recovery));
  expect(
    rows.map((row) => [row.Movement, row['Change (kg)'], row['Balance (kg)'], row['Consignment note']].join()),
  ).toEqual([
    'Received,0,0,',
    'Recovered from a system,0.31,0.31,',
    'Recovered from a system,0.825,1.135,PENNIN/00042',
    'Weighed,-0.035,1.1,',
    'Returned,-1.1,0,PENNIN/00043',
  ]);
  expect(rows[1]).toMatchObject({ Customer: 'Harbour Dental', 'Serial number': 'J012345', Engineer: 'Sam Okafor' });
  for (const words of [
    'REC-7 (recovery)',
    '+1.135 kg',
    '−0.035 kg',
    'Serial J012345',
    'Consignment note PENNIN/00043',
    '−1.100 0.000',
  ]) {
    expect(text).toContain(words);
  }
});
