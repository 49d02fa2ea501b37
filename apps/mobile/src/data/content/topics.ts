import type { Subject, Topic } from '@curve-sketch/content/documents';
import { useMemo } from 'react';
import { type Live } from '../database';
import { useSetting } from '../settings';
import { useContent } from './useContent';

/**
 * The topics of both languages in the author's order, or null before the first sync.
 * Unless the video flag is on they have no videos, and those that are nothing but a video are left out.
 */
export function useTopics(): Live<Topic[] | null> {
  const stored = useContent('explanations_v');
  const flag = useContent('feature_video_enabled');
  const topics = stored.status === 'ready' ? stored.value : null;
  const hasVideos = flag.status === 'ready' && flag.value === true;
  const value = useMemo(
    () =>
      topics
        ?.map((topic) => (hasVideos ? topic : { ...topic, videoUrl: null }))
        .filter(({ textMarkdown, videoUrl }) => textMarkdown.trim() !== '' || videoUrl !== null)
        .sort((left, right) => left.order - right.order) ?? null,
    [topics, hasVideos],
  );
  return stored.status === 'ready' ? { status: 'ready', value } : stored;
}

/** The topic in the student's language that explains the first of the subjects to have one. */
export function useTopicFor(...subjects: readonly (Subject | undefined)[]): Topic | undefined {
  const language = useSetting('language');
  const topics = useTopics();
  const candidates = (topics.status === 'ready' && topics.value) || [];
  return subjects.flatMap((subject) =>
    candidates.filter((topic) => subject !== undefined && topic.explains === subject && topic.language === language),
  )[0];
}
