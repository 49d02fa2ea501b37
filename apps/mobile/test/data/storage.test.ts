import { cubicOf } from '@curve-sketch/core/algebra';
import { rational } from '@curve-sketch/core/number';
import * as fc from 'fast-check';
import {
  getQueryMatcher,
  getSortComparator,
  type MangoQuery,
  normalizeMangoQuery,
  prepareQuery,
  type RxCollectionCreator,
} from 'rxdb/plugins/core';
import { collections, type Database } from '../../src/data/database/collections';
import {
  deleteFunction,
  recentFunctions,
  type SavedFunction,
  type SavedPage,
  saveFunction,
} from '../../src/data/saved';
import { connect, openOn } from '../support/sqliteDatabase';
import { savedRow, savedRows } from './savedRow';

let connection: ReturnType<typeof connect>;
let database: Database;

beforeEach(async () => {
  connection = connect();
  database = await openOn(connection);
});
afterEach(async () => {
  await database.close();
  connection.close();
  jest.restoreAllMocks();
});

async function restart(savedFunctions: RxCollectionCreator = collections.savedFunctions): Promise<void> {
  await database.close();
  database = await openOn(connection, { ...collections, savedFunctions });
}

const page = (limit: number): Promise<SavedPage> =>
  new Promise((next, error) => recentFunctions(database, limit).subscribe({ next, error }));
const third = cubicOf(rational(1n, 3n), rational(0n), rational(-1n, 2n), rational(4n), 'fraction');
const save = (id: string, label = ''): Promise<void> => saveFunction(database, { id, cubic: third, term: '', label });

describe('queries', () => {
  const bound = fc.oneof(
    fc.record(
      {
        rank: fc.dictionary(
          fc.constantFrom('$eq', '$gt', '$gte', '$lt', '$lte', '$ne'),
          fc.integer({ min: -45, max: 0 }),
          { minKeys: 1, noNullPrototype: true },
        ),
      },
      { noNullPrototype: true },
    ),
    fc.constantFrom<object>(
      { label: { $gt: 'Task 2' } },
      { id: { $in: ['row-3', 'row-7'] } },
      { id: { $lt: 'row-3' } },
      { _deleted: false },
      {},
    ),
  );
  const selector = fc.oneof(
    bound,
    fc.tuple(fc.constantFrom('$and', '$or'), bound, bound).map(([operator, ...branches]) => ({ [operator]: branches })),
  );
  const sort = fc.tuple(fc.constantFrom('rank', 'id', 'label'), fc.constantFrom('asc', 'desc'));

  test('give what RxDB’s own matcher and comparator give', async () => {
    const { savedFunctions } = database;
    const rows = savedRows(60).map((row, index) => ({ ...row, rank: -(index % 40) }));
    await savedFunctions.bulkInsert(rows);
    await savedFunctions.bulkRemove(['row-3', 'row-20']);
    const { storageInstance, schema } = savedFunctions;
    const all = await storageInstance.findDocumentsById(
      rows.map(({ id }) => id),
      true,
    );

    await fc.assert(
      fc.asyncProperty(
        selector,
        sort,
        fc.nat(5),
        fc.option(fc.nat(20), { nil: undefined }),
        async (selector, [field, direction], skip, limit) => {
          const raw = { selector, sort: [{ [field]: direction }], skip, limit } as MangoQuery<SavedFunction>;
          const query = normalizeMangoQuery(schema.jsonSchema, raw);
          const matching = all
            .filter(getQueryMatcher(schema.jsonSchema, query))
            .sort(getSortComparator(schema.jsonSchema, query));
          const found = await storageInstance.query(prepareQuery(schema.jsonSchema, query));
          const counted = await storageInstance.count(
            prepareQuery(schema.jsonSchema, { ...query, skip: 0, limit: undefined }),
          );
          expect(found.documents.map(({ id }) => id)).toEqual(
            matching.slice(skip, skip + (limit ?? 60)).map(({ id }) => id),
          );
          expect(counted.count).toBe(matching.length);
        },
      ),
      { seed: 3, numRuns: 300 },
    );
  });

  test('a page of the saved list is read from an index, with no scan and no sorting', async () => {
    await database.savedFunctions.bulkInsert(savedRows(500));
    await restart();
    const read = jest.spyOn(connection, 'getAllSync');
    const { rows, hasMore } = await page(3);

    expect([rows.map(({ id }) => id), hasMore]).toEqual([['row-499', 'row-498', 'row-497'], true]);
    const [sql, values] = read.mock.lastCall!;
    expect(read.mock.results.at(-1)!.value).toHaveLength(4);
    const plan = connection.getAllSync<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, values);
    expect(plan.map(({ detail }) => detail)).toEqual([expect.stringMatching(/^SEARCH .* USING INDEX .*rank/)]);
  });
});

