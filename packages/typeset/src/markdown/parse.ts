import { Marked, type MarkedToken, type Token, type TokenizerExtension, type Tokens } from 'marked';
import { type Block, type Inline } from './tree';

interface FormulaToken {
  readonly type: 'formula';
  readonly raw: string;
  readonly tex: string;
  readonly display: boolean;
}

const DISPLAY_FORMULA = /^\$\$((?:\\[^]|[^\\$])+)\$\$/;
/** A closing dollar sign is not followed by a digit, so "$5 or $6" is text. */
const INLINE_FORMULA = /^\$((?:\\[^]|[^\\$])+)\$(?!\d)/;

const formulaToken = (match: RegExpExecArray | null, display: boolean): FormulaToken | undefined =>
  match?.[1]?.trim() ? { type: 'formula', raw: match[0], tex: match[1].trim(), display } : undefined;

// As a block too, since a line of a long formula may start with a sign that would otherwise begin a list.
const formulaBlock: TokenizerExtension = {
  name: 'formula',
  level: 'block',
  start: (source) => {
    const lineEnd = source.search(/\n\$\$/);
    return lineEnd >= 0 && DISPLAY_FORMULA.test(source.slice(lineEnd + 1)) ? lineEnd : undefined;
  },
  tokenizer: (source) => formulaToken(DISPLAY_FORMULA.exec(source), true),
};

const formulaInText: TokenizerExtension = {
  name: 'formula',
  level: 'inline',
  start: (source) => source.indexOf('$'),
  tokenizer: (source) =>
    formulaToken(DISPLAY_FORMULA.exec(source), true) ?? formulaToken(INLINE_FORMULA.exec(source), false),
};

const markdown = new Marked({
  extensions: [formulaBlock, formulaInText],
  // A star or an underscore inside a formula does not end the emphasis around it.
  hooks: { emStrongMask: (source) => source.replace(/\$[^$]+\$/g, (formula) => `$${'a'.repeat(formula.length - 2)}$`) },
  // With these two off, HTML is read as the text that it is.
  tokenizer: { html: () => undefined, tag: () => undefined },
});

type KnownToken = MarkedToken | FormulaToken;
const known = (tokens: readonly Token[] = []): readonly KnownToken[] => tokens as readonly KnownToken[];

function inlineOf(token: KnownToken): Inline[] {
  switch (token.type) {
    case 'formula':
      return [{ kind: 'formula', tex: token.tex }];
    case 'strong':
      return [{ kind: 'strong', content: inlinesOf(token.tokens) }];
    case 'em':
      return [{ kind: 'emphasis', content: inlinesOf(token.tokens) }];
    case 'del':
      return [{ kind: 'struck', content: inlinesOf(token.tokens) }];
    case 'codespan':
      return [{ kind: 'code', text: token.text }];
    case 'br':
      return [{ kind: 'break' }];
    case 'link': {
      const content = inlinesOf(token.tokens);
      return /^https?:\/\//i.test(token.href) ? [{ kind: 'link', href: token.href, content }] : content;
    }
    // An image would tell its host who is reading, so only its description stays.
    case 'image':
    case 'escape':
    case 'text':
      return [{ kind: 'text', text: token.text.replace(/\s*\n\s*/g, ' ') }];
    default:
      return [{ kind: 'text', text: token.raw }];
  }
}

const inlinesOf = (tokens: readonly Token[] | undefined): Inline[] => known(tokens).flatMap(inlineOf);

/** A display formula within a paragraph parts it in two. */
function paragraphsOf(tokens: readonly Token[] | undefined): Block[] {
  const blocks: Block[] = [];
  let content: Inline[] = [];
  const endParagraph = (): void => {
    if (content.some((inline) => inline.kind !== 'text' || inline.text.trim() !== '')) {
      blocks.push({ kind: 'paragraph', content });
    }
    content = [];
  };
  for (const token of known(tokens)) {
    if (token.type === 'formula' && token.display) {
      endParagraph();
      blocks.push({ kind: 'formula', tex: token.tex });
    } else content.push(...inlineOf(token));
  }
  endParagraph();
  return blocks;
}

const cellsOf = (cells: readonly Tokens.TableCell[]): Inline[][] => cells.map(({ tokens }) => inlinesOf(tokens));

function blockOf(token: KnownToken): Block[] {
  switch (token.type) {
    case 'formula':
      return [{ kind: 'formula', tex: token.tex }];
    case 'heading':
      return [{ kind: 'heading', level: token.depth, content: inlinesOf(token.tokens) }];
    case 'paragraph':
    case 'text':
      return paragraphsOf(token.tokens);
    case 'list': {
      const items = token.items.map(({ tokens }) => blocksOf(tokens));
      return [{ kind: 'list', start: token.start === '' ? null : token.start, items }];
    }
    case 'blockquote':
      return [{ kind: 'quote', blocks: blocksOf(token.tokens) }];
    case 'code':
      return token.lang?.toLowerCase() === 'plot'
        ? [{ kind: 'plot', term: token.text.trim() }]
        : [{ kind: 'code', text: token.text }];
    case 'table':
      return [{ kind: 'table', head: cellsOf(token.header), rows: token.rows.map(cellsOf) }];
    case 'hr':
      return [{ kind: 'rule' }];
    default:
      return [];
  }
}

const blocksOf = (tokens: readonly Token[]): Block[] => known(tokens).flatMap(blockOf);

/** Markdown with `$…$`, `$$…$$` and fenced `plot` blocks. The tree holds no HTML and no image. */
export const parseMarkdown = (text: string): Block[] => blocksOf(markdown.lexer(text));
