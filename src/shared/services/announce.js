import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `message`. */
export const announce = (message) => AccessibilityInfo.announceForAccessibility(message);
