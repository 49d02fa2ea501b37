import { ChevronLeft, ChevronRight } from 'lucide-react';
import { type ReactNode } from 'react';
import { Button } from './Button';
import { useMessages } from './language';
import { common } from './messages';

const PAGE_SIZE = 25;

interface Paged<Item> {
  readonly items: readonly Item[];
  /** Counts from 1. */
  readonly page: number;
  readonly total: number;
}

/** Only one page of a list is ever typeset, which keeps thousands of exercises quick. */
export function pageOf<Item>(all: readonly Item[], wanted: number): Paged<Item> {
  const page = Math.max(1, Math.min(Math.floor(wanted) || 1, Math.ceil(all.length / PAGE_SIZE)));
  return { items: all.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE), page, total: all.length };
}

export const pageHolding = (index: number): number => Math.floor(index / PAGE_SIZE) + 1;

export function Pager({ paged, onTurn }: { paged: Paged<unknown>; onTurn: (page: number) => void }): ReactNode {
  const t = useMessages(common);
  const { page, total } = paged;
  if (total <= PAGE_SIZE) return null;
  const to = Math.min(page * PAGE_SIZE, total);
  return (
    <div className="row end" role="group" aria-label={t('pages')}>
      <span className="caption" aria-live="polite">
        {t('range', { from: (page - 1) * PAGE_SIZE + 1, to, total })}
      </span>
      <Button
        kind="icon-only"
        icon={ChevronLeft}
        label={t('previous')}
        disabled={page === 1}
        onClick={() => onTurn(page - 1)}
      />
      <Button
        kind="icon-only"
        icon={ChevronRight}
        label={t('next')}
        disabled={to === total}
        onClick={() => onTurn(page + 1)}
      />
    </div>
  );
}
