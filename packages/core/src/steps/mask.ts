import { type Claim, HIDDEN, type Table } from '../formula';
import { type Step } from './step';

const BOX: Claim = { kind: 'term', term: HIDDEN };

function maskClaim(claim: Claim): Claim {
  switch (claim.kind) {
    case 'rows':
      return { ...claim, rows: claim.rows.map(maskClaim) };
    case 'chain': {
      // A bare comparison would give itself away by its relation; the work, by its last line.
      const relation = claim.result[0]?.relation;
      return relation === '=' || relation === '≈'
        ? { ...claim, work: [], result: [{ relation: '=', to: HIDDEN }] }
        : BOX;
    }
    case 'limit':
      return { ...claim, of: claim.of.slice(0, 1), result: HIDDEN };
    case 'point':
      return { ...claim, forms: [{ x: HIDDEN, y: HIDDEN }] };
    case 'rule':
      return claim;
    default:
      return BOX;
  }
}

/** The number of Newton's rows is part of the result; a value table's x is part of the task. */
function maskTable({ kind, rows, ruledRows }: Table): Table {
  const kept = kind === 'newton' || kind === 'signs' ? rows.slice(0, 2) : rows;
  const masked = kept.map((row, index) =>
    row.map((cell, column) => (index === 0 || !cell || (kind === 'values' && column === 0) ? cell : { value: HIDDEN })),
  );
  return { kind, rows: masked, ruledRows };
}

const isRule = (claim: Claim): boolean => (claim.kind === 'rows' ? claim.rows.every(isRule) : claim.kind === 'rule');

/** Whether "Try yourself" has anything to hide in this step. */
export const hasResultToHide = (step: Step): boolean => !step.isGiven && !isRule(step.claim);

/** The step as a task: nothing that is printed or spoken from it holds its result. */
export function mask(step: Step): Step {
  if (!hasResultToHide(step)) return step;
  const { say, ask, claim, table, role } = step;
  return {
    say: ask ?? say,
    claim: ask && !table && isVerdict(claim) ? BOX : maskClaim(claim),
    table: table && maskTable(table),
    role,
  };
}

/** A line without work under a question: even its left side would hint at the answer. */
function isVerdict(claim: Claim): boolean {
  if (claim.kind === 'rows') return claim.rows.some(({ kind }) => kind === 'chain');
  return claim.kind === 'chain' && claim.work.length === 0;
}
