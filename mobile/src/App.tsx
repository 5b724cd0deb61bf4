import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from './components/Toast';
import { RuntimeContext } from './hooks/useRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppRuntime } from './runtime/appRuntime';
import { CrashBoundary } from './screens/launch/CrashBoundary';
import { useTheme } from './theme';

export function App({ runtime }: { runtime: AppRuntime }): ReactElement {
  const { isDark } = useTheme();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <RuntimeContext value={runtime}>
          <ToastProvider>
            <CrashBoundary>
              <RootNavigator />
            </CrashBoundary>
          </ToastProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
