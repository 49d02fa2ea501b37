import { CircleX, Info } from 'lucide-react';
import { type ReactNode } from 'react';
import { Icon } from './Icon';

export const Notice = ({ wrong = false, children }: { wrong?: boolean; children: ReactNode }): ReactNode => (
  <div className={wrong ? 'notice wrong' : 'notice'} role={wrong ? 'alert' : undefined}>
    <Icon as={wrong ? CircleX : Info} />
    <div>{children}</div>
  </div>
);
