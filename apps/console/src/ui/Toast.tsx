import { Check } from 'lucide-react';
import { type ReactNode, useEffect } from 'react';
import { Icon } from './Icon';
import { createStore, useStore } from './store';

const VISIBLE_MS = 5000;

const current = createStore<{ text: string } | null>(null);

/** Confirms a success. Failures stay beside what failed instead. */
export const showToast = (text: string): void => current.set({ text });

export function Toast(): ReactNode {
  const toast = useStore(current);
  useEffect(() => {
    const timer = setTimeout(() => current.set(null), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <div role="status">
      {toast && (
        <p className="toast">
          <Icon as={Check} />
          {toast.text}
        </p>
      )}
    </div>
  );
}
