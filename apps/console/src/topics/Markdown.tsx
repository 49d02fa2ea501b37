import { type Language } from '@curve-sketch/language/catalogue';
import { texToSvg } from '@curve-sketch/typeset/formula';
import { type Block, type Inline, parseMarkdown } from '@curve-sketch/typeset/markdown';
import { Fragment, memo, type ReactNode } from 'react';
import { useLanguage, useMessages } from '../ui/language';
import { messages } from './messages';
import { Plot } from '../ui/Plot';

/** The text column of a phone, so that a long formula breaks where it will for students. */
const PHONE_WIDTH_IN_EM = 18;

const INLINE_TAGS = { strong: 'strong', emphasis: 'em', struck: 's' } as const;

export const Tex = memo(function Tex({ tex, display = false }: { tex: string; display?: boolean }): ReactNode {
  const t = useMessages(messages);
  const language = useLanguage();
  const markup = texToSvg(tex, { display, widthInEm: PHONE_WIDTH_IN_EM });
  if (markup)
    return <span className={display ? 'formula display' : 'tex'} dangerouslySetInnerHTML={{ __html: markup }} />;
  return (
    <span className="broken" lang={language}>
      <code>{tex}</code> {t('brokenFormula')}
    </span>
  );
});

function inlineNode(inline: Inline): ReactNode {
  switch (inline.kind) {
    case 'text':
      return inline.text;
    case 'code':
      return <code>{inline.text}</code>;
    case 'formula':
      return <Tex tex={inline.tex} />;
    case 'break':
      return <br />;
    case 'link':
      return (
        <a href={inline.href} target="_blank" rel="noreferrer">
          {inlineNodes(inline.content)}
        </a>
      );
    default: {
      const Tag = INLINE_TAGS[inline.kind];
      return <Tag>{inlineNodes(inline.content)}</Tag>;
    }
  }
}

const inlineNodes = (content: readonly Inline[]): ReactNode =>
  content.map((inline, index) => <Fragment key={index}>{inlineNode(inline)}</Fragment>);

function blockNode(block: Block, language: Language): ReactNode {
  switch (block.kind) {
    case 'heading':
      return <h3 className="subheading">{inlineNodes(block.content)}</h3>;
    case 'paragraph':
      return <p>{inlineNodes(block.content)}</p>;
    case 'list': {
      const items = block.items.map((item, index) => <li key={index}>{blockNodes(item, language)}</li>);
      return block.start === null ? <ul>{items}</ul> : <ol start={block.start}>{items}</ol>;
    }
    case 'quote':
      return <blockquote>{blockNodes(block.blocks, language)}</blockquote>;
    case 'code':
      return <pre>{block.text}</pre>;
    case 'formula':
      return <Tex tex={block.tex} display />;
    case 'plot':
      return <Plot term={block.term} language={language} />;
    case 'table':
      return (
        <table>
          <thead>
            <tr>
              {block.head.map((cell, index) => (
                <th key={index}>{inlineNodes(cell)}</th>
              ))}
            </tr>
          </thead>
          <tbody>
            {block.rows.map((row, index) => (
              <tr key={index}>
                {row.map((cell, column) => (
                  <td key={column}>{inlineNodes(cell)}</td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      );
    case 'rule':
      return <hr />;
  }
}

const blockNodes = (blocks: readonly Block[], language: Language): ReactNode =>
  blocks.map((block, index) => <Fragment key={index}>{blockNode(block, language)}</Fragment>);

/** The same tree and the same typesetter as the app's topic screen. */
export const Markdown = memo(function Markdown({ text, language }: { text: string; language: Language }): ReactNode {
  return blockNodes(parseMarkdown(text), language);
});
