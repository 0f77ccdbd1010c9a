// A double tap is one action. A press can put any control under the finger (the next section,
// question or screen), so the guard covers the position of each press, not particular controls.
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { DURATIONS_MS, SIZES } from '../../theme';

type TapPosition = Pick<GestureResponderEvent['nativeEvent'], 'pageX' | 'pageY'>;

/** Records a press. Returns false for the second press of a double tap. */
type AcceptPress = (event: GestureResponderEvent) => boolean;

const TapPositionContext = createContext<TapPosition | null>(null);
const AcceptPressContext = createContext<AcceptPress>(() => true);

export function useAcceptPress(): AcceptPress {
  return useContext(AcceptPressContext);
}

function isWithinGuard(guard: TapPosition, { pageX, pageY }: TapPosition): boolean {
  const offset = Math.max(Math.abs(pageX - guard.pageX), Math.abs(pageY - guard.pageY));
  return offset < SIZES.doubleTapRadius;
}

/** Each window renders one as its last child: the app's root, and every `Modal`. */
export function DoubleTapGuard(): ReactNode {
  const position = useContext(TapPositionContext);
  if (!position) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.viewport]}>
      <View style={[styles.guard, { left: position.pageX, top: position.pageY }]} />
    </View>
  );
}

export function DoubleTapProvider({ children }: { children: ReactNode }): ReactNode {
  const [position, setPosition] = useState<TapPosition | null>(null);
  // A second tap that arrives before the guard has rendered still reaches its control.
  const latestPosition = useRef<TapPosition | null>(null);

  const acceptPress = useCallback<AcceptPress>(({ nativeEvent: { pageX, pageY } }) => {
    // A press from a keyboard or a screen reader has no position.
    if (!pageX && !pageY) return true;
    const tap = { pageX, pageY };
    if (latestPosition.current && isWithinGuard(latestPosition.current, tap)) return false;
    latestPosition.current = tap;
    setPosition(tap);
    return true;
  }, []);

  useEffect(() => {
    if (!position) return undefined;
    const timer = setTimeout(() => {
      if (latestPosition.current !== position) return;
      latestPosition.current = null;
      setPosition(null);
    }, DURATIONS_MS.doubleTap);
    return () => clearTimeout(timer);
  }, [position]);

  return (
    <AcceptPressContext value={acceptPress}>
      <TapPositionContext value={position}>
        {children}
        <DoubleTapGuard />
      </TapPositionContext>
    </AcceptPressContext>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', pointerEvents: 'box-none' },
  guard: {
    position: 'absolute',
    width: 2 * SIZES.doubleTapRadius,
    height: 2 * SIZES.doubleTapRadius,
    margin: -SIZES.doubleTapRadius,
    // On Android, gesture-handler passes touches through a view without a background, and React
    // Native creates none for `transparent`.
    backgroundColor: '#00000001',
  },
});
