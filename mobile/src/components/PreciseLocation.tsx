import type { ReactNode } from 'react';
import { useServices } from '../hooks/useRuntime';
import { Button, Column, Notice, Toolbar } from './ui';

const TITLE = 'Turn on Precise Location';

/** `alternative` tells the user how to continue without a position. */
export function PreciseLocationNotice({ alternative }: { alternative: string }): ReactNode {
  const { sharing } = useServices();
  return (
    <Notice
      tone="warning"
      icon="locate"
      title={TITLE}
      message={`Your approximate location can be a mile off. ${alternative}`}
      action={{ label: 'Open Settings', onPress: () => void sharing.openAppSettings() }}
    />
  );
}

/** For a screen that has no room for the notice. */
export function PreciseLocationButton(): ReactNode {
  const { sharing } = useServices();
  return (
    <Toolbar>
      <Column isFlexible>
        <Button
          label={TITLE}
          icon="settings-outline"
          variant="secondary"
          isCompact
          onPress={() => void sharing.openAppSettings()}
        />
      </Column>
    </Toolbar>
  );
}
