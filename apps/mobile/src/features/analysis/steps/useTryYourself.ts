import { hasResultToHide, mask, type Step } from '@curve-sketch/core/steps';
import { useState } from 'react';
import { announce, useLocale, useMessages } from '../../../ui';
import { spokenStep } from '../../../ui/steps';
import { messages } from '../messages';

export interface TryYourself {
  readonly isOn: boolean;
  /** The index of the step to work out. Undefined when it is off, and when all is revealed. */
  readonly current: number | undefined;
  /** The index of the step that the latest reveal has led to. */
  readonly reached: number | undefined;
  readonly turn: (on: boolean) => void;
  readonly reveal: (wasRight?: boolean) => void;
}

function firstToWorkOut(steps: readonly Step[], from: number): number | undefined {
  const index = steps.findIndex((step, position) => position >= from && hasResultToHide(step));
  return index < 0 ? undefined : index;
}

/** Reveals results one by one. It starts over when `identity` changes, as it does with another method. */
export function useTryYourself(steps: readonly Step[], identity: string): TryYourself {
  const t = useMessages(messages);
  const locale = useLocale();
  const [progress, setProgress] = useState<{ readonly identity: string; readonly revealed: number } | null>(null);
  const revealed = progress?.identity === identity ? progress.revealed : 0;
  const current = progress ? firstToWorkOut(steps, revealed) : undefined;

  /** The steps from `from` that need no work, and then the task. */
  function spokenFrom(from: number): string[] {
    const task = firstToWorkOut(steps, from);
    const passed = steps.slice(from, task).map((step, offset) => spoken('revealed', step, from + offset));
    const step = task === undefined ? undefined : steps[task];
    return [...passed, step && task !== undefined ? spoken('yourTurn', mask(step), task) : t('finished')];
  }
  const spoken = (key: 'revealed' | 'yourTurn', step: Step, index: number): string =>
    t(key, { number: index + 1, step: spokenStep(step, locale) });

  return {
    isOn: progress !== null,
    current,
    reached: revealed > 0 ? (current ?? steps.length - 1) : undefined,
    turn(on) {
      setProgress(on ? { identity, revealed: 0 } : null);
      if (on) announce(spokenFrom(0).join(' '));
    },
    reveal(wasRight) {
      const step = current === undefined ? undefined : steps[current];
      if (!step || current === undefined) return;
      setProgress({ identity, revealed: current + 1 });
      announce([wasRight ? t('right') : '', spoken('revealed', step, current), ...spokenFrom(current + 1)].join(' '));
    },
  };
}
