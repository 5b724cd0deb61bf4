import { AppState } from 'react-native';
import type { AppLifecycle } from '../services';

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}
