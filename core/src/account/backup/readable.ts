import { survivorsOf } from '../../customers/survivors';
import { formatUkTime } from '../../dates/ukTime';
import { DRAFT_LABEL } from '../../certificates/state';
import { signerId } from '../../certificates/people';
import { supersessions, type Numbered } from '../../certificates/supersession';
import { snapshotOf } from '../../certificates/submit';
import { writeCsv } from '../../text/csv';
import { indexRow } from '../../documents/certificate/indexRow';
import { certificateParts } from '../../documents/certificate/pages';
import { stemOf, type CertificateSource } from '../../documents/certificate/source';
import { fileStem } from '../../documents/fileName';
import { makePdf, type OnProgress, type PdfMaker } from '../../documents/files';
import type { Id, MediaRef } from '../../records/common';
import { UNKNOWN_MEMBER } from '../../team/records';
import { toStore } from '../../records/bodies';
import type { Lookup, Row, Shape } from '../../records/definition';
import { definitionOf, type Bodies, type Kind, type Stored } from '../../records/kinds';
import { memberKind } from '../../team/kinds';
import { gasLineText } from '../../stock/recordSheet';
import type { Shown } from './records';

export interface Contents {
  /** Gone through twice, so that certificates are never in memory together. */
  pages(): AsyncIterable<Shown[]>;
  /** Null when it cannot be had. */
  readFile(id: Id): Promise<Uint8Array | null>;
  /** Without it, certificates are only listed, with no PDFs or photos. */
  pdfMaker?: Omit<PdfMaker, 'readMedia'>;
  /** A PDF that was made before, with its annexes. If it yields nothing, the PDF is made now. */
  keptPdf?(id: Id, supersededBy: string | null): AsyncIterable<Uint8Array>;
}

/** Resolves to the path that the file was given, which differs if an earlier file has that one. */
export type Put = (path: string, bytes: Uint8Array) => Promise<string>;

export interface Written {
  certificates: number;
  /** Photos, documents and voice notes that could not be had. */
  missingFiles: number;
  /** Records that are in `Data` alone, because this release could not lay them out. */
  unreadable: number;
}

const EXTENSIONS: Record<string, string> = { jpeg: 'jpg', mp4: 'm4a', plain: 'txt' };

function extensionOf({ mime }: MediaRef): string {
  const subtype = /\/([a-z0-9]{1,5})(;|$)/.exec(mime)?.[1] ?? 'bin';
  return EXTENSIONS[subtype] ?? subtype;
}

/** For a name that starts with what someone typed, which may be nothing or a word that Windows reserves. */
function nameOr(fallback: string, ...parts: string[]): string {
  return fileStem(...parts).replace(/^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i, '$1_') || fallback;
}

const isKind = <K extends Kind>(record: Stored, kind: K): record is Stored<K> => record.kind === kind;

/** A locked certificate is given as it was stored, so that its fingerprint can be checked. */
const asData = (record: Shown): object =>
  record.unreadable ? record : { ...record, body: toStore(record.kind, record.body).body };

class Output implements Lookup {
  readonly written: Written = { certificates: 0, missingFiles: 0, unreadable: 0 };
  readonly others = new Map<Id, Stored>();
  readonly numbers = new Map<Id, string>();
  readonly corrections: Numbered[] = [];
  /** Worked out once every record has been noted. */
  private replaced?: Map<Id, string>;
  private survivors?: Map<Id, Id>;
  private readonly mergedInto = new Map<Id, Id>();
  readonly tables = new Map<string, Row[]>();
  company: Bodies['company'] | undefined;
  private readonly paths = new Map<Id, string>();

  constructor(
    private readonly contents: Contents,
    private readonly put: Put,
  ) {}

  body<Body>({ kind }: Shape<Body>, id: Id | null | undefined): Body | undefined {
    this.survivors ??= survivorsOf(new Map([...this.mergedInto].filter(([, target]) => this.others.has(target))));
    const record = this.others.get(this.survivors.get(id ?? '') ?? id ?? '');
    return record?.kind === kind ? (record.body as Body) : undefined;
  }

  numberOf = (id: Id): string => this.numbers.get(id) ?? DRAFT_LABEL;
  pathOf = (id: Id): string | undefined => this.paths.get(id);

  note(record: Shown): void {
    if (record.unreadable) return void (this.written.unreadable += 1);
    if (isKind(record, 'company')) this.company = record.body;
    if ('mergedInto' in record.body && record.body.mergedInto) this.mergedInto.set(record.id, record.body.mergedInto);
    if (!isKind(record, 'certificate')) return void this.others.set(record.id, record);
    this.written.certificates += 1;
    const [number, corrects] = [record.issue?.number, record.body.corrects?.id];
    if (number) this.numbers.set(record.id, number);
    if (number && corrects) this.corrections.push({ id: record.id, correctsId: corrects, number });
  }

  /** What cannot be worked out for one record holds back no other. A failure to write still ends everything. */
  private orSkip<T>(work: () => T): T | undefined {
    try {
      return work();
    } catch {
      this.written.unreadable += 1;
      return undefined;
    }
  }

  private addRows(table: string, rows: Row[]): void {
    const all = this.tables.get(table) ?? [];
    all.push(...rows);
    if (all.length > 0) this.tables.set(table, all);
  }

