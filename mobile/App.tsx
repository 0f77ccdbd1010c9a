import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RenderErrorBoundary } from './src/components/RenderErrorBoundary';
import { AppThemeProvider } from './src/components/AppThemeProvider';
import { DoubleTapProvider, OverlayProvider, ToastProvider } from './src/components/ui';
import { RuntimeProvider } from './src/hooks/RuntimeProvider';
import { ReducedMotionProvider } from './src/hooks/useIsMotionReduced';
import { SessionRouter } from './src/navigation/SessionRouter';
import type { AppRuntime } from './src/store/AppRuntime';

export function App({ runtime }: { runtime: AppRuntime }): ReactNode {
  return (
    <RuntimeProvider runtime={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppThemeProvider>
            <ReducedMotionProvider>
              <DoubleTapProvider>
                <OverlayProvider>
                  <ToastProvider>
                    <RenderErrorBoundary screenName="App">
                      <SessionRouter />
                    </RenderErrorBoundary>
                  </ToastProvider>
                </OverlayProvider>
              </DoubleTapProvider>
            </ReducedMotionProvider>
          </AppThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeProvider>
  );
}
