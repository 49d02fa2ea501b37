import { space } from '../theme';

export function revealIn(_scrollView: unknown, _offset: number, field: HTMLElement): void {
  field.style.scrollMarginBottom = `${space.xxl}px`;
  field.scrollIntoView({ block: 'nearest' });
}
