import type {GestureResponderEvent} from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 450;
/** In points. Half of a touch target, so that a quick tap on a neighboring control counts. */
export const DOUBLE_TAP_RADIUS = 22;

interface Tap {
  x: number;
  y: number;
  time: number;
}

/** One for the whole app: the second tap lands on whichever control has moved under the finger. */
let previousTap: Tap | undefined;

/** Undefined for a press without a position, as from a screen reader or a keyboard. */
function getTap(event: GestureResponderEvent | undefined): Tap | undefined {
  if (!event?.nativeEvent?.pageX) {
    return undefined;
  }
  // The touch's own time, because a busy JavaScript thread handles the second tap late.
  const {pageX: x, pageY: y, timestamp: time = event.timeStamp} = event.nativeEvent;
  return {x, y, time};
}

function isSecondTap(tap: Tap, firstTap: Tap): boolean {
  return (
    Math.abs(tap.time - firstTap.time) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - firstTap.x, tap.y - firstTap.y) < DOUBLE_TAP_RADIUS
  );
}

/** Returns a press handler that calls `onPress`, except for the second tap of a double tap. */
export function ignoreDoubleTap(
  onPress: (event: GestureResponderEvent) => void,
): (event: GestureResponderEvent) => void {
  return event => {
    const tap = getTap(event);
    if (tap && previousTap && isSecondTap(tap, previousTap)) {
      return;
    }
    previousTap = tap;
    onPress(event);
  };
}
