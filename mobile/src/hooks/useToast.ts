import { createContext } from 'react';
import { type StoreApi, useStore } from 'zustand';
import type { ToastState } from '../stores/toastStore';
import { useRequiredContext } from './useRequiredContext';

export const ToastContext = createContext<StoreApi<ToastState> | null>(null);

export function useToastStore<Value>(selectValue: (state: ToastState) => Value): Value {
  return useStore(useRequiredContext(ToastContext, 'ToastContext'), selectValue);
}

export function useShowToast(): ToastState['showToast'] {
  return useToastStore(state => state.showToast);
}
