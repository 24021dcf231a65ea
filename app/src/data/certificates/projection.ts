import { stateOf, type CertificateState } from '@hvac/core/certificates/state';
import type { Certificate, CertificateEvent, CertificateType } from '@hvac/core/certificates/records';
import { roomOf, serialText } from '@hvac/core/customers/naming';
import type { Id, IsoDate } from '@hvac/core/records/common';
import type { Stored } from '@hvac/core/records/kinds';
import { deleteRows, insertRows } from '../rows';
import { searchText } from '../search';
import type { Projection } from '../types';
import { markStanding } from './superseded';

export interface CertificateRow {
  id: Id;
  state: CertificateState;
  type: CertificateType;
  number: string | null;
  customer: string;
  address: string;
  equipment: string;
  serial: string;
  assetRef: string;
  room: string;
  result: Certificate['result'];
  visitDate: IsoDate | null;
  customerId: Id | null;
  siteId: Id | null;
  unitId: Id | null;
  engineerId: Id;
  correctsId: Id | null;
  conflictOf: Id | null;
  /** The number of the issued correction that replaces it. */
  supersededBy: string | null;
  /** 1 when it has its number, still stands, and has not been handed to a mail app. */
  toEmail: number;
  /** Newest first. Unique, so that it can serve as a page's cursor. */
  sortKey: string;
  search: string;
}

const EMAILED: readonly CertificateEvent['action'][] = [
  'openedInMail',
  'mailSent',
  'draftDownloaded',
  'downloadedToAttach',
  'shared',
];

/** Search scans every certificate's text, so each free text gives only this many letters and digits. */
const SEARCHED = { address: 120, models: 40, rooms: 120, defects: 200 };

function searchOf({ body, issue }: Stored<'certificate'>): string {
  const { customer, site, equipment, defects } = body;
  const components = [equipment, ...equipment.modules, ...equipment.indoorUnits];
  const some = (texts: string[], most: number): string =>
    searchText([...new Set(texts)].filter(Boolean)).slice(0, most);
  return [
    searchText([issue?.number ?? '', customer.name, equipment.assetRef, ...components.map(({ serial }) => serial)]),
    some([site.address], SEARCHED.address),
    some(
      components.map(({ model }) => model),
      SEARCHED.models,
    ),
    some([equipment.areaServed, ...components.map(({ location }) => location)], SEARCHED.rooms),
    some([defects], SEARCHED.defects),
  ].join('|');
}

function rowOf(record: Stored<'certificate'>): CertificateRow {
  const { id, body, issue } = record;
  const { customer, site, equipment } = body;
  return {
    id,
    state: stateOf(body.status, issue?.number),
    type: body.type,
    number: issue?.number ?? null,
    customer: customer.name,
    address: site.address,
    equipment: `${equipment.manufacturer} ${equipment.model}`.trim(),
    serial: serialText(equipment),
    assetRef: equipment.assetRef,
    room: roomOf(equipment),
    result: body.result,
    visitDate: body.visitDate,
    customerId: body.customerId,
    siteId: body.siteId,
    unitId: body.unitId,
    engineerId: body.engineerId,
    correctsId: body.corrects?.id ?? null,
    conflictOf: body.conflictOf,
    supersededBy: null,
    toEmail: 0,
    sortKey: `${body.updatedAt} ${id.slice(0, 8)}`,
    search: searchOf(record),
  };
}

export const certificatesProjection: Projection = {
  name: 'certificates',
  version: 3,
  kinds: ['certificate', 'certificateEvent'],
  tables: ['certificates', 'emailed'],
  schema: `
    CREATE TABLE certificates (
      id TEXT PRIMARY KEY, state TEXT, type TEXT, number TEXT, customer TEXT, address TEXT, equipment TEXT, serial TEXT,
      visitDate TEXT, customerId TEXT, siteId TEXT, unitId TEXT, engineerId TEXT, correctsId TEXT, conflictOf TEXT,
      supersededBy TEXT, toEmail INTEGER, sortKey TEXT, search TEXT, assetRef TEXT, room TEXT, result TEXT
    );
    CREATE INDEX certificates_order ON certificates (sortKey, search);
    CREATE INDEX certificates_open ON certificates (state, sortKey) WHERE state <> 'issued';
    CREATE INDEX certificates_to_email ON certificates (sortKey) WHERE toEmail = 1;
    CREATE INDEX certificates_visit ON certificates (visitDate) WHERE number IS NOT NULL;
    CREATE INDEX certificates_unit ON certificates (unitId);
    CREATE INDEX certificates_customer ON certificates (customerId);
    CREATE INDEX certificates_corrects ON certificates (correctsId) WHERE correctsId IS NOT NULL;
    CREATE TABLE emailed (id TEXT PRIMARY KEY) WITHOUT ROWID;`,

  async apply(sql, written, removed) {
    const rows = written.flatMap((record) => (record.kind === 'certificate' ? rowOf(record) : []));
    const emailed = written.flatMap(({ kind, body }) =>
      kind === 'certificateEvent' && EMAILED.includes(body.action) && !body.withoutCertificate
        ? { id: body.certificateId }
        : [],
    );
    await deleteRows(
      sql,
      'certificates',
      'id',
      removed.map(({ id }) => id),
    );
    await insertRows(sql, 'certificates', rows);
    await insertRows(sql, 'emailed', emailed);

    const touched = [
      ...rows.flatMap(({ id, number, correctsId }) => (number ? [id, correctsId ?? id] : [])),
      ...emailed.map(({ id }) => id),
    ];
    await markStanding(sql, touched);
  },
};
