import type { CertificateStatus } from '@hvac/core/certificates/records';
import { toStore } from '@hvac/core/records/bodies';
import type { Id } from '@hvac/core/records/common';
import { definitionOf, hasTrait, type Kind } from '@hvac/core/records/kinds';
import { same } from '@hvac/core/records/merging';
import { nextEdits, type Edits, type Payload } from '@hvac/core/records/payload';
import { dropErasedClashes } from './customers/erasedClashes';
import { linkColumns } from './links';
import type { Clock, Sql } from './ports';
import { project } from './projector';
import { insertRows } from './rows';
import type { ChangeKind, Projection } from './types';
import { isShown, needsUpdate, versionOf, type Held, type Version } from './versions';

export interface StoreOptions {
  memberId: Id;
  projections: readonly Projection[];
  clock: Clock;
  newId(): Id;
}

/** What every change to the database goes through, so that projections follow it and listeners hear of it. */
export class Transaction {
  readonly kinds = new Set<ChangeKind>();
  readonly ids = new Set<Id>();
  /** The statuses of the certificates that a writer saved. */
  readonly statuses = new Set<CertificateStatus | null>();

  constructor(
    readonly sql: Sql,
    readonly options: StoreOptions,
    private readonly writer: string,
  ) {}

  /** A new version by this member, made from those given. */
  compose(kind: Kind, id: Id, body: unknown, ...sources: Edits[]): Version {
    const version = this.write(kind, id, toStore(kind, body as object | null), sources);
    // Every device would pass it over, so it would be lost without a word.
    if (!version.readable) throw new Error(`Not saved: part of this ${kind} record is missing or of the wrong type.`);
    return version;
  }

  /** The deletion of that version. */
  delete({ kind, id, payload, readable }: Version): Version {
    const remains = readable ? definitionOf(kind)?.remains?.of(payload.body as never) : undefined;
    return this.write(kind, id, { ...toStore(kind, null), remains }, [payload.edits]);
  }

  /** `version` as it may come back after `deletion`, which is usually as it is. */
  heeding({ payload: { remains } }: Version, version: Version): Version {
    const { kind, id, payload } = version;
    if (!remains || !isShown(version) || needsUpdate(version)) return version;
    const body = definitionOf(kind)?.remains?.over(payload.body as never, remains as never);
    return !body || same(body, payload.body) ? version : this.compose(kind, id, body, payload.edits);
  }

  /** A new version holding exactly what an earlier version did, which may be a later release's. */
  repeat({ kind, id, text }: Version, ...sources: Edits[]): Version {
    return this.write(kind, id, JSON.parse(text) as Payload, sources);
  }

  private write(kind: Kind, id: Id, { schema, body, remains }: Omit<Payload, 'edits'>, sources: Edits[]): Version {
    const edits = hasTrait(kind, 'noHistory') ? {} : nextEdits(this.writer, ...sources);
    const { memberId, newId } = this.options;
    return versionOf({
      kind,
      id,
      op: newId(),
      author: memberId,
      payload: JSON.stringify({ schema, edits, body, remains }),
    });
  }

  /** Makes these the versions that the device shows. */
  async show(records: readonly Held[]): Promise<void> {
    await insertRows(
      this.sql,
      'records',
      records.map((record) => {
        const { id, kind, op, author, text, payload } = record;
        return { id, kind, op, author, deleted: Number(payload.body === null), ...linkColumns(record), payload: text };
      }),
    );
    await this.announce(records);
  }

  /** For records whose row is already right. */
  async announce(records: readonly Held[]): Promise<void> {
    await project(this.sql, this.options.projections, records);
    if ((await dropErasedClashes(this.sql, records)) || records.some(needsUpdate)) this.kinds.add('attention');
    for (const record of records) this.touch(record);
  }

  touch({ kind, id }: Pick<Version, 'kind' | 'id'>): void {
    this.kinds.add(kind);
    this.ids.add(id);
  }

  /** The engine's own settings are written this way, which tells no listener. */
  async remember(name: string, value: unknown): Promise<void> {
    await insertRows(this.sql, 'settings', [{ name, value: JSON.stringify(value ?? null) }]);
  }
}
