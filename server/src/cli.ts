import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { formatUkTime } from '@hvac/core/dates/ukTime';
import { type Plan, PLAN_IDS } from '@hvac/core/team/plans';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { eraseCompany, listCompanies, listNewcomers, relink, setPlan, setSuspended } from './commands/accounts';
import { backUp } from './commands/backup';
import { readManifest, restore } from './commands/restore';
import { askSecret, showProgress } from './commands/terminal';
import { isLocal, OperatorError, readConfig } from './config/config';
import type { Context } from './context';
import { SQLITE_FILE } from './models/database';
import { openContext, type Opening } from './open';
import { Refusal } from './refusal';
import { startServer } from './start';

interface DataOption {
  data: string;
}

interface ServeOptions extends DataOption {
  port: string;
  host?: string;
  web?: string;
  signUp?: string;
}

const program = new Command('hvac-cert')
  .description('The server and browser app of HVAC Certificates.')
  .showHelpAfterError();
const print = (line: string): void => console.log(line);
const log = (line: string): void => console.error(`${new Date().toISOString()} ${line}`);

function command(name: string, description: string): Command {
  const data = new Option('--data <dir>', 'folder for the database, media and journal')
    .env('DATA_DIR')
    .default('hvac-data');
  return program.command(name).description(description).addOption(data);
}

function days(text: string): number {
  if (!/^\d{1,4}$/.test(text)) throw new InvalidArgumentError('Give a whole number of days.');
  return Number(text);
}

/** Only a restore may start from nothing: for the others, a missing database means a mistyped folder. */
async function withData(data: string, job: (context: Context) => Promise<void>, opening: Opening = {}): Promise<void> {
  const config = readConfig({ ...process.env, DATA_DIR: data });
  if (opening.purpose !== 'restore' && !config.databaseUrl && !existsSync(join(data, SQLITE_FILE))) {
    throw new OperatorError(`There is no database in ${data}. Name the server's folder with --data.`);
  }
  const context = await openContext(config, { now: () => new Date() }, log, opening);
  await job(context).finally(() => context.close());
}

command('serve', 'run the server and the browser app')
  .addOption(new Option('--port <n>', 'port to listen on; 0 picks a free one').env('PORT').default('3000'))
  .addOption(new Option('--host <address>', 'address to listen on (default: 127.0.0.1)').env('HOST'))
  .addOption(new Option('--web <dir>', 'the built browser app (default: the one in this package)').env('WEB_DIR'))
  .addOption(new Option('--sign-up <open|closed>', 'closed takes no new companies; invites still work').env('SIGN_UP'))
  .action(async ({ data, port, host, web, signUp }: ServeOptions) => {
    const packaged = join(import.meta.dirname, 'web');
    const WEB_DIR = web ?? (existsSync(packaged) ? packaged : undefined);
    const server = await startServer({
      settings: { ...process.env, DATA_DIR: data, PORT: port, HOST: host, WEB_DIR, SIGN_UP: signUp },
      log,
    });
    for (const signal of ['SIGINT', 'SIGTERM'])
      process.on(signal, () => void server.close().then(() => process.exit()));
    const { config } = server.context;
    print(`HVAC Certificates is running at ${server.url}`);
    print(
      isLocal(config)
        ? 'It has the local sign-in, so it answers this computer alone.'
        : `Its public address is ${config.publicUrl}`,
    );
  });

command('backup', 'copy the database and media to a new folder, while the server runs')
  .requiredOption('--out <dir>', 'a new or empty folder')
  .action(({ data, out }: DataOption & { out: string }) =>
    withData(data, async (context) => {
      await backUp(context, out);
      print(`Backed up to ${out}`);
    }),
  );

