import {
  type FilledMangoQuery,
  getPrimaryFieldOfPrimaryKey,
  getProperty,
  getQueryMatcher,
  getSortComparator,
  type RxDocumentData,
  type RxJsonSchema,
} from 'rxdb/plugins/core';
import { quoted, type SqlConnection, type SqlValue, toSqlValue } from './connection';
import { conditionFor } from './selector';

/** One collection at one schema version: each document as JSON, beside a column for every indexed field. */
export class DocumentTable<Doc> {
  private readonly table: string;
  private readonly primaryKey: string;
  private readonly columns: readonly string[];

  constructor(
    private readonly connection: SqlConnection,
    name: string,
    private readonly schema: RxJsonSchema<RxDocumentData<Doc>>,
  ) {
    const indexes = (schema.indexes ?? []).map((index) => (typeof index === 'string' ? [index] : index));
    this.table = quoted(name);
    this.primaryKey = getPrimaryFieldOfPrimaryKey(schema.primaryKey);
    this.columns = Array.from(new Set([this.primaryKey, '_deleted', '_meta.lwt', ...indexes.flat()]));

    const list = (fields: readonly string[]): string => fields.map(quoted).join(', ');
    connection.withTransactionSync(() => {
      connection.execSync(
        `CREATE TABLE IF NOT EXISTS ${this.table} (${list(this.columns)}, _json TEXT NOT NULL, PRIMARY KEY (${quoted(this.primaryKey)}))`,
      );
      for (const index of indexes) {
        const indexName = quoted(`${name}(${index.join(',')})`);
        connection.execSync(`CREATE INDEX IF NOT EXISTS ${indexName} ON ${this.table} (${list(index)})`);
      }
    });
  }

  /** Writes all of the documents or, if it throws, none. */
  put(documents: readonly RxDocumentData<Doc>[]): void {
    const sql = `INSERT OR REPLACE INTO ${this.table} (${this.columns.map(quoted).join(', ')}, _json) VALUES (${'?, '.repeat(this.columns.length)}?)`;
    this.connection.withTransactionSync(() => {
      for (const document of documents) {
        const indexed = this.columns.map((field) => toSqlValue(getProperty(document, field)));
        this.connection.runSync(sql, [...indexed, JSON.stringify(document)]);
      }
    });
  }

  /** Deleted documents included. */
  byIds(ids: readonly string[]): RxDocumentData<Doc>[] {
    return this.select(`${quoted(this.primaryKey)} IN (SELECT value FROM json_each(?))`, [JSON.stringify(ids)]);
  }

  find(query: FilledMangoQuery<Doc>): RxDocumentData<Doc>[] {
    const { sql, values, isExact } = conditionFor(query.selector, this.columns);
    const order = query.sort.flatMap((part) => Object.entries(part));
    if (isExact && order.every(([field]) => this.columns.includes(field))) {
      const orderBy = order.map(([field, direction]) => `${quoted(field)} ${direction === 'desc' ? 'DESC' : 'ASC'}`);
      const page = [query.limit ?? -1, query.skip];
      return this.select(`${sql} ORDER BY ${orderBy.join(', ')} LIMIT ? OFFSET ?`, [...values, ...page]);
    }
    return this.select(sql, values)
      .filter(getQueryMatcher(this.schema, query))
      .sort(getSortComparator(this.schema, query))
      .slice(query.skip, query.skip + (query.limit ?? Infinity));
  }

  count(query: FilledMangoQuery<Doc>): { count: number; mode: 'fast' | 'slow' } {
    const { sql, values, isExact } = conditionFor(query.selector, this.columns);
    if (!isExact) return { count: this.find(query).length, mode: 'slow' };
    const [row] = this.connection.getAllSync<{ count: number }>(
      `SELECT count(*) AS count FROM ${this.table} WHERE ${sql}`,
      [...values],
    );
    return { count: row?.count ?? 0, mode: 'fast' };
  }

  purgeDeletedBefore(time: number): void {
    this.connection.runSync(`DELETE FROM ${this.table} WHERE _deleted = 1 AND "_meta.lwt" < ?`, [time]);
  }

  drop(): void {
    this.connection.execSync(`DROP TABLE IF EXISTS ${this.table}`);
  }

  private select(where: string, values: readonly SqlValue[]): RxDocumentData<Doc>[] {
    return this.connection
      .getAllSync<{ _json: string }>(`SELECT _json FROM ${this.table} WHERE ${where}`, [...values])
      .map((row) => JSON.parse(row._json) as RxDocumentData<Doc>);
  }
}
