import type { Topic } from '@curve-sketch/content/documents';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, ListRow, space, Text, useFontScale, useMessages } from '../../ui';
import { messages } from './messages';

const icons = { text: FileText, video: CirclePlay };

interface TopicRowProps {
  readonly topic: Topic;
  readonly number: number;
  readonly onPress: () => void;
}

export function TopicRow({ topic, number, onPress }: TopicRowProps): ReactElement {
  const t = useMessages(messages);
  const margin = { minWidth: space.xl * useFontScale() };
  const has = { text: topic.textMarkdown.trim() !== '', video: topic.videoUrl !== null };
  const badges = (['text', 'video'] as const).filter((badge) => has[badge]);
  return (
    <ListRow
      title={topic.title}
      label={[`${number} ${topic.title}`, ...badges.map((badge) => t(badge))].join(', ')}
      leading={
        <Text variant="subheading" tone="accent" style={[styles.number, margin]}>
          {number}
        </Text>
      }
      testID="topic"
      onPress={onPress}
    >
      <View style={styles.badges}>
        {badges.map((badge) => (
          <View key={badge} style={styles.badge} testID={`badge-${badge}`}>
            <Icon as={icons[badge]} color="quiet" size={15} />
            <Text variant="caption" tone="quiet">
              {t(badge)}
            </Text>
          </View>
        ))}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  number: { alignSelf: 'flex-start', marginTop: -1, textAlign: 'right' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
  badge: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
