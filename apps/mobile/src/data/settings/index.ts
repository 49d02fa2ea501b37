import { defaultSchoolOptions, type SchoolOptions } from '@curve-sketch/core/steps';
import { LANGUAGES, type Locale } from '@curve-sketch/language/catalogue';
import { useSyncExternalStore } from 'react';
import { createPreference, type Preference } from '../preferences';
import { deviceLocale } from './deviceLocale';

export interface Settings extends Locale, SchoolOptions {
  readonly showF1: boolean;
  readonly showF2: boolean;
}

export const SETTING_VALUES: { readonly [Name in keyof Settings]: readonly Settings[Name][] } = {
  language: LANGUAGES,
  decimalSeparator: ['comma', 'point'],
  quadratic: ['pq', 'abc'],
  division: ['horner', 'long'],
  extremumTest: ['secondDerivative', 'signChange'],
  showF1: [true, false],
  showF2: [true, false],
};

// Each setting is stored on its own, so that two tabs never overwrite each other's choice of another one.
const stored = Object.fromEntries(
  Object.keys(SETTING_VALUES).map((name) => [name, createPreference(`settings.${name}`)]),
) as Record<keyof Settings, Preference>;

const chosen = <Name extends keyof Settings>(name: Name): Settings[Name] | undefined =>
  SETTING_VALUES[name].find((value) => String(value) === stored[name].get());

function resolveSettings(): Settings {
  const device = deviceLocale();
  const language = chosen('language') ?? device.language;
  const school = defaultSchoolOptions(language);
  return {
    language,
    decimalSeparator: chosen('decimalSeparator') ?? device.decimalSeparator,
    quadratic: chosen('quadratic') ?? school.quadratic,
    division: chosen('division') ?? school.division,
    extremumTest: chosen('extremumTest') ?? school.extremumTest,
    showF1: chosen('showF1') ?? false,
    showF2: chosen('showF2') ?? false,
  };
}

const listeners = new Set<() => void>();
let current = resolveSettings();

for (const preference of Object.values(stored)) {
  preference.subscribe(() => {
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
  stored[name].set(String(value));

/** The same object until a setting changes, so it can be a dependency of `useMemo`. */
export const useSettings = (): Settings => useSyncExternalStore(subscribe, getSettings);

/** One setting, for a component that should not render again when another changes. */
export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  useSyncExternalStore(subscribe, () => current[name]);
