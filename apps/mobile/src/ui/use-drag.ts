import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

export interface Drag {
  /** The touch's distance from the left edge of the view. */
  x: number;
  /** The vertical distance from the start of the touch. */
  translationY: number;
}

interface DragListeners {
  onMove: (drag: Drag) => void;
  onRelease: (drag: Drag) => void;
  /** The system or a scroll view took the touch. */
  onCancel: () => void;
}

/** Returns the props that make a `View` report a touch from its start to its release. */
export function useDrag({ onMove, onRelease, onCancel }: DragListeners): ViewProps {
  const originRef = useRef({ pageX: 0, pageY: 0 });

  // `locationX` is read only at the start, because on Android it later refers to the view under the finger.
  function startDrag({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent): boolean {
    originRef.current = { pageX: pageX - locationX, pageY };
    // On Android, true stops an enclosing scroll view from taking the touch.
    return true;
  }

  function getDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Drag {
    return { x: pageX - originRef.current.pageX, translationY: pageY - originRef.current.pageY };
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: startDrag,
    onResponderMove: (event) => onMove(getDrag(event)),
    onResponderRelease: (event) => onRelease(getDrag(event)),
    onResponderTerminationRequest: () => false,
    onResponderTerminate: onCancel,
  };
}
