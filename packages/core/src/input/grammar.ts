import { contains, type Expr, fraction, group, isNumber, minus, root, signed, sumOfTerms, type Term } from '../formula';
import { INPUT_LIMITS, refuse, type Span } from './refusal';
import { type Token, type TokenKind } from './tokens';

/** What was typed as a formula in x, whatever its letter, and where each part of it stands in the text. */
export interface Syntax {
  readonly expr: Expr;
  readonly spans: ReadonlyMap<Expr, Span>;
}

const CLOSERS: Readonly<Record<string, string>> = { '(': ')', '[': ']', '{': '}' };
const STARTS_FACTOR = 'nvl(F√';

export const hasVariable = (expr: Expr): boolean => contains(expr, ({ kind }) => kind === 'symbol');

const isWhole = (expr: Expr): boolean => expr.kind === 'number' && /^\d+$/.test(expr.digits);
const ungrouped = (expr: Expr): Expr => (expr.kind === 'group' ? expr.inner : expr);

function numberExpr(text: string): Expr {
  const [written = '', tenTo] = text.split('e');
  const digits = written.replace(/^0+/, '').replace(/^(?=\.|$)/, '0');
  return tenTo === undefined ? { kind: 'number', digits } : { kind: 'number', digits, tenTo: Number(tenTo) };
}

/**
 *     equation = sum [ "=" sum ]
 *     sum      = [ sign ] product { sign [ sign ] product }
 *     product  = power { ( "·" | "/" ) [ sign ] power | power }      from left to right: 1/3x is x/3
 *     power    = atom [ "^" [ sign ] power | superscript | a digit right after the letter ]
 *     atom     = number | letter | "(" sum ")" | \frac atom atom | "√" [ sign ] atom
 */
class Grammar {
  readonly spans = new Map<Expr, Span>();
  private index = 0;
  private depth = 0;

  constructor(
    private readonly tokens: readonly Token[],
    private variable: Token | undefined,
  ) {}

  equation(): Expr {
    const left = this.sum();
    const right = this.accept('=') && this.sum();
    const rest = this.tokens[this.index];
    if (rest) refuse(rest.kind === ')' ? 'unopenedBracket' : 'unexpected', rest);
    return right && !isNumber(right, '0') ? this.placed(0, minus(left, right)) : left;
  }

  private peek(kinds: string): Token | undefined {
    const token = this.tokens[this.index];
    return token && kinds.includes(token.kind) ? token : undefined;
  }

  private accept(kinds: TokenKind | '+-' | '/:'): Token | undefined {
    const token = this.peek(kinds);
    if (token) this.index++;
    return token;
  }

  private spanFrom(first: number): Span {
    return { start: this.tokens[first]?.start ?? 0, end: this.tokens[this.index - 1]?.end ?? 0 };
  }

  private placed(first: number, expr: Expr): Expr {
    this.spans.set(expr, this.spanFrom(first));
    return expr;
  }

  private withSign(read: () => Expr): Expr {
    const first = this.index;
    return this.accept('+-')?.kind === '-' ? this.placed(first, signed('-', read())) : read();
  }

  private sum(): Expr {
    const first = this.index;
    const terms: Term[] = [{ sign: this.accept('+-')?.kind === '-' ? '-' : '+', value: this.product() }];
    for (let sign = this.accept('+-'); sign; sign = this.accept('+-')) {
      terms.push({ sign: sign.kind === '-' ? '-' : '+', value: this.withSign(() => this.product()) });
    }
    return this.placed(first, sumOfTerms(terms));
  }

  private product(): Expr {
    const first = this.index;
    let factors = [this.power()];
    let dots = false;
    let afterDivisor = false;
    const soFar = (): Expr =>
      factors.length === 1 && factors[0] ? factors[0] : this.placed(first, { kind: 'product', factors, dots });
    for (;;) {
      if (this.accept('*')) {
        factors.push(this.withSign(() => this.power()));
        [dots, afterDivisor] = [true, false];
      } else if (this.peek('/:')) {
        const top = ungrouped(soFar());
        this.index++;
        factors = [this.placed(first, fraction(top, ungrouped(this.withSign(() => this.power()))))];
        [dots, afterDivisor] = [false, true];
      } else if (this.peek(STARTS_FACTOR)) {
        const factor = this.adjacentFactor(factors[factors.length - 1]);
        // Below the bar a variable would leave no polynomial, but 1/2√3 and 6/2(1 + 2) can be read both ways.
        if (afterDivisor && !hasVariable(factor)) refuse('ambiguousDivision', this.spanFrom(first));
        factors.push(factor);
        afterDivisor = false;
      } else return soFar();
    }
  }

