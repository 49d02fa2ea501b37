import { createContext, useContext } from 'react';
import { createStore, type Store } from '../../store';
import { type Edit } from './editing';
import { type KeypadLayout } from './layouts';

/** A field, as the keypad sees it. */
export interface KeypadTarget {
  readonly layout: KeypadLayout;
  readonly edit: (edit: Edit) => void;
  readonly submit: () => void;
  readonly focus: () => void;
  readonly blur: () => void;
  /** Scrolls the field out from under the keypad. */
  readonly reveal: () => void;
}

/** Joins the fields of one screen to its keypad. */
export interface KeypadController {
  readonly active: Store<KeypadTarget | null>;
  readonly register: (target: KeypadTarget) => () => void;
  readonly focusAfter: (target: KeypadTarget) => void;
  readonly close: () => void;
}

export function createKeypadController(): KeypadController {
  const active = createStore<KeypadTarget | null>(null);
  const targets: KeypadTarget[] = [];
  const close = (): void => {
    active.get()?.blur();
    active.set(null);
  };
  return {
    active,
    close,
    register(target) {
      targets.push(target);
      return () => {
        targets.splice(targets.indexOf(target), 1);
        if (active.get() === target) active.set(null);
      };
    },
    focusAfter(target) {
      const next = targets[targets.indexOf(target) + 1];
      if (next) next.focus();
      else active.set(null);
    },
  };
}

/** Each `Screen` provides its own. */
export const KeypadContext = createContext(createKeypadController());

export const useKeypad = (): KeypadController => useContext(KeypadContext);
