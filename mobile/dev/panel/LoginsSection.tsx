import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { PreviewControls } from '../previewControls';
import { Section } from './Section';
import { useLogins } from './useLogins';

export function LoginsSection({ onSignIn }: { onSignIn: PreviewControls['signIn'] }): ReactElement {
  const logins = useLogins();
  const signIn = useMutation({ mutationFn: onSignIn });

  return (
    <Section title="test logins" error={signIn.error ?? logins.failureReason}>
      {logins.isPending && <p className="secondary">Waiting for the server…</p>}
      {logins.data?.map(login => (
        <div key={login.email} className="row">
          <div className="text-stack">
            <p>
              <strong>{login.displayName}</strong> <span className="secondary">{login.role}</span>
            </p>
            <p className="caption">
              {login.email} · {login.password}
            </p>
          </div>
          <button
            className="button"
            aria-label={`Sign in as ${login.displayName}`}
            disabled={signIn.isPending}
            onClick={() => signIn.mutate(login)}>
            Sign in
          </button>
        </div>
      ))}
    </Section>
  );
}
