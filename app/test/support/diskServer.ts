import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { RunningServer } from '../../../server/src/start';
import { testServer } from './company';

/** Where the system has a disk in memory, the server's flushes cost nothing. */
const SCRATCH = existsSync('/dev/shm') ? '/dev/shm' : tmpdir();

/** The real server on a data folder, which can be copied and put back behind its back. Its address stays the same. */
export class DiskServer {
  running!: RunningServer;
  readonly logged: string[] = [];
  private readonly root = mkdtempSync(join(SCRATCH, 'hvac-disk-'));
  private readonly data = join(this.root, 'data');
  private port = 0;
  private folders = 0;

  static async start(): Promise<DiskServer> {
    const server = new DiskServer();
    await server.serve();
    return server;
  }

  get url(): string {
    return this.running.url;
  }

  private async serve(): Promise<void> {
    const settings = { DATA_DIR: this.data, PORT: String(this.port) };
    this.running = await testServer({ settings, log: (line) => this.logged.push(line) });
    this.port = this.running.port;
  }

  private newFolder(): string {
    return join(this.root, String(this.folders++));
  }

  /** As a disk snapshot takes it, while the server runs. */
  copy(): string {
    const folder = this.newFolder();
    // Opening and closing a file would drop this process's locks on it, and neither holds any data.
    cpSync(this.data, folder, { recursive: true, filter: (path) => !/(\.lock|-shm)$/.test(path) });
    return folder;
  }

  /** With `keepJournal`, as if the journal were on another disk. */
  async putBack(copy: string, { keepJournal = false } = {}): Promise<void> {
    await this.running.close();
    const isKept = (path: string): boolean => keepJournal && path === join(copy, 'journal');
    for (const name of ['database.sqlite', 'media', ...(keepJournal ? [] : ['journal'])])
      rmSync(join(this.data, name), { recursive: true });
    cpSync(copy, this.data, { recursive: true, filter: (path) => !isKept(path) });
    await this.serve();
  }

  async backUp(): Promise<string> {
    const folder = this.newFolder();
    await this.running.backUp(folder);
    return folder;
  }

  async loseJournal(): Promise<void> {
    const { journal } = this.running.context;
    for await (const key of journal.keys()) await journal.remove(key);
  }

  async close(): Promise<void> {
    await this.running.close();
    rmSync(this.root, { recursive: true });
  }
}
