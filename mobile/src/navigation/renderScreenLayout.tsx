import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';

interface ScreenLayoutProps {
  route: { name: string };
  navigation: { canGoBack(): boolean; goBack(): void };
  children: ReactElement;
}

export function renderScreenLayout({
  route,
  navigation,
  children,
}: ScreenLayoutProps): ReactElement {
  return (
    <ErrorBoundary
      screenName={route.name}
      onGoBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    >
      {children}
    </ErrorBoundary>
  );
}
