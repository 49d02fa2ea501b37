import * as fc from 'fast-check';
import Papa from 'papaparse';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { completeExercise, type ExerciseTask, ExerciseTaskSchema, LIMITS } from '../src/documents';
import { exercisesToCsv, exercisesToJson, importProblemText, mergeExercises, readExercises } from '../src/exchange';
import { starterDocuments } from '../src/starter';

const read = (text: string, existing: ExerciseTask[] = []) => readExercises(new TextEncoder().encode(text), existing);
const tasksIn = (text: string) => read(text).rows.map((row) => (row.ok ? row.task : row.problem));

const first: ExerciseTask = { id: 'A1', difficulty: 'easy', a: 0.5, b: -3, c: 0, d: 4, taskType: 'zeros' };
const second: ExerciseTask = { id: 'A2', difficulty: 'hard', a: '1/3', b: 0, c: -1, d: 0, taskType: 'extrema' };
const HEADER = 'id,difficulty,task,a,b,c,d';

describe('a file as it was saved', () => {
  it.each([
    ['commas', `${HEADER}\nA1,easy,zeros,0.5,-3,0,4\nA2,hard,extrema,1/3,0,-1,0`],
    [
      'German Excel',
      '\ufeffKennung;Schwierigkeit;Aufgabentyp;a;b;c;d\r\nA1;leicht;Nullstellen;0,5;-3;;4\r\nA2;schwer;Extrempunkte;1/3;;-1;\r\n',
    ],
    [
      'a title, blank rows and margins',
      ';Klasse 11, Blatt 2;;;\n;;;;\n;ID;LEVEL; Task Type ;f(x);;\n;A1;Easy;Zeros;0,5x³ − 3x² + 4;;\n\n;;;;\n;A2;HARD;extrema;1/3x^3 - x;;\n',
    ],
    ['quoted decimal commas', `${HEADER}\n"A1",easy,zeros,"0,5000",-3.00,0,4\nA2,hard,extrema, 1/3 ,0,−1,0`],
    [
      'tabs and old line ends',
      'd\tc\tb\ta\ttask\tdifficulty\tid\r4\t0\t-3\t5E-01\tzeros\teasy\tA1\r0\t-1\t0\t1/3\textrema\thard\tA2',
    ],
    [
      'a separator line and a repeated header',
      'sep=;\nid;difficulty;task;function\nA1;easy;zeros;0.5x^3-3x^2+4\nid;difficulty;task;function\nA2;hard;extrema;x^3/3-x',
    ],
    ['a note over two lines', `${HEADER},note\nA1,easy,zeros,.5,-3,0,4,"one;\ntwo"\nA2,hard,extrema,1/3,0,-1,0,`],
    ['JSON', JSON.stringify([first, second])],
    [
      'JSON with its numbers as text',
      JSON.stringify([
        { ...first, a: '0,5' },
        { ...second, expected: ['-1', '2/3', '1', '-0,67'] },
      ]),
    ],
    ['JSON under its key', `\ufeff${JSON.stringify({ exercises_v: [first, second] }, null, 2)}`],
  ])('gives the same exercises with %s', (_, text) => expect(tasksIn(text)).toEqual([first, second]));

  it('keeps a term that is in brackets', () => {
    expect(tasksIn('difficulty;task;function\neasy;zeros;x(x-1)^2')).toMatchObject([
      { a: 1, b: -2, c: 1, d: 0, term: 'x(x-1)^2' },
    ]);
  });

  it.each(['"[1,2,3]"', '3; 1; 2', '"1,004; 2; 3"', '1 2 3', '"1, 2.0, 3"', ''])(
    'accepts the answers %s',
    (answers) => {
      expect(read(`${HEADER},expected\nA1,easy,zeros,1,-6,11,-6,${answers}`).rows[0]?.ok).toBe(true);
    },
  );

  it('names the columns that it ignores', () => {
    expect(read(`${HEADER},Notiz,\nA1,easy,zeros,1,0,0,0,x,`).ignoredColumns).toEqual(['Notiz']);
  });
});

