import type { ReactNode } from 'react';
import { LaunchScreen } from '../screens/session/LaunchScreen';
import { SignInScreen } from '../screens/session/SignInScreen';
import { StorageErrorScreen } from '../screens/session/StorageErrorScreen';
import { useSessionState } from '../store/hooks';
import { StackNavigator } from './StackNavigator';

export function SessionRouter(): ReactNode {
  const session = useSessionState();
  switch (session.phase) {
    case 'starting':
      return <LaunchScreen />;
    case 'storage_error':
      return <StorageErrorScreen />;
    case 'signed_out':
      return <SignInScreen wasRevoked={session.wasRevoked} />;
    case 'signed_in':
      return <StackNavigator key={session.user.id} />;
  }
}
