export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the storage uses. Being synchronous, no two writes can interleave. */
export interface SqlConnection {
  execSync(source: string): void;
  runSync(source: string, values: SqlValue[]): unknown;
  getAllSync<Row>(source: string, values: SqlValue[]): Row[];
  withTransactionSync(task: () => void): void;
}

export const quoted = (identifier: string): string => `"${identifier.replace(/"/g, '""')}"`;

/** Null for whatever is not a plain value. */
export function toSqlValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'string' || typeof value === 'number' ? value : null;
}
