import { type ReactElement } from 'react';
import { setSetting, useSetting } from '../../../data/settings';
import { Choice, useMessages } from '../../../ui';
import { messages } from '../messages';
import { SCHOOL_CHOICES, type SchoolChoice } from './schoolForks';

export function SchoolSwitch({ choice }: { readonly choice: SchoolChoice }): ReactElement {
  const t = useMessages(messages);
  const options = SCHOOL_CHOICES[choice].map((value) => ({ value, label: t(value), testID: `school-${value}` }));
  return (
    <Choice
      label={t(choice)}
      options={options}
      value={useSetting(choice)}
      onChange={(value) => setSetting(choice, value)}
    />
  );
}
