import { createSqlJsConnection } from '~/dev/services/sqlJsConnection';
import { createTestDatabase } from '~/tests/support/testDatabase';

import { openDatabase } from './openDatabase';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';
const insertNote = (transaction) => transaction.run("INSERT INTO notes (text) VALUES ('kept')");
const openNotes = async () => openDatabase(await createSqlJsConnection(), [CREATE_NOTES]);
const readVersion = async (connection) =>
  (await connection.getAllAsync('PRAGMA user_version', []))[0].user_version;

describe('migrations', () => {
  it('applies only the new migrations and keeps the rows', async () => {
    const connection = await createSqlJsConnection();
    await (await openDatabase(connection, [CREATE_NOTES])).runTransaction(insertNote);
    const database = await openDatabase(connection, [CREATE_NOTES, 'ALTER TABLE notes ADD tag']);
    expect(await database.getAll('SELECT * FROM notes')).toEqual([{ text: 'kept', tag: null }]);
  });

  it('undoes all of a migration that fails', async () => {
    const connection = await createSqlJsConnection();
    await openDatabase(connection, [`${CREATE_NOTES}; NOT SQL`]).catch(() => undefined);
    expect(await readVersion(connection)).toBe(0);
    expect(await connection.getAllAsync('SELECT name FROM sqlite_master', [])).toEqual([]);
  });

  it('refuses a database from a newer version and leaves it untouched', async () => {
    const connection = await createSqlJsConnection();
    await (await openDatabase(connection, [CREATE_NOTES])).runTransaction(insertNote);
    await expect(openDatabase(connection, [])).rejects.toMatchObject({ code: 'databaseTooNew' });
    expect(await connection.getAllAsync('SELECT * FROM notes', [])).toEqual([{ text: 'kept' }]);
  });
});

describe('schema', () => {
  it('enforces foreign keys', async () => {
    const database = await createTestDatabase();
    const insertOrphan = (transaction) =>
      transaction.run("INSERT INTO competitors VALUES ('id', 'missing', 'a.example', 0)");
    await expect(database.runTransaction(insertOrphan)).rejects.toThrow('FOREIGN KEY');
  });

  it("deletes and re-keys every table's rows with their site", async () => {
    const database = await createTestDatabase();
    const tablesWithoutCascade = await database.getAll(
      `SELECT tables.name FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
       WHERE tables.type = 'table' AND columns.name = 'site_id' AND NOT EXISTS (
         SELECT 1 FROM pragma_foreign_key_list(tables.name)
         WHERE "from" = 'site_id' AND on_delete = 'CASCADE' AND on_update = 'CASCADE')`
    );
    expect(tablesWithoutCascade).toEqual([]);
  });
});

describe('transactions', () => {
  it('hides a transaction that rolls back from a concurrent read', async () => {
    const database = await openNotes();
    const failure = database.runTransaction(async (transaction) => {
      await insertNote(transaction);
      await new Promise((resolve) => setImmediate(resolve));
      throw new Error('Test failure.');
    });
    const rows = database.getAll('SELECT * FROM notes');
    await expect(failure).rejects.toThrow('Test failure.');
    expect(await rows).toEqual([]);
  });

  it('notifies only of commits that changed a row', async () => {
    const database = await openNotes();
    const listener = jest.fn();
    database.subscribeToCommits(listener);
    await database.runTransaction((transaction) => transaction.run('DELETE FROM notes'));
    await database.runTransaction(insertNote);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