describe('an error', () => {
  it.each([
    ['B,tricky,zeros,1,0,0,0,', '“tricky” is not a difficulty', 'leicht, mittel, schwer'],
    ['B,easy,area,1,0,0,0,', '“area” is not a task', 'Nullstellen'],
    ['B,easy,zeros,0,1,0,0,', 'a must not be 0', 'a „0“'],
    ['B,easy,zeros,1,1.000,0,0,', '1000', 'b „1.000“'],
    ['B,easy,zeros,1,0,01. Mrz,0,', 'made a date', 'Datum'],
    ['B,easy,zeros,1/3/27,0,0,0,', 'made a date', 'Datum'],
    ['B,easy,zeros,1,(6),0,0,', 'minus sign', 'Minus'],
    ['B,easy,zeros,1,0', 'no value for “c”', '„c“'],
    ['B,easy,zeros,0,5,1,2,3,4', 'more cells', 'mehr Zellen'],
    ['B,easy,zeros,1,-6,11,-6,1;2;4', 'not the answers', 'passen nicht'],
    ['A1,easy,zeros,1,0,0,0,', 'used twice', 'doppelt'],
  ])('in the row %s is told with its number, in both languages', (line, english, german) => {
    const [good, bad] = read(`Title\n${HEADER},expected\nA1,easy,zeros,1,0,0,0,\n\n${line}`).rows;
    expect([good?.ok, bad?.row]).toEqual([true, 5]);
    expect(bad?.ok === false && importProblemText(bad.problem, 'en')).toContain(english);
    expect(bad?.ok === false && importProblemText(bad.problem, 'de')).toContain(german);
  });

  it.each([
    ['', 'no exercises'],
    [HEADER, 'no exercises'],
    ['A1,easy,zeros,1,0,0,0', 'No header row'],
    ['difficulty,task,a,b,c,dd\neasy,zeros,1,0,0,5', 'column “d” is missing'],
    [`${HEADER},A\n`, 'Two columns'],
    [`${HEADER}\nA1,easy,zeros,1,0,0,0\n"A2,easy,zeros,1,0,0,0\nA3,easy,zeros,1,0,0,0`, 'row 3'],
    ['[{"id": "A1"', 'cut off'],
    ['{"id": "A1"}', 'list of exercises'],
    [HEADER + '\n,easy,zeros,1,0,0,0'.repeat(LIMITS.exercises + 1), 'room for 10,000'],
    [' '.repeat(LIMITS.importBytes + 1), 'larger than 8 MB'],
  ])('in the whole file names its cause (case %#)', (text, cause) => {
    const { rows, problem } = read(text);
    expect([rows, importProblemText(problem!, 'en')]).toEqual([[], expect.stringContaining(cause)]);
  });

  it('is what a null coefficient gives, and not a 0', () => {
    expect(tasksIn(JSON.stringify([{ ...first, d: null }]))).toEqual([{ code: 'noValue', column: 'd' }]);
  });

  it('in the encoding says how to save the file', () => {
    const { problem } = readExercises(Buffer.from(`${HEADER}\nÜbung,easy,zeros,1,0,0,0`, 'latin1'), []);
    expect(importProblemText(problem!, 'de')).toContain('CSV UTF-8');
  });
});

