import type { ReactNode } from 'react';
import { useServices } from '../hooks/useRuntime';
import { Button, Notice } from './ui';

const TITLE = 'Turn on Precise Location';

/** `alternative` tells the user how to continue without a position. */
export function PreciseLocationNotice({ alternative }: { alternative: string }): ReactNode {
  const { sharing } = useServices();
  return (
    <Notice
      tone="warning"
      icon="locate"
      title={TITLE}
      message={`Aftermark has only your approximate location, which can be a mile off. ${alternative}`}
      action={{ label: 'Open Settings', onPress: () => void sharing.openAppSettings() }}
    />
  );
}

/** For a screen that has no room for the notice. */
export function PreciseLocationButton(): ReactNode {
  const { sharing } = useServices();
  return (
    <Button
      label={TITLE}
      icon="settings-outline"
      variant="secondary"
      isCompact
      onPress={() => void sharing.openAppSettings()}
    />
  );
}
