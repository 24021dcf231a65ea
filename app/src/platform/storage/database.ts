import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_SETTINGS, type Database } from '../../data/ports';

const nameOf = (scope: string): string => `${scope}.db`;

export async function openDatabase(scope: string): Promise<Database> {
  const database = await openDatabaseAsync(nameOf(scope), { useNewConnection: true });
  await database.execAsync(DATABASE_SETTINGS);
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, params = []) => void (await database.runAsync(sql, params)),
    all: (sql, params = []) => database.getAllAsync(sql, params),
    close: () => database.closeAsync(),
  };
}

export async function deleteDatabase(scope: string): Promise<void> {
  // Opening it first creates one that is missing, which the phone would refuse to delete, and closing it removes its log.
  await (await openDatabase(scope)).close();
  await deleteDatabaseAsync(nameOf(scope));
}