describe('importing into a list', () => {
  it('tells new from changed and unchanged, and merges in place', () => {
    const { rows } = read(`${HEADER}\n,easy,zeros,1,0,0,0\nA2,hard,extrema,1/3,0,-1,0\nA1,hard,zeros,1/2,-3,0,4`, [
      first,
      second,
    ]);
    expect(rows.map((row) => row.ok && row.effect)).toEqual(['new', 'same', 'changed']);
    const merged = mergeExercises(
      [first, second],
      rows.flatMap((row) => (row.ok ? [row.task] : [])),
    );
    expect(merged.map(({ id, difficulty }) => `${id} ${difficulty}`)).toEqual(['A1 hard', 'A2 hard', 'ex-001 easy']);
  });

  it('adds nothing the second time, even without ids', () => {
    const text = `${HEADER}\n,easy,zeros,1,0,0,0\nex-007,easy,zeros,2,0,0,0\n,easy,zeros,1,0,0,0`;
    const once = tasksIn(text) as ExerciseTask[];
    expect(once.map(({ id }) => id)).toEqual(['ex-008', 'ex-007', 'ex-009']);
    expect(read(text, once).rows.map((row) => row.ok && row.effect)).toEqual(['same', 'same', 'same']);
  });
});

describe('an export', () => {
  const ids = [
    '=1+1',
    '+1',
    '-A1',
    '@SUM(A1)',
    '007',
    '1-2',
    'Mar-1',
    'TRUE',
    "'quoted",
    'a;=1',
    'a,=1',
    'Übung 1',
    'id',
  ];
  const awkward = [...ids.map((id) => ({ ...first, id })), second, { ...second, id: 'A3', term: '-x + x^3/3' }];
  const starter = v.parse(v.array(ExerciseTaskSchema), starterDocuments.exercises_v);

  it.each(['de', 'en'] as const)('in %s imports back the same', (language) => {
    for (const tasks of [awkward, starter]) expect(tasksIn(exercisesToCsv(tasks, language))).toEqual(tasks);
  });

  it('as JSON imports back the same', () => {
    const tasks = [...awkward, ...starter];
    expect(tasksIn(exercisesToJson(tasks.map((task) => completeExercise(task, 1))))).toEqual(tasks);
  });

  it('has no cell that a spreadsheet would run or turn into a date', () => {
    const { data } = Papa.parse<string[]>(exercisesToCsv(awkward, 'de'), { delimiter: ';', skipEmptyLines: true });
    expect(data.slice(1, 9).map(([id]) => id)).toEqual(ids.slice(0, 8).map((id) => `'${id}`));
    expect(data.at(-1)).toEqual(['A3', 'schwer', 'Extrempunkte', "'1/3", '0', '-1', '0', "'-x + x^3/3"]);
    expect(data[1]?.slice(3, 5)).toEqual(['0,5', '-3']);
  });

  it('keeps any legal id and any four decimals', async () => {
    const coefficient = fc.integer({ min: -10_000_000, max: 10_000_000 }).map((value) => value / 10_000);
    const tasks = fc
      .record({ id: fc.string({ unit: 'grapheme' }), a: coefficient, b: coefficient, c: coefficient, d: coefficient })
      .map((fields) => v.safeParse(ExerciseTaskSchema, { ...first, ...fields }))
      .filter(({ success }) => success);
    const property = fc.property(tasks, fc.constantFrom('de', 'en'), ({ output }, language) => {
      expect(tasksIn(exercisesToCsv([output as ExerciseTask], language))).toEqual([output]);
    });
    await fc.assert(property, { seed: 4, numRuns: 500 });
  });
});

it('gives valid exercises or a problem for any jumble of cells', async () => {
  const cell = fc.oneof(fc.constantFrom('easy', 'zeros', '1', '-0,5', '1/3', '"', '', 'x^3'), fc.string());
  const property = fc.property(fc.array(fc.array(cell, { maxLength: 6 }), { maxLength: 5 }), (lines) => {
    const { rows, problem } = read(
      ['difficulty;task;a;b;c;d;function;expected', ...lines.map((line) => `easy;zeros;${line.join(';')}`)].join('\n'),
    );
    expect(rows.length > 0 || problem !== undefined).toBe(true);
    for (const row of rows) {
      if (row.ok) expect(v.is(ExerciseTaskSchema, row.task)).toBe(true);
      else expect(importProblemText(row.problem, 'de')).not.toBe('');
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 1000 });
});
