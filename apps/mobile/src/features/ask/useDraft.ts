import { useState, useSyncExternalStore } from 'react';
import { createPreference } from '../../data/preferences';

const stored = { topic: createPreference('ask.topic'), message: createPreference('ask.message') };

interface Draft {
  readonly topic: string;
  readonly message: string;
  /** False once the device has refused to remember what was typed. */
  readonly isStored: boolean;
  write(field: keyof typeof stored, text: string): void;
  discard(): void;
}

/** The one unsent question, remembered with every key. `suggestedTopic` stands in while the student has typed none. */
export function useDraft(suggestedTopic: string): Draft {
  const topic = useSyncExternalStore(stored.topic.subscribe, stored.topic.get);
  const message = useSyncExternalStore(stored.message.subscribe, stored.message.get);
  const [hasEditedTopic, setEditedTopic] = useState(false);
  const [isStored, setStored] = useState(true);
  return {
    topic: topic || (hasEditedTopic ? '' : suggestedTopic),
    message: message ?? '',
    isStored,
    write(field, text) {
      if (field === 'topic') setEditedTopic(true);
      setStored(stored[field].set(text));
    },
    discard: () => Object.values(stored).forEach((field) => field.set('')),
  };
}
