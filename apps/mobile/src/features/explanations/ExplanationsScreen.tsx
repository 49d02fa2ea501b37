import BookOpen from 'lucide-react-native/icons/book-open';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { type ReactElement } from 'react';
import { useTopics } from '../../data/content';
import { type ScreenProps } from '../../navigation/routes';
import { EmptyState, Loading, Screen, ScreenList, useLocale, useMessages } from '../../ui';
import { StorageFailure, useRefresh } from '../../ui/refresh';
import { messages } from './messages';
import { TopicRow } from './TopicRow';

export default function ExplanationsScreen({ navigation }: ScreenProps<'Topics'>): ReactElement {
  const t = useMessages(messages);
  const { language } = useLocale();
  const topics = useTopics();
  const refresh = useRefresh();

  const emptyState = (): ReactElement => {
    if (topics.status === 'loading') return <Loading />;
    if (topics.status === 'failed') return <StorageFailure retry={topics.retry} />;
    const look = topics.value ? { icon: BookOpen, title: t('none') } : { icon: CloudDownload, title: t('notLoaded') };
    return (
      <EmptyState {...look} testID="no-topics">
        {refresh.button}
      </EmptyState>
    );
  };

  return (
    <Screen scroll={false} headerActions={refresh.headerButton}>
      <ScreenList
        data={topics.status === 'ready' ? topics.value?.filter((topic) => topic.language === language) : []}
        keyExtractor={({ id }) => id}
        initialNumToRender={12}
        renderItem={({ item, index }) => (
          <TopicRow topic={item} number={index + 1} onPress={() => navigation.navigate('Topic', { id: item.id })} />
        )}
        refreshControl={refresh.control}
        ListEmptyComponent={emptyState()}
      />
    </Screen>
  );
}
