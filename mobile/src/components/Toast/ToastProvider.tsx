import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useBottomInset } from '../../hooks/useBottomInset';
import { ToastContext } from '../../hooks/useToast';
import { createToastStore } from '../../stores/toastStore';
import { sizes, spacing } from '../../theme';
import { Toast } from './Toast';
import { useToastTimeout } from './useToastTimeout';

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createToastStore);
  const { toast, openSheetCount, hideToast } = useStore(store);
  const bottom = useBottomInset() + sizes.tabBar + spacing.md;

  useToastTimeout(toast, hideToast);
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
