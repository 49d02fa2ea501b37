import { defaultSchoolOptions, type SchoolOptions } from '@curve-sketch/core/steps';
import { LANGUAGES, type Locale } from '@curve-sketch/language/catalogue';
import { useSyncExternalStore } from 'react';
import { createPreference, type Preference } from '../preferences';
import { deviceLocale } from './deviceLocale';

export interface Settings extends Locale, SchoolOptions {
  readonly showF1: boolean;
  readonly showF2: boolean;
}

interface Choice<Value> extends Preference {
  /** What the student chose, if anything. */
  chosen(): Value | undefined;
}

// Each setting is stored on its own, so that two tabs never overwrite each other's choice of another one.
function choiceOf<Value>(name: keyof Settings, values: readonly Value[]): Choice<Value> {
  const preference = createPreference(`settings.${name}`);
  return { ...preference, chosen: () => values.find((value) => String(value) === preference.get()) };
}

const choices: { readonly [Name in keyof Settings]: Choice<Settings[Name]> } = {
  language: choiceOf('language', LANGUAGES),
  decimalSeparator: choiceOf('decimalSeparator', ['comma', 'point']),
  quadratic: choiceOf('quadratic', ['pq', 'abc']),
  division: choiceOf('division', ['horner', 'long']),
  extremumTest: choiceOf('extremumTest', ['secondDerivative', 'signChange']),
  showF1: choiceOf('showF1', [true, false]),
  showF2: choiceOf('showF2', [true, false]),
};

function resolveSettings(): Settings {
  const device = deviceLocale();
  const language = choices.language.chosen() ?? device.language;
  const school = defaultSchoolOptions(language);
  return {
    language,
    decimalSeparator: choices.decimalSeparator.chosen() ?? device.decimalSeparator,
    quadratic: choices.quadratic.chosen() ?? school.quadratic,
    division: choices.division.chosen() ?? school.division,
    extremumTest: choices.extremumTest.chosen() ?? school.extremumTest,
    showF1: choices.showF1.chosen() ?? false,
    showF2: choices.showF2.chosen() ?? false,
  };
}

const listeners = new Set<() => void>();
let current = resolveSettings();

for (const choice of Object.values(choices)) {
  choice.subscribe(() => {
    current = resolveSettings();
    listeners.forEach((listener) => listener());
  });
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const getSettings = (): Settings => current;

/** Applies at once. Returns whether the device has also remembered it. */
export const setSetting = <Name extends keyof Settings>(name: Name, value: Settings[Name]): boolean =>
  choices[name].set(String(value));

/** The same object until a setting changes, so it can be a dependency of `useMemo`. */
export const useSettings = (): Settings => useSyncExternalStore(subscribe, getSettings);

/** One setting, for a component that should not render again when another changes. */
export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  useSyncExternalStore(subscribe, () => current[name]);
