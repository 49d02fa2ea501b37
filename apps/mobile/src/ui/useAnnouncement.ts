import { useEffect } from 'react';
import { announce } from './platform';

const TYPING_PAUSE_MS = 700;

/** Announces a message that changes as the student types, once they pause. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(() => announce(message), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