describe('saved functions', () => {
  test('keep exact text, and an edit updates the row and moves it to the top', async () => {
    await save('first', `  Robert'); DROP TABLE "x" 📐 `);
    await save('second');
    const before = (await page(5)).rows[1]!;
    expect(before).toMatchObject({ a: '1/3', c: '-1/2', form: 'fraction', label: `Robert'); DROP TABLE "x" 📐` });

    await save('first', 'Edited');
    await restart();
    expect((await page(5)).rows).toMatchObject([
      { id: 'first', label: 'Edited', createdAt: before.createdAt },
      { id: 'second' },
    ]);
  });

  test('two saves at the same moment make one row', async () => {
    await Promise.all([save('twice'), save('twice')]);
    expect((await page(5)).rows).toHaveLength(1);
  });

  test('an edit of a row that was deleted meanwhile brings it back', async () => {
    await save('gone');
    await deleteFunction(database, 'gone');
    expect((await page(5)).rows).toEqual([]);
    await save('gone', 'Back');
    await restart();
    expect((await page(5)).rows).toMatchObject([{ label: 'Back' }]);
  });

  test('a full disk rejects the whole write, and writing works again once there is room', async () => {
    await save('kept');
    connection.execSync('PRAGMA max_page_count = 1');
    await expect(database.savedFunctions.bulkInsert(savedRows(300))).rejects.toThrow(/full/);
    await expect(
      saveFunction(database, { id: 'kept', cubic: third, term: 'x'.repeat(50_000), label: 'New' }),
    ).rejects.toThrow(/full/);

    connection.execSync('PRAGMA max_page_count = 100000');
    await save('later');
    await restart();
    expect((await page(5)).rows).toMatchObject([{ id: 'later' }, { id: 'kept', label: '' }]);
  });

  test('cleaning up removes deleted rows only', async () => {
    await database.savedFunctions.bulkInsert(savedRows(2));
    await deleteFunction(database, 'row-0');
    const { storageInstance } = database.savedFunctions;
    await storageInstance.cleanup(0);
    expect(await storageInstance.findDocumentsById(['row-0', 'row-1'], true)).toMatchObject([{ id: 'row-1' }]);
  });
});

describe('a later schema', () => {
  const { schema, migrationStrategies } = collections.savedFunctions;
  const version = schema.version + 1;
  const later = (migrate: (row: SavedFunction) => object): RxCollectionCreator => ({
    schema: {
      ...schema,
      version,
      properties: { ...schema.properties, title: { type: 'string', maxLength: 50 } },
      required: [...schema.required!, 'title'],
      indexes: ['rank', 'title'],
    },
    migrationStrategies: { ...migrationStrategies, [version]: migrate },
  });
  const withTitle = (row: SavedFunction): object => ({ ...row, title: row.label.toUpperCase() });

  beforeEach(async () => {
    await database.savedFunctions.bulkInsert(savedRows(450));
    await deleteFunction(database, 'row-7');
  });

  async function expectMigrated(): Promise<void> {
    const { rows } = await page(1000);
    expect(rows).toHaveLength(449);
    expect(rows[0]).toEqual(withTitle(savedRow(449)));
    const tables = connection.getAllSync(
      `SELECT name FROM sqlite_schema WHERE type = 'table' AND name LIKE '%savedFunctions%'`,
      [],
    );
    expect(tables).toEqual([{ name: `curve-sketch/savedFunctions/${version}` }]);
  }

  test('is migrated to, and the old table goes', async () => {
    await restart(later(withTitle));
    await expectMigrated();
  });

  test('loses nothing when its migration fails half-way and runs again', async () => {
    const failing = later((row) => {
      if (row.id === 'row-300') throw new Error('Interrupted');
      return withTitle(row);
    });
    await expect(restart(failing)).rejects.toThrow(/DM4/);
    await restart(later(withTitle));
    await expectMigrated();
  });
});
