import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useBottomInset } from '../../hooks/useBottomInset';
import { ToastContext } from '../../hooks/useToast';
import { createToastStore, getToastDurationMs } from '../../stores/toastStore';
import { sizes, spacing } from '../../theme';
import { Toast } from './Toast';

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createToastStore);
  const { toast, openSheetCount, hideToast } = useStore(store);
  const bottom = useBottomInset() + sizes.tabBar + spacing.md;

  useEffect(() => {
    const timer = toast ? setTimeout(hideToast, getToastDurationMs(toast)) : undefined;
    return () => clearTimeout(timer);
  }, [toast, hideToast]);
  useEffect(() => {
    // The keyboard would cover the message.
    if (toast) {
      Keyboard.dismiss();
    }
  }, [toast]);

  return (
    <ToastContext value={store}>
      {children}
      {openSheetCount === 0 && <Toast style={{ bottom }} />}
    </ToastContext>
  );
}
