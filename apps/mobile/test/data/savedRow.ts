import { type SavedFunction } from '../../src/data/saved/collection';

export const savedRow = (index: number, changes: Partial<SavedFunction> = {}): SavedFunction => ({
  id: `row-${index}`,
  a: '1/3',
  b: '0',
  c: String(-(index % 1000)),
  d: '0',
  form: 'fraction',
  term: '',
  label: `Task ${index}`,
  createdAt: '2027-01-01T00:00:00.000Z',
  updatedAt: '2027-01-01T00:00:00.000Z',
  rank: -index - 1,
  ...changes,
});

export const savedRows = (count: number, from = 0): SavedFunction[] =>
  Array.from({ length: count }, (_, index) => savedRow(from + index));
