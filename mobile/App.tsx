import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ThemeProvider } from './src/components/ThemeProvider';
import { OverlayProvider, ToastProvider } from './src/components/ui';
import { RuntimeProvider } from './src/hooks/RuntimeProvider';
import { ReducedMotionProvider } from './src/hooks/useReducedMotion';
import { SessionRouter } from './src/navigation/SessionRouter';
import type { AppRuntime } from './src/store/AppRuntime';

export function App({ runtime }: { runtime: AppRuntime }): ReactNode {
  return (
    <RuntimeProvider runtime={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <ReducedMotionProvider>
              <OverlayProvider>
                <ToastProvider>
                  <ErrorBoundary screenName="App">
                    <SessionRouter />
                  </ErrorBoundary>
                </ToastProvider>
              </OverlayProvider>
            </ReducedMotionProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeProvider>
  );
}
