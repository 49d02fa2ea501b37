import { type Analysis } from '@curve-sketch/core/analysis';
import { symbol, toText } from '@curve-sketch/core/formula';
import { toSpeech } from '@curve-sketch/language/notation';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice, Panel, space, Text, useAnnouncement, useLocale, useMessages } from '../../../ui';
import { Formula } from '../../../ui/formula';
import { type Lesson, workingAfter, zeroFound } from './lesson';
import { narration } from './messages';

interface CommentaryProps {
  readonly analysis: Analysis;
  readonly lesson: Lesson;
  readonly tangents: number;
}

/** What the picture shows, in words and in numbers. */
export function Commentary({ analysis, lesson, tangents }: CommentaryProps): ReactElement {
  const say = useMessages(narration);
  const locale = useLocale();
  const { run, count, ending, slowness } = lesson;
  const working = useMemo(() => workingAfter(run, tangents), [run, tangents]);
  const zero = useMemo(() => zeroFound(analysis, run), [analysis, run]);

  const isOver = tangents === count;
  const names = { from: toText(symbol('x', tangents - 1), locale), to: toText(symbol('x', tangents), locale) };
  const sentence = say(isOver ? ending : tangents === 0 ? 'start' : 'tangent', names);
  useAnnouncement(`${sentence} ${toSpeech((isOver && zero) || working, locale)}`);

  return (
    <View testID="newton-commentary" style={styles.commentary}>
      {isOver ? (
        <Panel testID="newton-outcome" style={styles.commentary}>
          <Notice tone={zero ? 'right' : 'wrong'}>{sentence}</Notice>
          {zero && <Formula claim={zero} />}
        </Panel>
      ) : (
        <Text tone="quiet">{sentence}</Text>
      )}
      <Formula claim={working} size={18} />
      {slowness && (
        <Notice tone="quiet" testID="newton-slowness">
          {say(slowness)}
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ commentary: { gap: space.s } });
