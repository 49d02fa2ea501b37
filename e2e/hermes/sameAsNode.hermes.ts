import { describe, expect, it } from 'vitest';
import { expectedAnswers } from '../../packages/core/test/answers';
import { publishedCases, referenceCubics, sampleCubics, termFrom } from '../../packages/core/test/reference';
import { REFUSED_TERMS, SPELLINGS } from '../../packages/core/test/typedTerms';
import { runInHermes } from '../../scripts/hermes/run';
import program, { type Input } from './program';

const input: Input = {
  cubics: referenceCubics.map(termFrom),
  typed: [
    ...Object.values(SPELLINGS).flat(),
    ...REFUSED_TERMS.map(([text]) => text),
    ...publishedCases.map(({ typed }) => typed),
    ...['(1 - √5)/2', '1/(1+sqrt(2))', '-1E-04', '√123456789012345678901234567890'],
  ],
  worked: [...sampleCubics(2).map(termFrom), '(x−2)²·(x+1,5)', '-8x^3 + 27 = 0'],
};

const inHermes = await runInHermes<ReturnType<typeof program>>(new URL('program.ts', import.meta.url), input);
const inNode = program(input);

describe('Hermes, the phones’ engine', () => {
  it('answers every reference cubic to the digit', () => {
    expect(inHermes.results.map(({ answers }) => answers)).toEqual(referenceCubics.map(expectedAnswers));
  });

  it('draws the zeros where Node does', () => {
    expect(inHermes.results).toEqual(inNode.results);
  });

  it('reads and refuses what is typed as Node does', () => {
    expect(inHermes.readings).toEqual(inNode.readings);
  });

  it('writes, typesets and speaks every step as Node does', () => {
    expect(inHermes.workings.flat().length).toBeGreaterThan(10_000);
    inNode.workings.forEach((working, index) => expect(inHermes.workings[index]).toEqual(working));
  });
});
