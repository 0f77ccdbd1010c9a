import type { ComponentProps, ReactNode } from 'react';
import { Screen, AppBar } from '../../components/ui';
import { useSession } from '../../store/hooks';

interface AdminScreenFrameProps extends Pick<
  ComponentProps<typeof Screen>,
  'layout' | 'footer' | 'children'
> {
  /** Omitted on the tab, which has no header bar. */
  title?: string;
}

export function AdminScreenFrame({ title, ...screenProps }: AdminScreenFrameProps): ReactNode {
  const { organization } = useSession();
  return (
    <Screen
      {...screenProps}
      header={
        title !== undefined && <AppBar title={title} subtitle={organization.jurisdictionName} />
      }
      offlineMessage="Offline. Changes here need a connection."
    />
  );
}
