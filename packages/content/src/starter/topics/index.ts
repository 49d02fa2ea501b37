import { type Topic } from '../../documents';

export const starterTopics: readonly Topic[] = [];
