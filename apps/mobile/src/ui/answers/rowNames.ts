import { type Part } from '@curve-sketch/core/practice';
import { type Translate } from '../locale';
import { type RowName } from './AnswerRow';
import { type messages } from './messages';

const PRIMES = ['′', '″', '‴'];
const SUBSCRIPTS = '₁₂₃₄₅₆';

export function rowName(
  t: Translate<keyof typeof messages>,
  subject: Part | 'solution' | 'result',
  index: number,
): RowName {
  const label = t(`${subject}Row`, { n: index + 1 });
  if (subject === 'derivatives') return { label, prefix: `f${PRIMES[index]}(x) =` };
  return subject === 'zeros' ? { label, prefix: `x${SUBSCRIPTS[index]} =` } : { label };
}
