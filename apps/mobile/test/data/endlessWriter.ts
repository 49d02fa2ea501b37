// Writes batches until it is killed, and prints the number of rows each time the database has confirmed one.
import { writeSync } from 'node:fs';
import { connect, openOn } from '../support/sqliteDatabase';
import { savedRows } from './savedRow';

async function writeForEver(file: string, batch: number): Promise<never> {
  const { savedFunctions } = await openOn(connect(file));
  for (let count = await savedFunctions.count().exec(); ; count += batch) {
    await savedFunctions.bulkInsert(savedRows(batch, count));
    writeSync(1, `${count + batch}\n`);
  }
}

void writeForEver(process.argv[2]!, Number(process.argv[3]));
