import { describe, expect, it } from 'vitest';
import { expectedFor, matchesExpected, type TaskType } from '../../src/practice';
import { analysisOf } from './support';

const threeZeros = analysisOf(1, -6, 11, -6);
const doubleZero = analysisOf(1, 0, -3, 2);

describe('the answer key', () => {
  it.each<[TaskType, number[]]>([
    ['derivatives', [3, 0, -3, 6, 0, 6]],
    ['zeros', [-2, 1]],
    ['extrema', [-1, 4, 1, 0]],
    ['inflection', [0, 2]],
    ['infinity', [-1, 1]],
    ['full', [-2, 1, -1, 4, 1, 0, 0, 2]],
  ])('of x³ − 3x + 2 for %s', (taskType, key) => {
    expect(expectedFor(doubleZero, taskType)).toEqual(key);
  });

  it.each<[TaskType, number[], boolean]>([
    ['zeros', [1, -2], true],
    ['zeros', [1, -2, 1], true],
    ['zeros', [1, -2, -2], false],
    ['zeros', [1], false],
    ['derivatives', [3, 0, -3], true],
    ['derivatives', [3, 0, -3, 6], false],
    ['extrema', [1, 0, -1, 4], true],
    ['extrema', [4, -1, 0, 1], false],
    ['extrema', [], false],
    ['inflection', [2, 0], false],
    ['infinity', [1, -1], false],
    ['full', [1, 1, -2, 1, 0, -1, 4, 0, 2], true],
    ['full', [-1, 4, 1, 0, 0, 2], false],
    ['zeros', [NaN, 1], false],
    ['zeros', [1e300, 1e-300], false],
  ])('for %s may be %j: %s', (taskType, key, isValid) => {
    expect(matchesExpected(doubleZero, taskType, key)).toBe(isValid);
  });

  it('may be off by exactly 0.01 and no more', () => {
    expect(matchesExpected(threeZeros, 'zeros', [1.01, 1.99, 3.01])).toBe(true);
    expect(matchesExpected(threeZeros, 'zeros', [1.0100000001, 2, 3])).toBe(false);
  });

  it('is valid as computed, also where a JSON number cannot hold the digits', () => {
    const huge = analysisOf('0.0001', 1000, 0, -1000);
    expect(matchesExpected(huge, 'extrema', expectedFor(huge, 'extrema'))).toBe(true);
  });
});
