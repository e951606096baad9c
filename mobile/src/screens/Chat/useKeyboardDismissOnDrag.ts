import { useRef } from 'react';
import { Keyboard, type GestureResponderEvent, type ViewProps } from 'react-native';

const MIN_DRAG_DISTANCE = 8;

/**
 * Touch handlers that dismiss the keyboard on a downward drag. `keyboardDismissMode` alone is not enough, because on
 * Android it needs a scroll to begin, which never happens when the content fits the screen.
 */
export function useKeyboardDismissOnDrag(): Pick<ViewProps, 'onTouchStart' | 'onTouchMove'> {
  const startYRef = useRef<number | null>(null);

  function onTouchStart({ nativeEvent }: GestureResponderEvent): void {
    startYRef.current = nativeEvent.changedTouches[0].pageY;
  }

  function onTouchMove({ nativeEvent }: GestureResponderEvent): void {
    const startY = startYRef.current;
    if (startY === null || nativeEvent.changedTouches[0].pageY - startY < MIN_DRAG_DISTANCE) return;
    startYRef.current = null;
    Keyboard.dismiss();
  }

  return { onTouchStart, onTouchMove };
}
