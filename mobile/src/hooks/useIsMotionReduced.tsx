import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(false);

export function ReducedMotionProvider({ children }: { children: ReactNode }): ReactNode {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>;
}

export function useIsMotionReduced(): boolean {
  return useContext(ReducedMotionContext);
}
