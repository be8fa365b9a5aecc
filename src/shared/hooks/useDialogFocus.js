import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A ref for a dialog's heading, which takes the screen reader's focus as the dialog opens. */
export function useDialogFocus() {
  const heading = useRef(null);
  useEffect(() => {
    AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
  }, []);
  return heading;
}
