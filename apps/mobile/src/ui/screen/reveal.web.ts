import { space } from '../theme';

export function revealIn(_scrollView: unknown, _offset: number, target: HTMLElement): void {
  target.style.scrollMarginBottom = `${space.xxl}px`;
  target.scrollIntoView({ block: 'nearest' });
}
