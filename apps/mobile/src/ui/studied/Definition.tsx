import { type Cubic } from '@curve-sketch/core/algebra';
import { definitionOf } from '@curve-sketch/core/formula';
import { type ReactElement, useMemo } from 'react';
import { Formula } from '../formula';

/** f(x) = …, at the head of a screen. */
export function Definition({ cubic, size }: { readonly cubic: Cubic; readonly size?: number }): ReactElement {
  const claim = useMemo(() => definitionOf(cubic), [cubic]);
  return <Formula claim={claim} size={size} testID="definition" />;
}
