import type { NumberForm } from '@curve-sketch/core/algebra';
import type { RxCollectionCreator } from 'rxdb/plugins/core';

export const MAX_LABEL_LENGTH = 40;

export interface SavedFunction {
  readonly id: string;
  /** The coefficients as exact text, such as "1/3" or "-0.5". */
  readonly a: string;
  readonly b: string;
  readonly c: string;
  readonly d: string;
  readonly form: NumberForm;
  /** The whole term as the student typed it, or empty if they filled in the four fields. */
  readonly term: string;
  readonly label: string;
  readonly createdAt: string;
  readonly updatedAt: string;
  /** Lowest for the latest save, because RxDB reads an IndexedDB index only upwards. */
  readonly rank: number;
}

const text = { type: 'string' } as const;
const time = { type: 'string', format: 'date-time' } as const;

export const savedFunctions: RxCollectionCreator<SavedFunction> = {
  schema: {
    version: 0,
    primaryKey: 'id',
    type: 'object',
    properties: {
      id: { type: 'string', maxLength: 36 },
      a: text,
      b: text,
      c: text,
      d: text,
      form: { type: 'string', enum: ['fraction', 'decimal'] },
      term: text,
      label: { type: 'string', maxLength: MAX_LABEL_LENGTH },
      createdAt: time,
      updatedAt: time,
      rank: { type: 'integer', minimum: -1e15, maximum: 0, multipleOf: 1 },
    },
    required: ['id', 'a', 'b', 'c', 'd', 'form', 'term', 'label', 'createdAt', 'updatedAt', 'rank'],
    indexes: ['rank'],
  },
  migrationStrategies: {},
};
