import { createHash } from 'node:crypto';
import { formatRecoveryCode, parseRecoveryCode } from '@hvac/core/account/keys/codes';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { readPdf } from '../../core/test/readPdf';
import { buildServer } from '../../scripts/build/server';
import { root } from '../../scripts/run';
import { listCertificates } from '../src/data/certificates/list';
import { openAccount } from '../src/sync/account/open';
import { signInLocally } from '../src/sync/account/signIn';
import { prepareRevival, reviveCompany } from '../src/sync/backup/revive';
import { openCopy, restore } from './support/backups';
import { testServer } from './support/company';
import { syncAll } from './support/network';
import { nodeDevice } from './support/nodeDevice';

// This copy is what people already have in their cloud drives. Never make it again: a new format gets a new folder.
const copy = join(import.meta.dirname, 'fixtures/format-1/copy.hvacbackup');
const codeFile = readFileSync(join(import.meta.dirname, 'fixtures/format-1/copy-code.txt'), 'utf8');

describe('hvac-cert open-backup', () => {
  const cli = join(root, '.cache/backup-test/cli.js');
  const folder = mkdtempSync(join(tmpdir(), 'hvac-open-'));
  beforeAll(() => buildServer(cli));
  afterAll(() => rmSync(folder, { recursive: true }));
  const run = (file, out, input) =>
    spawnSync(process.execPath, [cli, 'open-backup', file, '--out', out], {
      input,
      encoding: 'utf8',
      cwd: folder,
      env: {},
    });

  it('writes a format 1 copy as PDFs, photos, documents and spreadsheets, with no server', () => {
    const out = join(folder, 'opened');
    expect(run(copy, out, codeFile)).toMatchObject({
      status: 0,
      stderr: '',
      stdout: expect.stringMatching(/Pennine Cooling.*\nCertificates: 3\n$/),
    });
    const paths = readdirSync(out, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => relative(out, join(entry.parentPath, entry.name)));
    const read = (pattern) =>
      readFileSync(
        join(
          out,
          paths.find((path) => pattern.test(path)),
        ),
      );
    const pdfText = (pattern) => {
      const { complaints, text, images } = readPdf(read(pattern));
      expect(complaints).toEqual([]);
      return `${text} Pictures: ${images.length}`;
    };

    // The file holds the second PDF. The others are made from their records.
    expect(pdfText(/^Certificates.PC-2027-00001 - Harbour Dental/)).toMatch(/SUPERSEDED.*J012345.*Pictures: 3/s);
    expect(pdfText(/^Certificates.PC-2027-00002/)).toContain('Corrected');
    expect(pdfText(/^Not issued.DRAFT/)).toMatch(/not a valid certificate.*Unsent draft/s);
    expect(
      createHash('sha256')
        .update(read(/^Photos.PC-2027-00001.*Photo 1\.jpg$/))
        .digest('hex'),
    ).toBe('40742c9e0528d24153a08a73197080b8563e3debf443c07a6170fef2823eaa9f');
    expect(String(read(/^Jobs.*Risk assessment\.txt$/))).toBe('Roof access by ladder');
    expect(String(read(/^Customers\.csv/))).toBe(
      '\uFEFFCustomer,Email,Phone,Notes,Correspondence address,Merged into\r\nHarbour Dental,,,Typed with no signal,,\r\n',
    );
    expect(String(read(/^Certificates\.csv/))).toContain('PC-2027-00001,Superseded by PC-2027-00002,Commissioning');
    expect(String(read(/^Cylinder movements/))).toContain('Received,9,');
    expect(paths.filter((path) => path.endsWith('.csv'))).toHaveLength(16);
    expect([statSync(out).mode & 0o077, readdirSync(folder)]).toEqual([0, ['opened']]);
  });

  it('says what is wrong, and writes nothing', () => {
    const [damaged, out] = [join(folder, 'damaged'), join(folder, 'refused')];
    const bytes = readFileSync(copy);
    bytes[bytes.length - 2_000] ^= 1;
    writeFileSync(damaged, bytes);
    for (const [file, to, input, message] of [
      [damaged, out, codeFile, 'damaged or incomplete'],
      [copy, out, formatRecoveryCode(new Uint8Array(16)), 'does not open this backup'],
      [copy, out, '', 'Enter your recovery code'],
      [cli, out, codeFile, 'not an HVAC Certificates backup'],
      [copy, folder, codeFile, 'is not empty'],
    ]) {
      const { status, stderr } = run(file, to, input);
      expect([status, stderr.trim().split('\n'), existsSync(out)]).toEqual([
        1,
        [expect.stringContaining(message)],
        false,
      ]);
    }
  });
});

it('brings a company back from a format 1 copy, with its unsent work', async () => {
  const server = await testServer();
  onTestFinished(() => server.close());
  const code = parseRecoveryCode(codeFile).value;
  const session = await signInLocally({ device: nodeDevice(), serverUrl: server.url }, 'Sam');
  const revival = await prepareRevival(await openCopy(new Uint8Array(readFileSync(copy)), code), code);
  const { client } = await openAccount(session, await reviveCompany(session, revival, 0));
  await restore(client, revival.backup);
  await syncAll(client);

  const numbers = (await listCertificates(client.records, {})).map(({ number }) => number);
  expect(numbers.sort()).toEqual(['PC-2027-00001', 'PC-2027-00002', null]);
  expect(await client.records.list('customer')).toMatchObject([
    { unsent: false, body: { notes: 'Typed with no signal' } },
  ]);
  expect(client.standing.getState().nextNumber).toBe(3);
  expect(client.sync.status.getState()).toMatchObject({ unsent: 0, needsAttention: 0 });
  await client.close();
});
