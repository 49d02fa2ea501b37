import { type Inline } from '@curve-sketch/typeset/markdown';
import { type ReactElement, type ReactNode } from 'react';
import { Linking, Platform, StyleSheet, Text as Span } from 'react-native';
import { showToast, useMessages, useTheme } from '../../../ui';
import { TexFormula } from '../../../ui/formula';
import { messages } from '../messages';

function Link({ href, children }: { readonly href: string; readonly children: ReactNode }): ReactElement {
  const t = useMessages(messages);
  const { colors } = useTheme();
  const behaviour =
    Platform.OS === 'web'
      ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: () => void Linking.openURL(href).catch(() => showToast(t('linkFailed'))) };
  return (
    <Span role="link" {...behaviour} style={[spans.link, { color: colors.accent }]}>
      {children}
    </Span>
  );
}

function Piece({ inline }: { readonly inline: Inline }): ReactNode {
  switch (inline.kind) {
    case 'text':
      return inline.text;
    case 'break':
      return '\n';
    case 'code':
      return <Span style={spans.code}>{inline.text}</Span>;
    case 'formula':
      return <TexFormula tex={inline.tex} />;
    case 'link':
      return (
        <Link href={inline.href}>
          <Inlines content={inline.content} />
        </Link>
      );
    default:
      return (
        <Span style={spans[inline.kind]}>
          <Inlines content={inline.content} />
        </Span>
      );
  }
}

/** Belongs inside a `Text`, whose size and colour it takes on. */
export const Inlines = ({ content }: { readonly content: readonly Inline[] }): ReactNode =>
  content.map((inline, index) => <Piece key={index} inline={inline} />);

export const spans = StyleSheet.create({
  strong: { fontWeight: '600' },
  emphasis: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  link: { textDecorationLine: 'underline' },
  code: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
});
