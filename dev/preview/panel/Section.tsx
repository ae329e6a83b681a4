import {formatDate, formatTime, type EpochMs} from '@havali/domain';
import {Children, type ReactElement, type ReactNode} from 'react';

interface SectionProps {
  title: string;
  error?: Error | null;
  children: ReactNode;
}

export function Section({title, error, children}: SectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {error && <p role="alert">{error.message}</p>}
      {children}
    </section>
  );
}

interface EntryListProps {
  emptyText: string;
  /** Undefined until the entries have loaded. */
  children: ReactNode;
}

export function EntryList({emptyText, children}: EntryListProps): ReactElement {
  if (Children.toArray(children).length > 0) {
    return <ul>{children}</ul>;
  }
  return <p className="hint">{children === undefined ? 'Loading…' : emptyText}</p>;
}

interface EntryProps {
  label: string;
  /** Shown in Tehran time. */
  time?: EpochMs;
  text: string;
  children?: ReactNode;
}

export function Entry({label, time, text, children}: EntryProps): ReactElement {
  return (
    <li>
      <div className="entry-header">
        <bdi>{label}</bdi>
        {time !== undefined && (
          <time>
            {formatDate(time, 'en')}, {formatTime(time, 'en')}
          </time>
        )}
      </div>
      <p className="entry-text">{text}</p>
      {children}
    </li>
  );
}
