import { Component, type ReactNode } from 'react';
import { useServices } from '../hooks/useRuntime';
import { Button, ErrorState, Screen } from './ui';

interface RenderErrorBoundaryProps {
  screenName: string;
  onGoBack?: () => void;
  children: ReactNode;
}

interface RenderErrorHandlerProps extends Omit<RenderErrorBoundaryProps, 'screenName'> {
  onError: (error: unknown) => void;
}

class RenderErrorHandler extends Component<RenderErrorHandlerProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    const { onGoBack, children } = this.props;
    if (!this.state.hasError) return children;
    return (
      <Screen
        footer={onGoBack && <Button label="Go back" variant="secondary" onPress={onGoBack} />}
      >
        <ErrorState
          title="This screen ran into a problem"
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}

/** Confines a render error to one screen and reports it. */
export function RenderErrorBoundary({
  screenName,
  ...handlerProps
}: RenderErrorBoundaryProps): ReactNode {
  const { errorReporter } = useServices();
  return (
    <RenderErrorHandler
      {...handlerProps}
      onError={error => errorReporter.reportError(error, `render.${screenName}`)}
    />
  );
}
