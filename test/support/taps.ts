import {act, fireEvent} from '@testing-library/react-native';

let timestamp = 0;

/** Presses `element` as a finger does: at a position, `delayMs` after the previous tap. */
export function tapAt(element, {delayMs = 10_000, x = 100} = {}) {
  timestamp += delayMs;
  const nativeEvent = {pageX: x, pageY: 300, timestamp};
  return act(async () => {
    fireEvent.press(element, {nativeEvent});
  });
}
