import { type Analysis } from '@curve-sketch/core/analysis';
import { hintsFor, type Part } from '@curve-sketch/core/practice';
import { toSpeech } from '@curve-sketch/language/notation';
import { say } from '@curve-sketch/language/steps';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../../data/settings';
import { announce, Button, space, Text, useLocale, useMessages, useTheme } from '../../../ui';
import { Formula } from '../../../ui/formula';
import { messages } from '../messages';
import { type SetTask } from '../setTask';
import { Revealed } from './Revealed';

interface HintsProps {
  readonly task: SetTask;
  readonly analysis: Analysis;
  readonly part: Part;
}

/** The worked steps of one part as hints, one at a time. */
export function Hints({ task, analysis, part }: HintsProps): ReactElement {
  const t = useMessages(messages);
  const locale = useLocale();
  const settings = useSettings();
  const { colors } = useTheme();
  const [count, setCount] = useState(0);
  const hints = useMemo(() => hintsFor(analysis, part, settings, task.written), [analysis, part, settings, task]);
  const next = hints[count];

  const showNext = (): void => {
    setCount(count + 1);
    if (next) announce([say(next.say, locale), next.claim && toSpeech(next.claim, locale)].join('\n'));
  };

  return (
    <View style={styles.hints}>
      {hints.slice(0, count).map((hint, index) => (
        <View key={index} testID="hint" style={[styles.hint, { borderColor: colors.aid }]}>
          <Text variant="caption" tone="aid">
            {t('hintNumber', { n: index + 1 })}
          </Text>
          <Text>{say(hint.say, locale)}</Text>
          {hint.claim && <Formula claim={hint.claim} size={18} />}
        </View>
      ))}
      <Revealed cause={count}>
        <Button
          kind="plain"
          icon={Lightbulb}
          label={t(count === 0 ? 'hint' : next ? 'nextHint' : 'noMoreHints')}
          disabled={!next}
          onPress={showNext}
          testID={`${part}-hint`}
          style={styles.button}
        />
      </Revealed>
    </View>
  );
}

const styles = StyleSheet.create({
  hints: { gap: space.m },
  hint: { gap: space.xs, paddingLeft: space.m, borderLeftWidth: 2 },
  button: { alignSelf: 'flex-start' },
});
