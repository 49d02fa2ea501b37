import { type Block, parseMarkdown } from '@curve-sketch/typeset/markdown';
import { memo, type ReactElement, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, Text, useFontScale, useTheme } from '../../../ui';
import { TexFormula } from '../../../ui/formula';
import { Inlines } from './Inlines';
import { Plot } from './Plot';
import { Source } from './Source';
import { Table } from './Table';

/** About a screenful. */
const FIRST_BLOCKS = 4;

function List({ start, items }: Extract<Block, { kind: 'list' }>): ReactElement {
  const minWidth = space.l * useFontScale();
  return (
    <View role="list" style={styles.list}>
      {items.map((blocks, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Text variant="strong" tone="accent" aria-hidden={start === null} style={{ minWidth }}>
            {start === null ? '•' : `${start + index}.`}
          </Text>
          <View style={[styles.list, styles.fill]}>
            <Blocks blocks={blocks} />
          </View>
        </View>
      ))}
    </View>
  );
}

const BlockView = memo(function BlockView({
  block,
  isMinor,
}: {
  readonly block: Block;
  readonly isMinor: boolean;
}): ReactElement {
  const { colors } = useTheme();
  switch (block.kind) {
    case 'heading':
      return (
        <Text variant={isMinor ? 'subheading' : 'heading'} level={isMinor ? 4 : 3} style={styles.heading}>
          <Inlines content={block.content} />
        </Text>
      );
    case 'paragraph':
      return (
        <Text>
          <Inlines content={block.content} />
        </Text>
      );
    case 'list':
      return <List {...block} />;
    case 'quote':
      return (
        <View style={[styles.blocks, styles.quote, { borderColor: colors.outline }]}>
          <Blocks blocks={block.blocks} />
        </View>
      );
    case 'code':
      return <Source text={block.text} />;
    case 'formula':
      return <TexFormula display tex={block.tex} />;
    case 'plot':
      return <Plot term={block.term} />;
    case 'table':
      return <Table head={block.head} rows={block.rows} />;
    case 'rule':
      return <View role="separator" style={[styles.rule, { borderColor: colors.rule }]} />;
  }
});

/** Headings rank against the author's first one, whether that was written with one # or three. */
function Blocks({ blocks }: { readonly blocks: readonly Block[] }): ReactElement[] {
  const top = blocks.find((block) => block.kind === 'heading')?.level ?? 1;
  return blocks.map((block, index) => (
    <BlockView key={index} block={block} isMinor={block.kind === 'heading' && block.level > top} />
  ));
}

/** Paints the beginning first, and typesets the rest behind it. */
export function Markdown({ text }: { readonly text: string }): ReactElement {
  const blocks = useMemo(() => parseMarkdown(text), [text]);
  const count = useDeferredValue(blocks.length, FIRST_BLOCKS);
  return (
    <View style={styles.blocks}>
      <Blocks blocks={blocks.slice(0, count)} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  blocks: { gap: space.m },
  heading: { marginTop: space.m },
  list: { gap: space.s },
  item: { flexDirection: 'row', gap: space.xs },
  quote: { borderLeftWidth: 2, paddingLeft: space.m },
  rule: { borderTopWidth: 1 },
});
