import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { beforeAll, describe, expect, it } from 'vitest';
import { referenceCubics, termFrom } from '../../../packages/core/test/reference';
import { buildCommand } from '../../../scripts/build/command';
import { dist } from '../../../scripts/build/paths';
import { linesOf } from '../src/analyse/lines';

const command = join(dist, 'curve-sketch.js');
beforeAll(buildCommand);

const run = (args: string[], input = '') =>
  spawnSync(process.execPath, [command, ...args], { input, encoding: 'utf8', maxBuffer: Infinity });

function json(args: string[], input?: string) {
  const { status, stdout, stderr } = run(['analyse', '--json', ...args], input);
  expect(stderr).toBe('');
  const lines = stdout
    .split('\n')
    .slice(0, -1)
    .map((line) => JSON.parse(line));
  return { status, lines, first: lines[0] };
}

const value = (decimal: string, exact: string | null = decimal) => ({ decimal, exact });
const formulas = (steps: { formula: string }[]): string => steps.map(({ formula }) => formula).join('\n');

describe('analyse --json', () => {
  it('gives every result of a term that begins with a minus', () => {
    const { status, lines } = json(['-x^3 + 3x', '--no-steps']);
    const applicable = { applicable: true, reason: null };
    expect(status).toBe(0);
    expect(lines).toEqual([
      {
        coefficients: { a: '-1', b: '0', c: '3', d: '0' },
        derivatives: { f1: [value('-3'), value('0'), value('3')], f2: [value('-6'), value('0')], f3: value('-6') },
        symmetry: 'originPoint',
        zeros: [value('-1.7321', '-√3'), value('0'), value('1.7321', '√3')].map((x) => ({ x, multiplicity: 1 })),
        limits: { minusInf: '+∞', plusInf: '-∞' },
        extrema: [
          { x: value('-1'), y: value('-2'), kind: 'min' },
          { x: value('1'), y: value('2'), kind: 'max' },
        ],
        saddle: null,
        inflection: { x: value('0'), y: value('0') },
        yIntercept: value('0'),
        inflectionTangent: { slope: value('3'), intercept: value('0') },
        methods: { factoring: applicable, horner: applicable, formula: applicable, newton: applicable },
      },
    ]);
  });

  it('gives an exact form only where a student would write one', () => {
    const { lines } = json(['--no-steps'], '1/3x^3 - x^2 + 0.5\nx^3 - 6x^2 + 11x - 6\n0.0001x^3 + 1000x^2 - 1000');
    expect(lines[0]).toMatchObject({ coefficients: { a: '1/3', d: '0.5' }, yIntercept: value('0.5', '1/2') });
    expect(lines[0].zeros[0].x.exact).toBeNull();
    expect(lines[0].methods.horner).toEqual({ applicable: false, reason: 'no rational zero to guess' });
    expect(lines[1].extrema[0].x).toEqual(value('1.4226', '2 - √3/3'));
    expect(lines[1].methods.factoring.reason).toBe('absolute term is not 0');
    expect(lines[2].extrema[0].y).toEqual(value('14814814814813814.8148', null));
  });

  it('answers every reference cubic from stdin', () => {
    const { stdout } = run(['analyse', '--json', '--no-steps'], referenceCubics.map(termFrom).join('\n'));
    const lines = stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line, (_, field) => field?.decimal ?? field));
    expect(lines).toMatchObject(
      referenceCubics.map(({ symmetry, zeros, extrema, saddle, inflection }) => ({
        symmetry,
        zeros,
        extrema,
        saddle,
        inflection,
      })),
    );
  });

  it('gives numbered steps for the expansion and the seven cards', () => {
    const { steps } = json(['(x-1)(x-2)(x-3)']).first;
    expect(Object.keys(steps).join(' ')).toBe('expansion derivatives symmetry zeros infinity extrema inflection graph');
    const text = expect.stringMatching(/\S/);
    expect(steps.zeros[0]).toEqual({ index: 1, formula: 'f(x) = 0', tex: text, explanation: text });
    expect(steps.zeros.find((step: { table?: unknown }) => step.table).table[0]).toEqual(['1', '1', '−6', '11', '−6']);
  });

  it('runs Newton’s method from a start value', () => {
    const { newton } = json(['x^3 - 3x + 1', '--method', 'newton', '--start', '2']).first;
    expect(newton).toMatchObject({ outcome: 'converged', zero: value('1.5321', null) });
    expect(newton.iterations[0]).toEqual({ n: 0, x: 2, fx: 3, dfx: 9 });
    expect(json(['x^3 - 3x + 1', '--start', '-1']).first.newton).toMatchObject({
      outcome: 'horizontalTangent',
      zero: null,
    });
  });

  it('follows the school options, with the same results', () => {
    const { steps: usual, ...results } = json(['x^3 - 6x^2 + 11x - 6']).first;
    const options = ['--quadratic', 'pq', '--division', 'long', '--extremum-test', 'signChange'];
    const { steps: own, ...same } = json(['x^3 - 6x^2 + 11x - 6', ...options]).first;
    expect(same).toEqual(results);
    expect(formulas(usual.zeros)).toContain('b² − 4ac');
    expect(formulas(own.zeros)).toContain('(p/2)² − q');
    expect(formulas(own.zeros)).toContain('÷ (x − 1) = x² − 5x + 6');
    expect(formulas(usual.extrema)).toContain('f″');
    expect(formulas(own.extrema)).not.toContain('f″');
  });

  it('adds the sections that options ask for', () => {
    const extras = ['--tangent-at', '-1/2', '--table', '-1..0,5', '--table-step', '0.5', '--interval', '-3..2'];
    const { steps } = json(['--sections', 'curvature,zeros', 'x^3', ...extras]).first;
    expect(Object.keys(steps)).toEqual(['zeros', 'curvature', 'tangent', 'valueTable', 'interval']);
    expect(formulas(steps.tangent)).toContain('(3/4)x + 1/4');
    expect(steps.valueTable.at(-1).table.at(-1)).toEqual(['1/2', '0.125']);
    expect(formulas(steps.interval)).toContain('(−3, −27)');
  });

  it.each([
    [['x^2'], 'notCubic'],
    [[''], 'empty'],
    [['x^3', '--start', 'two'], 'unknownWord'],
    [['x^3', '--start', '2', '--method', 'horner'], 'startWithoutNewton'],
    [['x^3', '--interval', '2..1'], 'badRange'],
    [['x^3', '--table', '0..100'], 'badTable'],
  ])('refuses %j as %s', (args, code) => {
    expect(json(args)).toMatchObject({ status: 1, lines: [{ error: { code, message: expect.any(String) } }] });
  });
});

