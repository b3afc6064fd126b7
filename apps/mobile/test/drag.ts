import { fireEvent } from '@testing-library/react-native';

/** Touches `element` at `start`, moves to `end` and releases. The element's origin is that of the page. */
export function dragElement(element, start, end) {
  fireEvent(element, 'responderGrant', { nativeEvent: { pageX: start.x, pageY: start.y, locationX: start.x } });
  fireEvent(element, 'responderMove', { nativeEvent: { pageX: end.x, pageY: end.y } });
  fireEvent(element, 'responderRelease', { nativeEvent: { pageX: end.x, pageY: end.y } });
}
