import { coefficientTexts, type Cubic, cubicOf } from '@curve-sketch/core/algebra';
import { rationalFromText } from '@curve-sketch/core/number';
import { type Database } from '../database/collections';
import { mapped, type Stream } from '../database/mapped';
import { type SavedFunction } from './collection';

export interface FunctionToSave {
  readonly id: string;
  readonly cubic: Cubic;
  readonly term: string;
  readonly label: string;
}

export interface SavedPage {
  readonly rows: readonly SavedFunction[];
  readonly hasMore: boolean;
}

export const cubicOfSaved = ({ a, b, c, d, form }: SavedFunction): Cubic =>
  cubicOf(rationalFromText(a), rationalFromText(b), rationalFromText(c), rationalFromText(d), form);

/** The latest saves first. Reads no more rows than it is asked for, however many there are. */
export const recentFunctions = (database: Database, limit: number): Stream<SavedPage> =>
  mapped(database.savedFunctions.find({ sort: [{ rank: 'asc' }], limit: limit + 1 }).$, (found) => ({
    rows: found.slice(0, limit).map((row) => row.toJSON()),
    hasMore: found.length > limit,
  }));

/** Makes the row with this id or updates it, so saving twice never makes a copy. Rejects if nothing was written. */
export async function saveFunction({ savedFunctions }: Database, saving: FunctionToSave): Promise<void> {
  const { id, cubic, term, label } = saving;
  const [existing, latest] = await Promise.all([
    savedFunctions.findOne(id).exec(),
    savedFunctions.findOne({ sort: [{ rank: 'asc' }] }).exec(),
  ]);
  const now = new Date().toISOString();
  await savedFunctions.upsert({
    id,
    ...coefficientTexts(cubic),
    form: cubic.form,
    term,
    label: label.trim(),
    createdAt: existing?.createdAt ?? now,
    updatedAt: now,
    // Counted and not taken from the clock, which may have been set back.
    rank: (latest?.rank ?? 0) - 1,
  });
}

export async function deleteFunction({ savedFunctions }: Database, id: string): Promise<void> {
  const row = await savedFunctions.findOne(id).exec();
  await row?.incrementalRemove();
}
