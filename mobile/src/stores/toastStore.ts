import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): unknown };
}

export interface ToastState {
  toast: ToastContent | null;
  /** A bottom sheet covers the app, so while one is open it renders the toast itself. */
  openSheetCount: number;
  showToast(toast: ToastContent): void;
  hideToast(): void;
  /** Returns the function that unregisters the sheet. */
  registerSheet(): () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>(setState => ({
    toast: null,
    openSheetCount: 0,
    showToast: toast => setState({ toast }),
    hideToast: () => setState({ toast: null }),
    registerSheet() {
      setState(({ toast, openSheetCount }) => ({
        // An earlier confirmation would cover the sheet's title.
        toast: toast?.isError ? toast : null,
        openSheetCount: openSheetCount + 1,
      }));
      return () => setState(state => ({ openSheetCount: state.openSheetCount - 1 }));
    },
  }));
}
