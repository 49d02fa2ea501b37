import { type ReactNode } from 'react';
import { Failure } from './Failure';

interface ActionBarProps {
  readonly status?: string;
  readonly error?: unknown;
  readonly children: ReactNode;
}

/** A page's main actions, which stay in view at the bottom, with the reason if one of them failed. */
export const ActionBar = ({ status, error, children }: ActionBarProps): ReactNode => (
  <div className="action-bar">
    <Failure error={error} />
    <div className="row">
      {children}
      <span className="caption">{status}</span>
    </div>
  </div>
);
