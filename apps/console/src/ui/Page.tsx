import { ArrowLeft } from 'lucide-react';
import { type ReactNode, useEffect, useRef } from 'react';
import { Link } from 'react-router';
import { Icon } from './Icon';
import { useMessages } from './language';
import { common } from './messages';

interface PageProps {
  readonly title: string;
  readonly intro?: string;
  readonly back?: { readonly to: string; readonly label: string };
  readonly actions?: ReactNode;
  readonly children: ReactNode;
}

/** The heading takes the focus, so that keyboard and screen reader start at the top of each new page. */
export function Page({ title, intro, back, actions, children }: PageProps): ReactNode {
  const t = useMessages(common);
  const heading = useRef<HTMLHeadingElement>(null);
  const tabTitle = `${title} – ${t('product')}`;
  useEffect(() => heading.current?.focus({ preventScroll: true }), []);
  useEffect(() => {
    document.title = tabTitle;
  }, [tabTitle]);
  return (
    <div className="page">
      <div className="page-head">
        <div>
          {back && (
            <Link className="back" to={back.to}>
              <Icon as={ArrowLeft} />
              {back.label}
            </Link>
          )}
          <h1 ref={heading} tabIndex={-1}>
            {title}
          </h1>
          {intro && <p className="quiet">{intro}</p>}
        </div>
        {actions && <div className="row">{actions}</div>}
      </div>
      {children}
    </div>
  );
}
