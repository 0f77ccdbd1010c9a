import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../geometry/transforms';

/** Returns a view's size, `null` until it is measured, and the view's `onLayout` handler. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A hidden screen reports an empty layout.
    if (width === 0 || height === 0) return;
    setSize(current =>
      current?.width === width && current.height === height ? current : { width, height },
    );
  }, []);
  return [size, handleLayout];
}
