import { NO_PROGRESS, type Progress } from '@curve-sketch/core/practice';
import { map } from 'rxjs';
import { type Live, type LiveQuery, useLiveQuery } from '../database';
import { type StoredSummary } from './collections';

export type Status = 'new' | 'attempted' | 'solved';

/** By exercise and version, so a changed task is new again and a restored one gets its status back. */
export type Statuses = Readonly<Record<string, Exclude<Status, 'new'>>>;

export interface Summary {
  readonly statuses: Statuses;
  readonly progress: Progress;
}

export interface Versioned {
  readonly id: string;
  readonly version: number;
}

export const EMPTY_SUMMARY: StoredSummary = { id: 'student', statuses: '{}', progress: JSON.stringify(NO_PROGRESS) };

export const statusKeyOf = ({ id, version }: Versioned): string => `${id}@${version}`;

export const statusOf = (statuses: Statuses, exercise: Versioned): Status => statuses[statusKeyOf(exercise)] ?? 'new';

export const readSummary = (stored: StoredSummary): Summary => ({
  statuses: JSON.parse(stored.statuses) as Statuses,
  progress: JSON.parse(stored.progress) as Progress,
});

export const summaryQuery: LiveQuery<Summary> = ({ attemptSummary }) =>
  attemptSummary.findOne(EMPTY_SUMMARY.id).$.pipe(map((row) => readSummary(row ?? EMPTY_SUMMARY)));

export const useSummary = (): Live<Summary> => useLiveQuery(summaryQuery);
