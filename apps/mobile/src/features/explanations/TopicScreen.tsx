import BookX from 'lucide-react-native/icons/book-x';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement } from 'react';
import { useTopics } from '../../data/content';
import { type ScreenProps } from '../../navigation/routes';
import { EmptyState, Icon, ListRow, Loading, Screen, Text, useMessages } from '../../ui';
import { StorageFailure, useRefresh } from '../../ui/refresh';
import { Markdown } from './markdown/Markdown';
import { messages } from './messages';
import { VideoArea } from './video/VideoArea';

export default function TopicScreen({ navigation, route }: ScreenProps<'Topic'>): ReactElement {
  const t = useMessages(messages);
  const topics = useTopics();
  const refresh = useRefresh();

  if (topics.status === 'loading')
    return (
      <Screen>
        <Loading />
      </Screen>
    );
  if (topics.status === 'failed')
    return (
      <Screen>
        <StorageFailure retry={topics.retry} />
      </Screen>
    );
  const topic = topics.value?.find(({ id }) => id === route.params?.id);
  if (!topic) {
    return (
      <Screen>
        <EmptyState icon={BookX} title={t('missing')} message={t('missingAdvice')}>
          {refresh.button}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen key={topic.id} testID="topic-detail">
      <Text variant="title" level={2}>
        {topic.title}
      </Text>
      {topic.videoUrl !== null && <VideoArea key={topic.videoUrl} videoUrl={topic.videoUrl} title={topic.title} />}
      <Markdown text={topic.textMarkdown} />
      <ListRow
        title={t('ask')}
        leading={<Icon as={Mail} />}
        onPress={() => navigation.navigate('Ask', { topic: topic.title })}
      />
    </Screen>
  );
}
