export interface Scope {
  readonly letters: Readonly<Record<string, number>>;
  /** By name with primes, such as `f''`. */
  readonly functions: Readonly<Record<string, (x: number) => number>>;
}

const TOKEN = /\d+(?:\.\d+)?|\\[a-zA-Z]+|[a-zA-Z]'*|\S/g;
const STARTS_FACTOR = /^([\d(a-zA-Z]|\\(frac|sqrt|Delta))/;

/** The value of a term in the school TeX of the starter topics. It throws on anything else. */
export function evaluateTex(tex: string, scope: Scope): number {
  const tokens = tex.match(TOKEN) ?? [];
  let position = 0;
  const accept = (...wanted: string[]): boolean => wanted.includes(tokens[position] ?? '') && ++position > 0;

  function enclosed(closing: string): number {
    const value = sum();
    if (!accept(closing)) throw new Error(`${closing} is missing`);
    return value;
  }

  function bracket(): number {
    const start = position;
    const value = enclosed(')');
    const inner = tokens.slice(start, position - 1).join(' ');
    if (!accept("'")) return value;
    const near = (step: number): number =>
      evaluateTex(inner, { ...scope, letters: { ...scope.letters, x: scope.letters.x! + step } });
    return (near(1e-5) - near(-1e-5)) / 2e-5;
  }

  function atom(): number {
    if (accept('{')) return enclosed('}');
    if (accept('(')) return bracket();
    if (accept('\\frac')) return atom() / atom();
    if (accept('\\sqrt')) {
      const degree = accept('[') ? enclosed(']') : 2;
      return atom() ** (1 / degree);
    }
    const token = tokens[position++] ?? 'the end';
    if (/^\d/.test(token)) return Number(token);
    const called = scope.functions[token];
    if (called && accept('(')) return called(enclosed(')'));
    const name = accept('_') ? `${token}_${atom()}` : token;
    const value = scope.letters[name];
    if (value === undefined) throw new Error(`${name} has no value`);
    return value;
  }

  function power(): number {
    const base = atom();
    return accept('^') ? base ** atom() : base;
  }

  function product(): number {
    let value = power();
    for (;;) {
      if (accept(':', '\\div')) value /= power();
      else if (accept('\\cdot') || STARTS_FACTOR.test(tokens[position] ?? '')) value *= power();
      else return value;
    }
  }

  function sum(): number {
    let value = /^[+-]$/.test(tokens[position] ?? '') ? 0 : product();
    for (;;) {
      if (accept('+')) value += product();
      else if (accept('-')) value -= product();
      else return value;
    }
  }

  const value = sum();
  if (position < tokens.length) throw new Error(`${tokens[position]} is unexpected`);
  return value;
}
