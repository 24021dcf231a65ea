import { siteAfterErasure } from '@hvac/core/customers/erasure';
import type { Id } from '@hvac/core/records/common';
import type { Writer } from '../types';
import { allIds, getSurvivor, standsSql, survivorSql } from './survivors';

/** Brings a site, and those merged into it, up to its customer's last erasure. What is then written counts as new. */
export async function heedErasure(writer: Writer, siteId: Id): Promise<void> {
  const sites = await writer.getMany('site', await allIds(writer, siteId));
  const customer = await getSurvivor(writer, 'customer', sites[0]?.body.customerId);
  for (const { id, body } of sites) {
    const next = siteAfterErasure(body, customer?.body);
    if (next !== body) await writer.put('site', id, next);
  }
}

export async function heedErasureAtSites(writer: Writer, customerId: Id): Promise<void> {
  const sites = await writer.query<{ id: Id }>(
    `SELECT id FROM sites WHERE customerId = ${survivorSql('?1')} AND ${standsSql('id')}`,
    [customerId],
  );
  for (const { id } of sites) await heedErasure(writer, id);
}
