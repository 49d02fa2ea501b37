export { backendAddress } from './backendAddress';
export { refreshContent, startContentSync, useSyncState } from './sync';
export { useTopicFor, useTopics } from './topics';
export { useContent } from './useContent';