  /** A factor with no sign before it. A number there could as well be an exponent, or the rest of a number. */
  private adjacentFactor(previous: Expr | undefined): Expr {
    const first = this.index;
    const afterWhole = previous && isWhole(previous) && this.tokens[first - 1]?.kind === 'n';
    const number = this.peek('nv');
    if (number) {
      const bottom = this.tokens[first + 2];
      if (!afterWhole || this.tokens[first + 1]?.kind !== '/' || bottom?.kind !== 'n')
        refuse('missingOperator', number);
      refuse('mixedNumber', { start: this.spanFrom(first - 1).start, end: bottom.end });
    }
    const isFrac = this.peek('F');
    const factor = this.power();
    if (afterWhole && isFrac && !hasVariable(factor)) refuse('mixedNumber', this.spanFrom(first - 1));
    return factor;
  }

  private power(): Expr {
    const first = this.index;
    const isLetter = this.peek('l');
    const base = this.atom();
    const next = this.tokens[this.index];
    let exponent: Expr;
    if (this.accept('^')) exponent = this.withSign(() => this.power());
    else if (next?.kind === 's' || (isLetter && next?.kind === 'n' && !next.afterSpace && /^[1-9]$/.test(next.text))) {
      const size = numberExpr(next.text.replace('-', ''));
      exponent = this.placed(this.index++, next.text.startsWith('-') ? signed('-', size) : size);
    } else return base;
    return this.placed(first, { kind: 'power', base, exponent });
  }

  private atom(): Expr {
    const first = this.index;
    const token = this.tokens[this.index++] ?? refuse('incomplete', this.tokens[first - 1]);
    switch (token.kind) {
      case 'n': {
        const part = /^\d+$/.test(token.text) && this.accept('v');
        return this.placed(first, part ? this.mixedNumber(first, token.text, part) : numberExpr(token.text));
      }
      case 'v':
        return this.placed(first, this.mixedNumber(first, '0', token));
      case 'l':
        this.variable ??= token;
        if (token.text !== this.variable.text) refuse('twoVariables', token, { variable: this.variable.text });
        return this.placed(first, { kind: 'symbol', name: 'x' });
      case '(':
        return this.placed(first, this.bracketed(token));
      case 'F':
        return this.placed(first, fraction(this.texArgument(), this.texArgument()));
      case '√':
        return this.placed(first, root(this.withSign(() => this.atom())));
      default:
        return refuse('unexpected', token);
    }
  }

  /** 1½, which unlike 1 1/2 has only one reading. */
  private mixedNumber(first: number, whole: string, part: Token): Expr {
    const [top = '', bottom = ''] = part.text.split('/');
    const numerator = BigInt(whole) * BigInt(bottom) + BigInt(top);
    return fraction(this.placed(first, numberExpr(String(numerator))), this.placed(first, numberExpr(bottom)));
  }

  private texArgument(): Expr {
    const number = this.peek('n');
    if (number && number.text.length > 1) refuse('unexpected', number);
    return ungrouped(this.atom());
  }

  private bracketed(opening: Token): Expr {
    if (++this.depth > INPUT_LIMITS.bracketLevels) refuse('tooDeep', opening);
    const inner = this.sum();
    const closing = this.tokens[this.index++] ?? refuse('unclosedBracket', opening);
    if (closing.kind !== ')' && closing.kind !== '=') refuse('unexpected', closing);
    if (closing.text !== CLOSERS[opening.text]) refuse('unclosedBracket', opening);
    this.depth--;
    // The printers put back every other bracket that matters.
    return inner.kind === 'product' && opening.text !== '{' ? group(inner) : inner;
  }
}

export function readSyntax(tokens: readonly Token[], variable?: Token): Syntax {
  if (tokens.length === 0) refuse('empty');
  const grammar = new Grammar(tokens, variable);
  return { expr: grammar.equation(), spans: grammar.spans };
}
