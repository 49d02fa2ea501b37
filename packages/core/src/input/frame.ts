import { type Token } from './tokens';

/** The tokens that carry the mathematics, and what the words around them said. */
export interface Framed {
  readonly body: readonly Token[];
  /** The x of f(x) or of x ↦. */
  readonly variable?: Token;
  /** The mark of f′(x). */
  readonly prime?: Token;
}

// The patterns match token kinds, one character for each token.
const TASK_LETTER = /^l\)/;
const CLOSING = /(\.?l∈(l|\(l\)))?\.?$/;
const CALL = /^(l[_n]?:)?l[_n]?'*\(l\)=/;
const MAPPING = /^(l[_n]?:)?l↦/;
const NAME = /^(l[_n]?:)?l[_n]?'*=/;
const NAME_AT_END = /=l(\(l\))?$/;

const kindsOf = (tokens: readonly Token[]): string => tokens.map(({ kind }) => kind).join('');
const lengthOf = (pattern: RegExp, tokens: readonly Token[]): number => pattern.exec(kindsOf(tokens))?.[0].length ?? 0;
const lettersOf = (tokens: readonly Token[]): Token[] => tokens.filter(({ kind }) => kind === 'l');
const shareLetter = (some: readonly Token[], others: readonly Token[]): boolean =>
  lettersOf(some).some(({ text }) => lettersOf(others).some((other) => other.text === text));

/** Drops a final full stop and `x ∈ ℝ`. Any other domain stays, and so is refused. */
function withoutClosing(tokens: readonly Token[]): readonly Token[] {
  const end = tokens.length - lengthOf(CLOSING, tokens);
  const [, set] = lettersOf(tokens.slice(end));
  return !set || set.text === 'r' ? tokens.slice(0, end) : tokens;
}

/** `y = x³` names a function, while `x = x³` and `x3 = 8` are equations. */
function nameLength(tokens: readonly Token[], expecting: 'term' | 'number'): number {
  const head = tokens.slice(0, lengthOf(NAME, tokens));
  const rest = tokens.slice(head.length);
  const isPower = expecting === 'term' && kindsOf(head) === 'ln=' && lettersOf(rest).length === 0;
  return isPower || shareLetter(head, rest) ? 0 : head.length;
}

function withoutNameAtEnd(tokens: readonly Token[]): Framed {
  const body = tokens.slice(0, tokens.length - lengthOf(NAME_AT_END, tokens));
  const [name, variable] = lettersOf(tokens.slice(body.length));
  const isName = name && (variable || name.text === 'y') && !shareLetter([name], body);
  return isName ? { body, variable } : { body: tokens };
}

/** Takes off what books put around a term: `a) f(x) =`, `y =`, `f: x ↦`, `= y`, a final full stop. */
export function unframe(tokens: readonly Token[], expecting: 'term' | 'number'): Framed {
  let { body, variable, prime } = withoutNameAtEnd(withoutClosing(tokens));
  body = body.slice(body[0]?.kind === '=' ? 1 : lengthOf(TASK_LETTER, body));
  while (body[0]?.kind === 'l') {
    const withVariable = lengthOf(CALL, body) || lengthOf(MAPPING, body);
    const head = body.slice(0, withVariable || nameLength(body, expecting));
    if (head.length === 0) break;
    if (withVariable) variable = lettersOf(head).pop();
    prime ??= head.find(({ kind }) => kind === "'");
    body = body.slice(head.length);
  }
  return { body, variable, prime };
}
