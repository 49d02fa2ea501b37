import { type Language } from '@curve-sketch/language/catalogue';
import { Bold, ChartSpline, Equal, Heading, List, Radical } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { type UseFormRegisterReturn } from 'react-hook-form';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { useMessages } from '../ui/language';
import { Tex } from './Markdown';
import { messages } from './messages';

const SNIPPETS = [
  { name: 'heading', icon: Heading, before: '## ', sample: '', after: '', isBlock: true },
  { name: 'bold', icon: Bold, before: '**', sample: '', after: '**', isBlock: false },
  { name: 'list', icon: List, before: '- ', sample: '', after: '', isBlock: true },
  { name: 'inlineFormula', icon: Radical, before: '$', sample: 'x^2', after: '$', isBlock: false },
  { name: 'displayFormula', icon: Equal, before: '$$', sample: 'f(x) = x^3 - 3x', after: '$$', isBlock: true },
  { name: 'plot', icon: ChartSpline, before: '```plot\n', sample: 'x^3 - 3x', after: '\n```', isBlock: true },
] as const;
type Snippet = (typeof SNIPPETS)[number];

const EXAMPLES = [
  'x^3 - 2x^2',
  'x_1, x_{2,3}',
  "f''(x)",
  '\\frac{1}{3}',
  '\\sqrt{5}',
  '2 \\cdot 3 \\pm 1',
  '\\approx 1{,}5',
  'H(1 \\mid 2)',
  'x \\to \\infty',
];

/** Wraps the selection, or a sample, and leaves that selected to type over. A block gets empty lines around it. */
function insert(area: HTMLTextAreaElement, { before, sample, after, isBlock }: Snippet, placeholder: string): void {
  const { value, selectionStart, selectionEnd } = area;
  const selected = value.slice(selectionStart, selectionEnd);
  const inner = selected.trim() || sample || placeholder;
  const gap = (breaksThere: number): string => '\n'.repeat(isBlock ? Math.max(0, 2 - breaksThere) : 0);
  const breaksBefore = selectionStart === 0 ? 2 : (/\n*$/.exec(value.slice(0, selectionStart))?.[0].length ?? 0);
  const breaksAfter = /^\n*/.exec(value.slice(selectionEnd))?.[0].length ?? 0;
  const opening = gap(breaksBefore) + before;
  // A double click selects the space after a word too, and Markdown wants it outside the marks.
  const trailingSpace = isBlock ? '' : selected.slice(selected.trimEnd().length);
  area.focus();
  // Unlike setting the value, this keeps the browser's undo history.
  document.execCommand('insertText', false, opening + inner + after + trailingSpace + gap(breaksAfter));
  area.setSelectionRange(selectionStart + opening.length, selectionStart + opening.length + inner.length);
}

interface TextEditorProps {
  readonly language: Language;
  readonly error: string | undefined;
  readonly field: UseFormRegisterReturn;
}

export function TextEditor({ language, error, field }: TextEditorProps): ReactNode {
  const t = useMessages(messages);
  const area = useRef<HTMLTextAreaElement>(null);
  return (
    <div>
      <Field label={t('text')} error={error}>
        {(control) => (
          <>
            <div className="snippets" role="group" aria-label={t('insert')}>
              {SNIPPETS.map((snippet) => (
                <Button
                  key={snippet.name}
                  kind={snippet.sample ? 'plain' : 'icon-only'}
                  icon={snippet.icon}
                  label={t(snippet.name)}
                  onClick={() => area.current && insert(area.current, snippet, t(snippet.name))}
                />
              ))}
            </div>
            <textarea
              rows={16}
              lang={language}
              {...control}
              {...field}
              ref={(element) => {
                area.current = element;
                field.ref(element);
              }}
            />
          </>
        )}
      </Field>
      <details>
        <summary>{t('help')}</summary>
        <p className="quiet">{t('helpText')}</p>
        <table>
          <thead>
            <tr>
              <th>{t('youType')}</th>
              <th>{t('youGet')}</th>
            </tr>
          </thead>
          <tbody>
            {EXAMPLES.map((tex) => (
              <tr key={tex}>
                <td>
                  <code>{`$${tex}$`}</code>
                </td>
                <td>
                  <Tex tex={tex} />
                </td>
              </tr>
            ))}
          </tbody>
        </table>
      </details>
    </div>
  );
}
