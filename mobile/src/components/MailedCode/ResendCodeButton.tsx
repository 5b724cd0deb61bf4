import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useRuntime';
import { useShowToast } from '../../hooks/useToast';
import { Button } from '../Button';

export function ResendCodeButton({ onResend }: { onResend(): Promise<void> }): ReactElement {
  const isOnline = useIsOnline();
  const showToast = useShowToast();

  async function resendCode(): Promise<void> {
    await onResend();
    showToast({ message: 'New code sent. Check spam too.' });
  }

  return (
    <Button
      label="Send a new code"
      variant="link"
      size="small"
      isDisabled={!isOnline}
      onPress={resendCode}
    />
  );
}
