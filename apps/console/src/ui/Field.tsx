import { type ComponentProps, type ReactNode, useId } from 'react';

interface Described {
  readonly label: string;
  readonly hint?: string;
  readonly error?: string;
}

interface ControlProps {
  readonly id: string;
  readonly 'aria-describedby': string;
  readonly 'aria-invalid': boolean;
}

/** Ties a label, a hint and an error to one control. */
export function Field({
  label,
  hint,
  error,
  children,
}: Described & { children: (control: ControlProps) => ReactNode }): ReactNode {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, 'aria-describedby': `${id}-notes`, 'aria-invalid': error !== undefined })}
      <div id={`${id}-notes`} className="caption">
        <p className="wrong" aria-live="polite">
          {error}
        </p>
        {hint && <p>{hint}</p>}
      </div>
    </div>
  );
}

export const TextField = ({ label, hint, error, ...input }: Described & ComponentProps<'input'>): ReactNode => (
  <Field label={label} hint={hint} error={error}>
    {(control) => <input {...control} {...input} />}
  </Field>
);

export const SelectField = ({ label, hint, ...select }: Described & ComponentProps<'select'>): ReactNode => (
  <Field label={label} hint={hint}>
    {(control) => <select {...control} {...select} />}
  </Field>
);

export const Checkbox = ({ label, hint, ...input }: Described & ComponentProps<'input'>): ReactNode => (
  <label className="checkbox">
    <input type="checkbox" {...input} />
    <span>
      {label}
      {hint && <span className="caption"> {hint}</span>}
    </span>
  </label>
);
