import type { ReactElement } from 'react';
import { RenderErrorBoundary } from '../components/RenderErrorBoundary';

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
    <RenderErrorBoundary
      screenName={route.name}
      onGoBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    >
      {children}
    </RenderErrorBoundary>
  );
}
