import { parseRecoveryCode } from '@hvac/core/account/keys/codes';
import { auditProblem } from '@hvac/core/certificates/audit';
import { contentFingerprint, shortFingerprint } from '@hvac/core/certificates/fingerprint';
import { readQrText } from '@hvac/core/labels/token';
import { describe, expect, it, onTestFinished } from 'vitest';
import { unitIdByToken } from '../../src/data/customers/queries';
import { certificateSource } from '../../src/data/documents/source';
import { dueUnits } from '../../src/data/reminders/queries';
import { listCylinders, listItems } from '../../src/data/stock/ledger';
import { logOf, statementOf } from '../../src/data/stock/sheets';
import { scopeOf } from '../../src/sync/scope';
import { openCopy, restore } from '../support/backups';
import { anotherDevice } from '../support/company';
import { interfere, syncAll } from '../support/network';
import { nodeDevice } from '../support/nodeDevice';
import { certificates, fixture, pinned, released, releasedCompany } from './company';
import { changedWords, pinnedText, printedText, SAME_WORDS } from './wording';

const { halfTyped, awaitingNumber } = certificates;

async function expectEveryRecord(client) {
  for (const [kind, count] of Object.entries<number>(released.master.records)) {
    expect(await client.records.list(kind), kind).toHaveLength(count);
  }
}

/** `except` is one whose latest version this device has not been sent. */
async function expectEveryCertificate(client, ...except) {
  for (const [name, was] of Object.entries(certificates).filter(([, one]) => !except.includes(one))) {
    const { body, issue } = await client.records.get('certificate', was.id);
    expect(body, name).toMatchObject(was.body);
    expect(auditProblem(body), name).toBeNull();
    if (was.issue) expect(issue, name).toMatchObject(was.issue);
    if (body.status === 'draft') continue;
    const { certificate, supersededBy } = await certificateSource(client, was.id);
    expect([contentFingerprint(body), shortFingerprint(certificate), supersededBy], name).toEqual([
      was.fingerprint,
      was.shortFingerprint,
      was.supersededBy,
    ]);
  }
}

async function emptyDevice({ master, clock }) {
  const { client } = await anotherDevice(master, nodeDevice({ clock }));
  onTestFinished(() => client.close());
  return client;
}

/** A sheet may gain columns, but keeps its rows and what its old columns say. */
const byHeading = ([headings, ...rows]) =>
  rows.map((row) => Object.fromEntries(row.map((cell, n) => [headings[n], cell])));

describe('a company stored with format 1', () => {
  it('opens whole on both devices before they have signal', async () => {
    const { office, van } = await releasedCompany();
    for (const [client, was, behindOn] of [
      [office, released.master, halfTyped],
      [van, released.engineer, awaitingNumber],
    ]) {
      expect(scopeOf({ ...released, memberId: was.memberId })).toBe(was.scope);
      await expectEveryRecord(client);
      await expectEveryCertificate(client, behindOn);
      expect(client.sync.status.getState().unsent).toBe(was.unsent);
      expect(await client.attention.list()).toMatchObject(was.attention);
    }
  });

  it('carries on syncing, sends what was unsent and sets nothing aside', async () => {
    const company = await releasedCompany();
    const { office, van } = company;
    const fresh = await emptyDevice(company);
    await syncAll(van, office, fresh);
    for (const [client, notes] of [
      [office, released.master.attention],
      [van, released.engineer.attention],
      [fresh, []],
    ]) {
      expect(client.sync.status.getState()).toMatchObject({ phase: 'synced', unsent: 0 });
      expect(await client.attention.list()).toMatchObject(notes);
      await expectEveryRecord(client);
      await expectEveryCertificate(client);
      expect((await client.records.get('certificate', awaitingNumber.id)).issue.number).toBe('PC-2027-00014');
    }
    // Its logo and photos can have come only from the server's folder.
    const text = await printedText(fresh, certificates.fullService.id);
    expect(changedWords(pinnedText('fullService'), text)).toEqual(SAME_WORDS);
  });

  it('restores its saved copy to an empty device with no signal', async () => {
    const client = await emptyDevice(await releasedCompany());
    interfere(client, () => 'loseRequest');
    const copy = await openCopy(
      new Uint8Array(fixture('copy.hvacbackup')),
      parseRecoveryCode(released.copy.code).value,
    );
    expect(await restore(client, copy)).toEqual({ records: released.copy.records, files: 5 });
    await expectEveryRecord(client);
    await expectEveryCertificate(client, halfTyped, awaitingNumber);
    expect(changedWords(pinnedText('multi'), await printedText(client, certificates.multi.id))).toEqual(SAME_WORDS);
  });

  it('finds each unit by its printed label', async () => {
    const { van } = await releasedCompany();
    const labels = pinned('labels');
    expect(labels).toHaveLength(released.engineer.records.unit);
    for (const { text, unitId } of labels)
      expect(await unitIdByToken(van.records, readQrText(text).token)).toBe(unitId);
  });

  it('keeps its F-Gas logs, balances and due dates', async () => {
    const { office } = await releasedCompany();
    for (const [file, sheetOf] of [
      ['fgas-logs', logOf],
      ['cylinder-statements', statementOf],
    ]) {
      for (const [id, csv] of Object.entries(pinned(file))) {
        expect(byHeading((await sheetOf(office, id)).csv), file).toMatchObject(byHeading(csv));
      }
    }

    const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));
    const { cylinders, items } = pinned('stock');
    for (const [was, list] of [
      [byId(cylinders), listCylinders],
      [byId(items), listItems],
    ]) {
      expect(byId(await list(office.records, { ids: Object.keys(was) }))).toMatchObject(was);
    }

    const due = await dueUnits(office.records, { scope: null, period: null, remindedOn: null }, '2027-01-06');
    expect(due).toHaveLength(pinned('due').length);
    // Format 1 gave no date to a leak that was left unrepaired, or to a unit with no charge.
    const nowOwed = {
      'M2011-0457': { dueOn: '2026-11-24', repairOn: '2026-11-24' },
      '3400917': { leakCheckOn: '2027-12-03', doubts: expect.arrayContaining(['noCharge']) },
    };
    const expected = pinned('due').map((row) => ({ ...row, ...nowOwed[row.serial] }));
    expect(byId(due.map((row) => ({ ...row, serial: row.unit.serial })))).toMatchObject(byId(expected));
  });
});
