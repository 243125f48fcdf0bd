import { type ReactElement, type ReactNode, useId } from 'react';

interface SectionProps {
  title: string;
  footer?: string | null;
  children: ReactNode;
}

/** An inset grouped list, as in the app. */
export function Section({ title, footer, children }: SectionProps): ReactElement {
  const titleId = useId();
  return (
    <section aria-labelledby={titleId}>
      <h2 id={titleId} className="section-title">
        {title}
      </h2>
      <div className="card">{children}</div>
      {footer && <p className="section-footer">{footer}</p>}
    </section>
  );
}
