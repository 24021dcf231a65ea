import { cursorAt, PARTS, readCursor, type Cursor } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import { hasTrait } from '@hvac/core/records/kinds';
import { isRefusal, Unauthorised } from '../api/failures';
import { createReader } from '../data/reader';
import type { Transaction } from '../data/transaction';
import { AMONG } from '../data/versions';
import type { Accepted } from './accept';
import { compare, fetchEach } from './compare';
import { commit, SETTINGS, type Context } from './context';
import type { Gaps } from './gaps';
import type { Hold } from './hold';
import { openAll, receive, storeAll } from './receive';
import { follows } from './reconcile';
import { reissueTwins } from './reissue';
import { acceptedVersions, resend } from './resend';

/** Only the versions themselves can say: a server that went back unnoticed gave the same `seq` to different writes. */
function isAhead(mine: Accepted, theirs: Accepted): boolean {
  if (mine.issue) return mine.op !== theirs.op || mine.issue.number !== theirs.issue?.number;
  if (theirs.issue || mine.op === theirs.op) return false;
  return hasTrait(mine.kind, 'untracked') ? mine.seq > theirs.seq : follows(mine, theirs) && !follows(theirs, mine);
}

/** Takes the server's later and concurrent versions. Returns the op of each that this device's should replace. */
async function sortOut(context: Context, ids: readonly Id[]): Promise<Map<Id, Id>> {
  const behind = new Map<Id, Id>();
  for await (const records of fetchEach(context, ids)) {
    const opened = await openAll(context, records);
    await commit(context, null, async (tx) => {
      const held = await acceptedVersions(
        tx.sql,
        records.map(({ id }) => id),
      );
      for (const mine of held) {
        const theirs = opened.find(({ record }) => record.id === mine.id)?.version;
        if (theirs && isAhead(mine, theirs)) behind.set(mine.id, theirs.op);
      }
      const taken = opened.filter(({ record, version }) => version?.issue || !behind.has(record.id));
      await storeAll(tx, taken, true);
    });
  }
  return behind;
}

/** A file needs no asking after if a record that both sides have names it, unless the server says that it lacks it. */
async function doubtFiles({ sql }: Transaction, unlike: readonly Id[], wanted: readonly Id[]): Promise<void> {
  await sql.run(
    `UPDATE files SET state = 'owed' WHERE id ${AMONG} OR id NOT IN (
       SELECT link.value FROM records, json_each(links) link WHERE links IS NOT NULL AND records.id NOT ${AMONG})`,
    [JSON.stringify(wanted), JSON.stringify(unlike)],
  );
}

/** A new device's download starts again in the new epoch. */
function gapsAt(cursor: Cursor, { backlog }: Gaps): Gaps {
  const { epoch, position } = readCursor(cursor);
  const start = cursorAt(epoch, 0);
  const again = backlog && { ...backlog, start, since: start, until: position, part: PARTS[0], fetched: 0 };
  return { backlog: again, drafts: [] };
}

/** Sends back what the server lacks and fetches what this device lacks. What a cut interrupts is not done twice. */
async function rejoin(context: Context): Promise<void> {
  // Nothing may be sealed with a key that the server has lost.
  await context.keys.catchUp();
  const { onlyHere, onlyThere, unlike, wantedFiles, standing, cursor } = await compare(context);
  await context.standing.save(standing);
  // Noted first, since the records that differ will not differ after a cut.
  await commit(context, null, (tx) => doubtFiles(tx, [...onlyHere, ...unlike], wantedFiles));

  const bases = await sortOut(context, unlike);
  const reached = await resend(context, [...onlyHere, ...bases.keys()], bases, cursor);
  const isNew = context.cursor === null;
  if (!isNew && !context.gaps.backlog)
    for await (const records of fetchEach(context, onlyThere)) await receive(context, records, null);

  const done = (tx: Transaction): Promise<void> => tx.remember(SETTINGS.resend, false);
  await (isNew ? commit(context, null, done) : commit(context, reached, done, gapsAt(reached, context.gaps)));
  context.behind = true;
}

/** Runs rounds of sync, and sees them through a server's having been restored. */
export class Rejoiner {
  /** A proof is large, and a server that waits for a master is asked every few seconds. */
  private hasShownProof = false;

  constructor(
    private readonly context: Context,
    /** Drops the pages that were fetched ahead. */
    private readonly abandon: () => void,
    private readonly hold: Hold,
  ) {}

  async around(round: () => Promise<void>): Promise<void> {
    const { context } = this;
    try {
      if (context.behind && (await context.store.read((sql) => createReader(sql).setting(SETTINGS.resend)))) {
        this.abandon();
        await this.hold.attempt(() => rejoin(context));
      }
      await round();
      if (await reissueTwins(context)) await round();
      this.hasShownProof = false;
    } catch (error) {
      if (!(await this.mend(error))) throw error;
      context.behind = true;
      await this.around(round);
    }
  }

  /** Says whether the round is worth trying again. */
  private async mend(error: unknown): Promise<boolean> {
    const { context } = this;
    if (isRefusal(error, 'restored')) {
      await commit(context, null, (tx) => tx.remember(SETTINGS.resend, true));
      return true;
    }
    // A leaver may be about to confirm the company, or have done so and removed this member.
    const isShutOut = error instanceof Unauthorised || isRefusal(error, 'unconfirmed', 'noCompany');
    if (!isShutOut || this.hasShownProof) return false;
    const hadProof = await context.showProof();
    this.hasShownProof = true;
    return hadProof;
  }
}
