import { AccessibilityInfo } from 'react-native';

/** Props for a control that the space bar should press. Phones do that themselves. */
export const pressOnSpace: (press: () => void) => object = () => ({});

/** Props for an area that can be tapped without taking the focus from a field. On phones a tap never takes it. */
export const keepsFocus: object = {};

/** Props that tie a field to the element with its hint or error. Phones have no such tie, so it is read as a hint. */
export const describedBy = (_id: string, text: string | undefined, _isInvalid: boolean): object => ({
  accessibilityHint: text,
});

/** Has a screen reader say this, without showing it. */
export const announce = (message: string): void => AccessibilityInfo.announceForAccessibility(message);
