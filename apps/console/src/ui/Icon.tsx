import { type LucideIcon } from 'lucide-react';
import { type ReactNode } from 'react';

export const Icon = ({ as: Shape }: { as: LucideIcon }): ReactNode => (
  <Shape className="icon" strokeWidth={1.75} aria-hidden />
);