command('restore', 'replace the database with a backup and replay the journal; stop the server first')
  .argument('<dir>', 'a folder made by "backup"')
  .option('--other-server', 'take a backup that was made by another server', false)
  .action(async (folder: string, { data, otherServer }: DataOption & { otherServer: boolean }) =>
    withData(
      data,
      async (context) => {
        const { companies, unconfirmed, missingFiles, safetyCopy } = await restore(context, folder, { otherServer });
        if (safetyCopy) print(`The database that was replaced is kept as a backup in ${safetyCopy}`);
        print(`Companies restored: ${companies}. Everyone signs in again, and their devices send back later work.`);
        for (const id of unconfirmed)
          print(`Company ${id} has no journal. It waits for a master to confirm its team and last number.`);
        if (missingFiles > 0)
          print(
            `Files missing or damaged in the backup: ${missingFiles}. Devices that hold them will upload them again.`,
          );
      },
      { purpose: 'restore', places: (await readManifest(folder)).places },
    ),
  );

command('companies', 'list companies with their sizes and members, and sign-ins that have no company').action(
  ({ data }: DataOption) =>
    withData(data, async (context) =>
      [...(await listCompanies(context)), ...(await listNewcomers(context))].forEach(print),
    ),
);

command('plan', "set a company's plan, as paid or as a trial")
  .argument('<company>')
  .addArgument(new Argument('<plan>').choices(PLAN_IDS))
  .option('--trial-days <n>', 'make it a trial that ends in so many days', days)
  .action((companyId: string, plan: Plan, { data, trialDays }: DataOption & { trialDays?: number }) =>
    withData(data, async (context) => {
      await setPlan(context, companyId, plan, trialDays);
      print(`Company ${companyId} is now on ${plan}.`);
    }),
  );

command('suspend', "stop a company's uploads and numbers; its members can still read and export")
  .argument('<company>')
  .action((companyId: string, { data }: DataOption) =>
    withData(data, async (context) => {
      await setSuspended(context, companyId, true);
      print(`Company ${companyId} is suspended. New work waits on its devices until "hvac-cert resume".`);
    }),
  );

command('resume', 'end a suspension')
  .argument('<company>')
  .action((companyId: string, { data }: DataOption) =>
    withData(data, async (context) => {
      await setSuspended(context, companyId, false);
      print(`Company ${companyId} can send again.`);
    }),
  );

command('delete', 'delete a company with its records, files and backups, for good')
  .argument('<company>')
  .option('--yes', 'do it; without this, it only shows what would go', false)
  .action((companyId: string, { data, yes }: DataOption & { yes: boolean }) =>
    withData(data, async (context) => {
      await eraseCompany(context, companyId, yes);
      print(`Company ${companyId} is deleted. Its devices keep what they hold.`);
    }),
  );

command('relink', 'move a member to another sign-in, such as from local to Apple or Google')
  .arguments('<company> <member> <identity>')
  .action((companyId: string, memberId: string, identityId: string, { data }: DataOption) =>
    withData(data, async (context) => {
      await relink(context, companyId, memberId, identityId);
      print('Relinked. The member opens the app again and enters their recovery code.');
    }),
  );

program
  .command('open-backup')
  .description('write a copy saved from the app as PDFs, photos, documents and CSVs; needs no server')
  .argument('<file>', 'a file made by "Save a copy". Its recovery code is asked for, or read from standard input')
  .requiredOption('--out <dir>', 'a new or empty folder')
  .action(async (file: string, { out }: { out: string }) => {
    const { openBackup } = await import('./commands/openBackup');
    const askForCode = (): Promise<string> => askSecret('Recovery code (not shown): ');
    const opened = await openBackup({ file, out, askForCode, onProgress: showProgress });
    const name = opened.companyName.replace(/\p{Cc}/gu, ' ');
    print(`Opened the copy of ${name} from ${formatUkTime(opened.createdAt)} into ${out}`);
    print(`Certificates: ${opened.certificates}`);
    if (opened.missingFiles > 0) print(`Photos and documents that were not in the copy: ${opened.missingFiles}`);
    if (opened.unreadable > 0) print(`Records that could not be laid out, and are only in Data: ${opened.unreadable}`);
  });

await program.parseAsync().catch((error: unknown) => {
  const isExpected =
    error instanceof OperatorError || error instanceof Refusal || (error instanceof Error && 'code' in error);
  console.error(isExpected ? error.message || String(error) : error);
  process.exitCode = 1;
});
