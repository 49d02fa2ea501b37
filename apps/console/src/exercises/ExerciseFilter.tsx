import { DIFFICULTIES, TASK_TYPES } from '@curve-sketch/core/practice';
import { difficultyNames, taskNames } from '@curve-sketch/language/practice';
import { type ReactNode } from 'react';
import { SelectField, TextField } from '../ui/Field';
import { useMessages } from '../ui/language';
import { messages } from './messages';
import { type Filter } from './search';

const SELECTS = [
  ['taskType', TASK_TYPES],
  ['difficulty', DIFFICULTIES],
] as const;

export function ExerciseFilter({
  filter,
  onChange,
}: {
  filter: Filter;
  onChange: (filter: Filter) => void;
}): ReactNode {
  const t = useMessages({ ...messages, ...taskNames, ...difficultyNames });
  return (
    <div className="fields" role="search">
      <TextField
        type="search"
        label={t('search')}
        placeholder={t('searchExample')}
        value={filter.search}
        onChange={({ target }) => onChange({ ...filter, search: target.value })}
      />
      {SELECTS.map(([name, values]) => (
        <SelectField
          key={name}
          label={t(name)}
          value={filter[name]}
          onChange={({ target }) => onChange({ ...filter, [name]: target.value })}
        >
          <option value="">{t('any')}</option>
          {values.map((value) => (
            <option key={value} value={value}>
              {t(value)}
            </option>
          ))}
        </SelectField>
      ))}
    </div>
  );
}
