import { addressKey, nameKey, phoneKey, serialKey } from '@hvac/core/customers/likeness';
import { roomOf } from '@hvac/core/customers/naming';
import type { Id } from '@hvac/core/records/common';
import type { Kind, Stored } from '@hvac/core/records/kinds';
import { searchKey, sortKey } from '@hvac/core/text/keys';
import { deleteRows, insertRows } from '../rows';
import { searchText } from '../search';
import type { Projection } from '../types';
import { followMerges, MERGES_SCHEMA } from './survivors';

type Row = Record<string, string | number | null>;

const customerRow = ({ id, body: { name, email, phone } }: Stored<'customer'>): Row => ({
  id,
  name,
  email,
  phone,
  nameKey: nameKey(name),
  phoneKey: phoneKey(phone),
  sortKey: sortKey(name),
  search: searchText([name, email, phone]),
});

const siteRow = ({ id, body: { customerId, address, region } }: Stored<'site'>): Row => ({
  id,
  customerId,
  filedUnder: customerId,
  address,
  addressKey: addressKey(address),
  region,
  search: searchText([address]),
});

function unitRow({ id, body }: Stored<'unit'>): Row {
  const { siteId, manufacturer, model, serial, location, refrigerant, typedGwp, factoryChargeGrams, qrToken } = body;
  const components = [body, ...body.modules, ...body.indoorUnits];
  return {
    id,
    siteId,
    filedUnder: siteId,
    manufacturer,
    model,
    serial,
    plateUnreadable: Number(body.plateUnreadable),
    assetRef: body.assetRef,
    location,
    room: roomOf(body),
    refrigerant,
    typedGwp,
    // The charge of several modules together says nothing about one model.
    modelChargeGrams: body.modules.length === 0 ? factoryChargeGrams : null,
    qrToken,
    retired: body.retired || body.replacedBy ? 1 : 0,
    replacedBy: body.replacedBy?.unitId ?? null,
    modelKey: searchKey(model),
    serialKey: serialKey(serial),
    search: searchText([
      model,
      location,
      roomOf(body),
      body.assetRef,
      ...components.map((component) => component.serial),
    ]),
  };
}

/** Merged records keep their rows. `customerId` and `siteId` name the surviving parent, and `filedUnder` the stored one. */
export const customersProjection: Projection = {
  name: 'customers',
  version: 3,
  kinds: ['customer', 'site', 'unit'],
  tables: ['customers', 'sites', 'units', 'merges', 'merged', 'regrouped'],
  schema: `
    CREATE TABLE customers (
      id TEXT PRIMARY KEY, name TEXT, email TEXT, phone TEXT, nameKey TEXT, phoneKey TEXT, sortKey TEXT, search TEXT
    );
    CREATE INDEX customers_order ON customers (sortKey, id, search);
    CREATE TABLE sites (
      id TEXT PRIMARY KEY, customerId TEXT, filedUnder TEXT, address TEXT, addressKey TEXT, region TEXT, search TEXT
    );
    CREATE INDEX sites_customer ON sites (customerId, id, search);
    CREATE TABLE units (
      id TEXT PRIMARY KEY, siteId TEXT, manufacturer TEXT, model TEXT, serial TEXT, location TEXT, refrigerant TEXT,
      typedGwp REAL, modelChargeGrams INTEGER, qrToken TEXT, retired INTEGER, modelKey TEXT, serialKey TEXT, search TEXT,
      filedUnder TEXT, plateUnreadable INTEGER, assetRef TEXT, replacedBy TEXT, room TEXT
    );
    CREATE INDEX units_site ON units (siteId, search);
    CREATE INDEX units_token ON units (qrToken);
    CREATE INDEX units_model ON units (modelKey);
    CREATE INDEX units_serial ON units (serialKey);
    CREATE INDEX units_replaced ON units (replacedBy) WHERE replacedBy IS NOT NULL;
    ${MERGES_SCHEMA}`,

  async apply(sql, written, removed) {
    async function update<K extends Kind>(kind: K, table: string, toRow: (record: Stored<K>) => Row): Promise<void> {
      const gone: Id[] = removed.filter((record) => record.kind === kind).map(({ id }) => id);
      await deleteRows(sql, table, 'id', gone);
      await insertRows(sql, table, (written.filter((record) => record.kind === kind) as Stored<K>[]).map(toRow));
    }
    await update('customer', 'customers', customerRow);
    await update('site', 'sites', siteRow);
    await update('unit', 'units', unitRow);
    await followMerges(sql, written, removed);
  },
};
