import type { BackupInfo, BackupRequest } from '@hvac/core/protocol/account';
import { LIMITS } from '@hvac/core/protocol/limits';
import type { Id } from '@hvac/core/records/common';
import type { Context } from '../context';
import { putRows } from '../models/batch';
import { dropBackups } from '../models/departures';
import type { Db, Tables } from '../models/schema';
import type { Caller } from '../models/sessions';
import { asMember } from '../models/work';
import { Refusal } from '../refusal';
import { heldFiles } from './media';

type BackupRow = Tables['backups'];

function describe({ id, created_at, parts, bytes }: BackupRow): BackupInfo {
  return { id, createdAt: created_at, parts: JSON.parse(parts) as Id[], bytes };
}

function newestFirst(db: Db, { companyId, memberId }: Caller): Promise<BackupRow[]> {
  return db
    .selectFrom('backups')
    .selectAll()
    .where('company_id', '=', companyId)
    .where('member_id', '=', memberId)
    .orderBy('ordinal', 'desc')
    .execute();
}

export async function listBackups({ db }: Context, caller: Caller): Promise<BackupInfo[]> {
  return (await newestFirst(db, caller)).map(describe);
}

export function keepBackup(context: Context, caller: Caller, { id, parts, media }: BackupRequest): Promise<BackupInfo> {
  return asMember(context, caller, {}, async (work) => {
    const { db } = work;
    const { companyId: company_id, memberId: member_id } = caller;
    const kept = await newestFirst(db, caller);
    const repeat = kept.find((backup) => backup.id === id);
    if (repeat) return describe(repeat);

    const files = (await heldFiles(db, company_id, parts)).filter(
      (file) => file.backup_id === id && file.uploader_id === member_id,
    );
    if (parts.length === 0 || files.length !== parts.length) throw new Refusal('incomplete');

    const backup: BackupRow = {
      company_id,
      id,
      member_id,
      ordinal: (kept[0]?.ordinal ?? 0) + 1,
      parts: JSON.stringify(parts),
      bytes: files.reduce((sum, file) => sum + file.bytes, 0),
      created_at: work.now,
    };
    const added = await db
      .insertInto('backups')
      .values(backup)
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .execute();
    if (added.length === 0) throw new Refusal('invalid', 'That backup id is taken.');
    await putRows(
      db,
      'backup_media',
      [...parts, ...media].map((media_id) => ({ company_id, backup_id: id, media_id })),
    );
    await dropBackups(
      work,
      kept.slice(LIMITS.backupsKept - 1).map((old) => old.id),
    );
    return describe(backup);
  });
}