  private async copy(ref: MediaRef, path: string): Promise<string | undefined> {
    const bytes = await this.contents.readFile(ref.id);
    if (bytes) return this.put(path, bytes);
    this.written.missingFiles += 1;
    return undefined;
  }

  private attachmentOf<K extends Kind>({ kind, body }: Stored<K>): [MediaRef, string] | undefined {
    const attachment = definitionOf(kind)?.attachment?.(body, this);
    if (!attachment) return undefined;
    const { file, path, extension = extensionOf(file) } = attachment;
    return [file, `${path.map((name) => nameOr(...name)).join('/')}.${extension}`];
  }

  async writeOther<K extends Kind>(record: Stored<K>): Promise<void> {
    const attachment = this.orSkip(() => this.attachmentOf(record));
    const path = attachment && (await this.copy(...attachment));
    if (path) this.paths.set(record.id, path);
    const table = definitionOf(record.kind)?.table;
    if (table) this.orSkip(() => this.addRows(table.name, [table.row(record, this)]));
  }

  private sourceOf({ id, body, issue }: Stored<'certificate'>): CertificateSource {
    this.replaced ??= supersessions(this.corrections);
    const engineer = this.body(memberKind, signerId(body)) ?? UNKNOWN_MEMBER;
    const snapshot = body.snapshot ?? (this.company && snapshotOf(body, this.company, engineer));
    if (!snapshot) throw new Error('A draft cannot be laid out without its company.');
    return { certificate: { ...body, snapshot }, issue, supersededBy: this.replaced.get(id) ?? null };
  }

  private async writePdf(id: Id, source: CertificateSource, stem: string, pdfMaker: PdfMaker): Promise<string[]> {
    const files: string[] = [];
    const add = async (bytes: Uint8Array): Promise<void> => {
      const annex = files.length > 0 ? ` - Photo annex ${files.length}` : '';
      files.push(await this.put(`${source.issue ? 'Certificates' : 'Not issued'}/${stem}${annex}.pdf`, bytes));
    };
    for await (const bytes of this.contents.keptPdf?.(id, source.supersededBy) ?? []) await add(bytes);
    if (files.length > 0) return files;
    for (const part of this.orSkip(() => certificateParts(source)) ?? [])
      await add((await makePdf(part, pdfMaker)).bytes);
    return files;
  }

  async writeCertificate(record: Stored<'certificate'>): Promise<void> {
    const { pdfMaker, readFile } = this.contents;
    const source = this.orSkip(() => this.sourceOf(record));
    const name = source && this.orSkip(() => stemOf(source));
    if (!source || !name) return;
    const stem = record.issue ? name : `${name} - ${fileStem(record.id.slice(0, 8))}`;
    const files = pdfMaker ? await this.writePdf(record.id, source, stem, { ...pdfMaker, readMedia: readFile }) : [];
    const missing: string[] = [];
    for (const [n, { image }] of pdfMaker ? record.body.photos.entries() : []) {
      const photo = `Photo ${n + 1}`;
      if (!(await this.copy(image, `Photos/${stem}/${photo}.${extensionOf(image)}`))) missing.push(photo);
    }
    this.orSkip(() => this.listCertificate(record, indexRow(source, files, missing)));
  }

  private listCertificate({ body }: Stored<'certificate'>, row: Row): void {
    const about = { Certificate: row.Number, Status: row.Status, 'Serial number': row['Serial number'] };
    this.addRows('Certificates', [row]);
    this.addRows(
      'Gas on certificates',
      body.gasLines.map((line) => ({
        ...about,
        'Visit date': body.visitDate,
        Refrigerant: row.Refrigerant,
        Direction: line.direction,
        'Amount (kg)': line.grams && line.grams / 1000,
        Cylinder: line.cylinderNo,
        'Consignment note': line.consignmentNote,
        Details: gasLineText(line),
        Engineer: row.Engineer,
        // A correction or copy repeats its original's lines, under the same ids.
        'Line id': line.id,
      })),
    );
    this.addRows(
      'Audit trail',
      body.audit.map(({ at, action, memberName, detail }) => ({
        ...about,
        Time: formatUkTime(at),
        Action: action,
        By: memberName,
        Detail: detail,
      })),
    );
  }
}

/** Writes records as files that need no app: PDFs, photos, documents, spreadsheets, and everything again as JSON. */
export async function writeReadable(contents: Contents, put: Put, onProgress?: OnProgress): Promise<Written> {
  const output = new Output(contents, put);
  let pages = 0;
  for await (const page of contents.pages()) {
    onProgress?.(0);
    page.forEach((record) => output.note(record));
    if (page.length > 0)
      await put(`Data/records-${++pages}.json`, new TextEncoder().encode(JSON.stringify(page.map(asData), null, 1)));
  }

  let done = 0;
  const step = (): void => onProgress?.(++done / (output.written.certificates + output.others.size));
  for await (const page of contents.pages()) {
    for (const record of page) {
      if (record.unreadable || !isKind(record, 'certificate')) continue;
      await output.writeCertificate(record);
      step();
    }
  }
  for (const record of [...output.others.values()].sort((a, b) => (a.seq ?? Infinity) - (b.seq ?? Infinity) || 0)) {
    await output.writeOther(record);
    step();
  }

  for (const [name, rows] of output.tables) {
    const cells = rows.map((row) => Object.values(row).map((cell) => cell ?? null));
    await put(`${name}.csv`, writeCsv([Object.keys(rows[0] ?? {}), ...cells]));
  }
  return output.written;
}
