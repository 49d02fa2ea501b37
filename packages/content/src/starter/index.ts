import { type ContentKey } from '../documents';
import exercises from './exercises.json';
import { starterTopics } from './topics';

/** The four documents as a backend would send them. A topic's `videos/NAME` is the file `clips/NAME` beside this one. */
export const starterDocuments: Readonly<Record<ContentKey, unknown>> = {
  exercises_v: exercises,
  explanations_v: starterTopics,
  contact_address: '',
  feature_video_enabled: true,
};
