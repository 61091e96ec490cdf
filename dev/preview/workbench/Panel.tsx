import Icon from '@kushalam/frontend/components/Icon';
import type {IconName} from '@kushalam/frontend/theme';
import type {ReactElement, ReactNode} from 'react';

interface PanelProps {
  icon: IconName;
  title: string;
  /** Shown at the end of the title row. */
  summary?: ReactNode;
  error?: Error | null;
  children: ReactNode;
}

export default function Panel({
  icon,
  title,
  summary,
  error,
  children,
}: PanelProps): ReactElement {
  return (
    <section className="panel" aria-label={title}>
      <header>
        <Icon name={icon} size={20} color="forest" />
        <h2>{title}</h2>
        {summary}
      </header>
      {children}
      {error && <p role="alert">That did not work: {error.message}</p>}
    </section>
  );
}
