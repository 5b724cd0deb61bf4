import type { Unsubscribe } from '../src/platform/services';

interface Emitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const foregroundEvents = createEmitter<void>();
export const linkEvents = createEmitter<string>();
export const notificationPressEvents = createEmitter<string>();
