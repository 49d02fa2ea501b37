import { type LucideIcon } from 'lucide-react';
import { type ComponentProps, type ReactNode } from 'react';
import { Icon } from './Icon';

interface ButtonProps extends Omit<ComponentProps<'button'>, 'children' | 'className'> {
  readonly label: string;
  readonly icon?: LucideIcon;
  /** With `icon-only` the label is only spoken and shown as a tooltip. */
  readonly kind?: 'primary' | 'secondary' | 'plain' | 'danger' | 'icon-only';
}

/** A disabled button stays focusable, so that the keyboard does not lose its place while a request runs. */
export function Button({ label, icon, kind = 'secondary', disabled, onClick, ...rest }: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={`button ${kind}`}
      aria-disabled={disabled}
      onClick={disabled ? (event) => event.preventDefault() : onClick}
      {...(kind === 'icon-only' && { 'aria-label': label, title: label })}
      {...rest}
    >
      {icon && <Icon as={icon} />}
      {kind !== 'icon-only' && label}
    </button>
  );
}
