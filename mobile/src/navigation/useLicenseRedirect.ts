import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useLicenseState } from '../store/hooks';

/** Opens "License required" once per expiry. It waits for focus, so it never interrupts a form. */
export function useLicenseRedirect(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isExpired = useLicenseState() === 'expired';
  const hasRedirected = useRef(false);

  useEffect(() => {
    if (!isExpired) {
      hasRedirected.current = false;
    } else if (isFocused && !hasRedirected.current) {
      hasRedirected.current = true;
      navigation.navigate('LicenseRequired');
    }
  }, [isExpired, isFocused, navigation]);
}
