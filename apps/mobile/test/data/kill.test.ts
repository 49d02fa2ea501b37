import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect, openOn } from '../support/sqliteDatabase';
import { savedRows } from './savedRow';

const BATCH = 200;
const folder = mkdtempSync(join(tmpdir(), 'curve-sketch-kill-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Returns how many rows had been confirmed when the writer died. */
async function writeAndKill(file: string, delay: number): Promise<number> {
  const script = join(__dirname, 'endlessWriter.ts');
  const writer = spawn(process.execPath, ['--import', 'tsx', script, file, String(BATCH)]);
  let output = '';
  writer.stdout.on('data', (chunk) => (output += chunk));
  writer.stdout.once('data', () => setTimeout(() => writer.kill('SIGKILL'), delay));
  const [, signal] = await once(writer, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(output.trim().split('\n').pop());
}

test('killing the process in the middle of writes loses no confirmed write and leaves no half of one', async () => {
  const file = join(folder, 'killed.db');
  for (const delay of [7, 31, 64]) {
    const confirmed = await writeAndKill(file, delay);
    const connection = connect(file);
    const database = await openOn(connection);
    const rows = await database.savedFunctions.find({ sort: [{ rank: 'desc' }] }).exec();

    expect([confirmed, confirmed + BATCH]).toContain(rows.length);
    expect(JSON.stringify(rows.map((row) => row.toJSON()))).toBe(JSON.stringify(savedRows(rows.length)));
    expect(connection.getAllSync('PRAGMA integrity_check', [])).toEqual([{ integrity_check: 'ok' }]);
    await database.close();
    connection.close();
  }
}, 120_000);
