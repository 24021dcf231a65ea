import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { NoSignal, Unauthorised } from '../api/failures';
import type { Store } from '../data/store';
import type { SyncStatus } from './types';

type Counts = Pick<SyncStatus, 'unsent' | 'needsAttention'> & { owedFiles: number };

export class StatusBoard {
  readonly status = createStore<SyncStatus>(() => ({
    phase: 'syncing',
    unsent: 0,
    needsAttention: 0,
    problem: null,
    filesProblem: null,
    fetched: null,
  }));
  private counting: Promise<Counts> | null = null;

  constructor(private readonly store: Store) {}

  show(fields: Partial<SyncStatus>): void {
    const next = { ...this.status.getState(), ...fields };
    if (!shallow(this.status.getState(), next)) this.status.setState(next, true);
  }

  showFailure(error: unknown): void {
    if (error instanceof Unauthorised) this.show({ phase: 'unauthorised', problem: null });
    else this.show({ phase: 'offline', problem: error instanceof NoSignal ? null : (error as Error).message });
  }

  /** After an upload, with its failure if it had one. The records before it got through. */
  showFiles(error: unknown): void {
    if (error instanceof Error && !(error instanceof NoSignal))
      this.show({ problem: null, filesProblem: error.message });
    else if (!error) this.show({ filesProblem: null });
  }

  /** Calls made while a count waits its turn share it. */
  recount(): Promise<Counts> {
    return (this.counting ??= this.store.read(async (sql) => {
      this.counting = null;
      const [counts = { unsent: 0, needsAttention: 0, owedFiles: 0 }] = await sql.all<Counts>(
        `SELECT (SELECT count(DISTINCT id) FROM outbox) + owedFiles AS unsent, owedFiles,
           (SELECT count(*) FROM attention) + (SELECT count(DISTINCT id) FROM outbox WHERE refusal IS NOT NULL)
             AS needsAttention
         FROM (SELECT count(*) AS owedFiles FROM files WHERE state = 'owed')`,
      );
      this.show({ unsent: counts.unsent, needsAttention: counts.needsAttention });
      return counts;
    }));
  }
}
