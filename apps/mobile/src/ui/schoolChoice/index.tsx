import type { SchoolOptions } from '@curve-sketch/core/steps';
import { type ReactElement } from 'react';
import { setSetting, SETTING_VALUES, useSetting } from '../../data/settings';
import { Choice } from '../Choice';
import { useMessages } from '../locale';
import { messages } from './messages';

/** One of the ways in which schools differ. It changes the setting everywhere. */
export function SchoolChoice({ option }: { readonly option: keyof SchoolOptions }): ReactElement {
  const t = useMessages(messages);
  return (
    <Choice
      label={t(option)}
      options={SETTING_VALUES[option].map((value) => ({ value, label: t(value), testID: `${option}-${value}` }))}
      value={useSetting(option)}
      onChange={(value) => setSetting(option, value)}
    />
  );
}
