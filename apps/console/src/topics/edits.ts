import { type Topic } from '@curve-sketch/content/documents';
import { type Language } from '@curve-sketch/language/catalogue';
import { type Edit } from '../server/draft';
import { expectUnchanged, findItem, withItem } from '../server/items';

export const newTopicId = (): string => `topic-${Date.now().toString(36)}`;

export const topicsIn = (topics: readonly Topic[], language: Language): Topic[] =>
  topics.filter((topic) => topic.language === language).sort((left, right) => left.order - right.order);

/** What the editor changes. The order is left out, so moving a topic in another tab is no conflict. */
export const writingOf = (topic: Topic | undefined): unknown[] | undefined =>
  topic && [topic.title, topic.textMarkdown, topic.videoUrl, topic.language, topic.explains];

/** A topic that is new to its language goes last. `seen` is what the author started from. */
export const putTopic =
  (topic: Topic, seen: Topic | undefined): Edit =>
  ({ explanations_v: topics }) => {
    const stored = findItem(topics, topic.id);
    expectUnchanged(writingOf(stored), writingOf(seen));
    const last = topicsIn(topics, topic.language).at(-1)?.order ?? 0;
    const order = stored?.language === topic.language ? stored.order : last + 1;
    return { explanations_v: withItem(topics, { ...topic, order }) };
  };

export const moveTopic =
  ({ id, language }: Topic, by: 1 | -1): Edit =>
  ({ explanations_v: topics }) => {
    const ids = topicsIn(topics, language).map((topic) => topic.id);
    const from = ids.indexOf(id);
    if (from >= 0) ids.splice(Math.max(0, from + by), 0, ...ids.splice(from, 1));
    const placed = (topic: Topic): Topic =>
      topic.language === language ? { ...topic, order: ids.indexOf(topic.id) + 1 } : topic;
    return { explanations_v: topics.map(placed) };
  };
