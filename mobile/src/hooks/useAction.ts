import { useRef, useState } from 'react';
import { getErrorMessage } from '../stores/errorMessage';
import { useShowToast } from './useToast';

/** An event handler that may return a promise. */
export type Action<Arguments extends unknown[] = []> = (...args: Arguments) => unknown;

interface ActionState<Arguments extends unknown[]> {
  runAction(...args: Arguments): Promise<void>;
  isRunning: boolean;
}

/** Runs `action` one call at a time, and shows its error as a toast. */
export function useAction<Arguments extends unknown[]>(
  action: Action<Arguments>,
): ActionState<Arguments> {
  const showToast = useShowToast();
  const [isRunning, setIsRunning] = useState(false);
  // A second press can arrive before the render that follows setIsRunning.
  const isRunningRef = useRef(false);

  function updateIsRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  async function runAction(...args: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    try {
      const result = action(...args);
      if (result instanceof Promise) {
        updateIsRunning(true);
        await result.finally(() => updateIsRunning(false));
      }
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
    }
  }

  return { runAction, isRunning };
}
