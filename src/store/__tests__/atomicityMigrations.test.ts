import { createDiskDatabase } from '../../../test/databaseFiles';
import { MIGRATIONS } from '../../storage/migrations';
import { openSqliteRepository } from '../../storage/sqliteRepository';
import { checkEachTrial } from './atomicityTrials';

const FAILING_STATEMENT = 'DROP TABLE missing_table;';

/** Splits after each semicolon that ends a line, except in a trigger's indented body. */
function splitStatements(script) {
  return script.trim().split(/(?<=;)\n(?! |END)/);
}

async function migrateAndClose(database, migrations) {
  const repository = await openSqliteRepository(database, { migrations });
  await repository.closeConnection();
}

function readSchema(database) {
  return database.runStatement('SELECT type, name, sql FROM sqlite_schema');
}

function readContents(database) {
  const schema = readSchema(database);
  return {
    version: database.runStatement('PRAGMA user_version')[0].user_version,
    schema,
    rows: schema
      .filter(({ type }) => type === 'table')
      .map(({ name }) => database.runStatement(`SELECT * FROM ${name}`)),
  };
}

describe.each([...MIGRATIONS.entries()])('the migration from version %i', (version, script) => {
  const earlierScripts = MIGRATIONS.slice(0, version);
  const migrations = [...earlierScripts, script];
  const scriptStatements = splitStatements(script);
  const trials = [];
  let contentsBefore;
  let contentsAfter;

  function createUnmigratedDatabase() {
    return createDiskDatabase(version === 0 ? undefined : `database-v${version}.db`);
  }

  async function runTrial(database, firstTryMigrations) {
    const [outcome] = await Promise.allSettled([migrateAndClose(database, firstTryMigrations)]);
    const contentsAfterFailure = readContents(database);
    await migrateAndClose(database, migrations);
    return {
      error: outcome.reason,
      contentsAfterFailure,
      contentsAfterRetry: readContents(database),
    };
  }

  /** Fails each call that opening makes on the connection. The whole script is one such call. */
  async function addConnectionTrials(statements) {
    for (const [index, sql] of statements.entries()) {
      const database = createUnmigratedDatabase();
      database.failNextStatement(() => database.executedStatements.length - 1 === index);
      trials.push({
        label: `connection statement ${index}: ${sql}`,
        isAfterCommit: index > statements.indexOf('COMMIT'),
        ...(await runTrial(database, migrations)),
      });
    }
  }

  /** Aborts the script before each statement, and between the last one and the version bump. */
  async function addScriptTrials() {
    for (let index = 0; index <= scriptStatements.length; index += 1) {
      const failingScript = [...scriptStatements.slice(0, index), FAILING_STATEMENT].join('\n');
      trials.push({
        label: `script statement ${index}: ${scriptStatements[index] ?? 'PRAGMA user_version'}`,
        isAfterCommit: false,
        ...(await runTrial(createUnmigratedDatabase(), [...earlierScripts, failingScript])),
      });
    }
  }

  beforeAll(async () => {
    const database = createUnmigratedDatabase();
    contentsBefore = readContents(database);
    await migrateAndClose(database, migrations);
    contentsAfter = readContents(database);
    await addConnectionTrials(database.executedStatements);
    await addScriptTrials();
  });

  test('is split into single, complete statements', () => {
    const database = createUnmigratedDatabase();
    // `runStatement` rejects an incomplete statement and ignores any after the first.
    scriptStatements.forEach((sql) => database.runStatement(sql));
    expect(readSchema(database)).toEqual(contentsAfter.schema);
  });

  test('rejects with the error of the failed statement', () => {
    checkEachTrial(trials, ({ error }) => {
      expect(String(error)).toMatch(/SQLITE_FULL|missing_table/);
    });
  });

  test('is wholly absent until its commit and wholly present after it', () => {
    checkEachTrial(trials, ({ isAfterCommit, contentsAfterFailure }) => {
      expect(contentsAfterFailure).toEqual(isAfterCommit ? contentsAfter : contentsBefore);
    });
  });

  test('is applied exactly once after a retry', () => {
    checkEachTrial(trials, ({ contentsAfterRetry }) => {
      expect(contentsAfterRetry).toEqual(contentsAfter);
    });
  });
});