describe('stdin', () => {
  const outcomes = (input: string): string[] =>
    json(['--no-steps'], input).lines.map((line) => line.error?.code ?? line.coefficients.a);

  it('keeps one line out for each line in, past bad, blank and endless ones', () => {
    expect(outcomes(`x^3\nx^2\n\n${'x'.repeat(5_000_000)}\n2x^3`)).toEqual(['1', 'notCubic', 'empty', 'tooLong', '2']);
    expect(json([], 'x^2\nx^3').status).toBe(1);
  });

  it('reads a file from Windows', () => {
    expect(outcomes('\ufeffx³\r\n2x³\r\n\r\n')).toEqual(['1', '2']);
  });

  it('sees one line ending where a chunk ends inside it', async () => {
    const batches = await Readable.from(linesOf(Readable.from(['a\r', '\nb', 'c\rd\n']))).toArray();
    expect(batches.flat()).toEqual(['a', 'bc', 'd', '']);
  });

  it('is answered line by line, and ends quietly when the reader leaves', async () => {
    const child = spawn(process.execPath, [command, 'analyse', '--json', '--no-steps']);
    const errors = child.stderr.toArray();
    child.stdin.write('x^3\n');
    expect(JSON.parse(String((await once(child.stdout, 'data'))[0])).symmetry).toBe('originPoint');
    child.stdout.destroy();
    await once(child.stdout, 'close');
    child.stdin.write('x^3\n');
    expect(await once(child, 'exit')).toEqual([0, null]);
    expect(await errors).toEqual([]);
  });
});

describe('analyse as text', () => {
  it('gives results and steps in German', () => {
    const { stdout, status } = run(['analyse', '0,5x³ − 1,5x', '--lang', 'de']);
    expect(status).toBe(0);
    for (const part of ['f(x) = 0,5x³ − 1,5x', 'Nullstellen', '√3 ≈ 1,7321', 'H(−1 | 1)', '1. '])
      expect(stdout).toContain(part);
  });

  it('says why a method does not apply, and finds the zeros all the same', () => {
    const { stdout } = run(['analyse', 'x^3 - 6x^2 + 11x - 6', '--method', 'factoring', '--no-steps']);
    expect(stdout).toContain('absolute term is not 0');
    expect(stdout).toContain('x₁ = 1; x₂ = 2; x₃ = 3');
  });

  it('reports Newton’s outcome without the steps too', () => {
    expect(run(['analyse', 'x^3 - 3x + 1', '--start', '1', '--no-steps']).stdout).toContain('Tangent is horizontal');
  });

  it('names a bad line on stderr', () => {
    const { stdout, stderr, status } = run(['analyse', '--no-steps'], 'x^3 +\nx^3');
    expect([status, stderr]).toEqual([1, 'Line 1: Something is missing after “+” at position 5.\n']);
    expect(stdout).toContain('f(x) = x³');
  });

  it.each([
    [['x^3', '--jsn'], "unknown option '--jsn'"],
    [['x^3', '-', 'x'], 'one term, in quotes'],
    [['x^3', '--sections', 'roots'], 'Allowed choices'],
  ])('refuses the arguments %j', (args, message) => {
    expect(run(['analyse', ...args])).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  });

  it('has help whose examples work', () => {
    const examples = run(['analyse', '--help']).stdout.match(/(?<=^ {2}curve-sketch )analyse ".*/gm) ?? [];
    expect(examples.length).toBeGreaterThan(3);
    for (const example of examples) {
      const args = example.match(/"[^"]*"|\S+/g)!.map((word) => word.replaceAll('"', ''));
      expect(run(args), example).toMatchObject({ status: 0, stderr: '' });
    }
  });
});
