import { type Method } from '@curve-sketch/core/analysis';
import { type Section, type Step } from '@curve-sketch/core/steps';
import { methodNames, sectionTitles } from '@curve-sketch/language/steps';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Scale from 'lucide-react-native/icons/scale';
import Tangent from 'lucide-react-native/icons/tangent';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { useTopicFor } from '../../../data/content';
import { type Navigation } from '../../../navigation/routes';
import { Icon, ListRow, useMessages } from '../../../ui';
import { messages } from '../messages';
import { AskRow } from './AskRow';

interface FurtherLinksProps {
  readonly f: string;
  readonly section: Section;
  /** Only for the zeros. */
  readonly method: Method | undefined;
  readonly start: string | undefined;
  readonly steps: readonly Step[];
  readonly current: number | undefined;
}

/** Where to turn when the steps are not enough. */
export function FurtherLinks({ f, section, method, start, steps, current }: FurtherLinksProps): ReactElement {
  const t = useMessages(messages);
  const titleOf = useMessages(sectionTitles);
  const nameOf = useMessages(methodNames);
  const navigation = useNavigation<Navigation>();
  const topic = useTopicFor(method, section);
  const subject = method ? `${titleOf(section)}: ${nameOf(method)}` : titleOf(section);
  return (
    <View>
      {method === 'newton' && (
        <ListRow
          title={t('coach')}
          detail={t('coachDetail')}
          leading={<Icon as={Tangent} />}
          testID="open-coach"
          onPress={() => navigation.navigate('NewtonCoach', { f, start: start ?? '0' })}
        />
      )}
      {method && (
        <ListRow
          title={t('compare')}
          leading={<Icon as={Scale} />}
          testID="open-compare"
          onPress={() => navigation.navigate('Compare', { f })}
        />
      )}
      {topic && (
        <ListRow
          title={t('explanation')}
          detail={topic.title}
          leading={<Icon as={BookOpen} />}
          testID="open-topic"
          onPress={() => navigation.navigate('Topic', { id: topic.id })}
        />
      )}
      <AskRow
        steps={steps}
        current={current}
        onAsk={(step) => navigation.navigate('Ask', { f, topic: subject, ...(step && { step }) })}
      />
    </View>
  );
}
