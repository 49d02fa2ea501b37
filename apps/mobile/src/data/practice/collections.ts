import type { Answers, Mistake } from '@curve-sketch/core/practice';
import type { RxCollectionCreator } from 'rxdb/plugins/core';

export interface Attempt {
  readonly id: string;
  /** Only attempts at the author's exercises give the list its status. */
  readonly source: 'author' | 'generator';
  readonly exerciseId: string;
  readonly version: number;
  readonly answers: Answers;
  readonly correct: boolean;
  readonly mistakes: Mistake[];
  readonly createdAt: string;
}

export const attempts: RxCollectionCreator<Attempt> = {
  schema: {
    version: 0,
    primaryKey: 'id',
    type: 'object',
    properties: {
      id: { type: 'string', maxLength: 36 },
      source: { type: 'string', enum: ['author', 'generator'] },
      exerciseId: { type: 'string', maxLength: 100 },
      version: { type: 'integer' },
      answers: { type: 'object' },
      correct: { type: 'boolean' },
      mistakes: { type: 'array', items: { type: 'string' } },
      createdAt: { type: 'string', format: 'date-time' },
    },
    required: ['id', 'source', 'exerciseId', 'version', 'answers', 'correct', 'mistakes', 'createdAt'],
    indexes: ['exerciseId'],
  },
  migrationStrategies: {},
};

/**
 * What all the attempts add up to, in a single row, so that no screen has to read them. Its parts are JSON text,
 * which RxDB need not copy and compare key by key.
 */
export interface StoredSummary {
  readonly id: string;
  readonly statuses: string;
  readonly progress: string;
}

export const attemptSummary: RxCollectionCreator<StoredSummary> = {
  schema: {
    version: 0,
    primaryKey: 'id',
    type: 'object',
    properties: { id: { type: 'string', maxLength: 16 }, statuses: { type: 'string' }, progress: { type: 'string' } },
    required: ['id', 'statuses', 'progress'],
  },
  migrationStrategies: {},
};
