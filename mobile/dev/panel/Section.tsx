import { isAxiosError } from 'axios';
import type { ReactElement, ReactNode } from 'react';

interface SectionProps {
  title: string;
  error?: Error | null;
  children: ReactNode;
}

function describeError(error: Error): string {
  if (!isAxiosError<{ message?: string }>(error)) {
    return error.message;
  }
  return (
    error.response?.data.message ??
    `Can't reach the server at ${import.meta.env.API_URL}. Start it with npm run dev.`
  );
}

export function Section({ title, error, children }: SectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <div className="card">
        {children}
        {error && <p role="alert">{describeError(error)}</p>}
      </div>
    </section>
  );
}
