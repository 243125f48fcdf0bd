import type { ReactElement, ReactNode } from 'react';

interface RowTextProps {
  title: string;
  /** The second line. */
  children: ReactNode;
}

export function RowText({ title, children }: RowTextProps): ReactElement {
  return (
    <div className="row-text">
      <p>{title}</p>
      <p className="subhead muted">{children}</p>
    </div>
  );
}
