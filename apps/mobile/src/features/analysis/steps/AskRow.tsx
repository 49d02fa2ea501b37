import { toText } from '@curve-sketch/core/formula';
import { mask, type Step } from '@curve-sketch/core/steps';
import { say } from '@curve-sketch/language/steps';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, Dialog, Icon, ListRow, useLocale, useMessages } from '../../../ui';
import { messages } from '../messages';

interface AskRowProps {
  readonly steps: readonly Step[];
  /** The step that the student is working on. Without one, they are asked which they mean. */
  readonly current: number | undefined;
  /** Gets the step as plain text. */
  readonly onAsk: (step?: string) => void;
}

export function AskRow({ steps, current, onAsk }: AskRowProps): ReactElement {
  const t = useMessages(messages);
  const locale = useLocale();
  const [isChoosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);
  const sentenceOf = (step: Step, index: number): string => `${index + 1}. ${say(step.say, locale)}`;

  function ask(index?: number): void {
    close();
    const step = index === undefined ? undefined : steps[index];
    if (!step || index === undefined) return onAsk();
    const shown = index === current ? mask(step) : step;
    onAsk(`${sentenceOf(shown, index)} ${toText(shown.claim, locale)}`);
  }

  return (
    <>
      <ListRow
        title={t('ask')}
        detail={t('askDetail')}
        leading={<Icon as={MessageCircleQuestionMark} />}
        testID="ask-about-step"
        onPress={() => (current === undefined ? setChoosing(true) : ask(current))}
      />
      {isChoosing && (
        <Dialog
          title={t('whichStep')}
          onClose={close}
          actions={<Button kind="secondary" label={t('cancel')} onPress={close} />}
        >
          <View>
            <ListRow title={t('noParticularStep')} onPress={ask} />
            {steps.map((step, index) => (
              <ListRow
                key={index}
                title={sentenceOf(step, index)}
                detail={toText(step.claim, locale)}
                onPress={() => ask(index)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
