import { useState } from 'react';
import { panel } from '../theme';

/** Focus handlers for a control, and the outline to show while a keyboard has it focused. */
export function useFocusOutline() {
  const [focused, setFocused] = useState(false);
  const handlers = {
    // A browser also focuses what is tapped; a phone only what a keyboard reaches.
    onFocus: (event) => setFocused(event?.target?.matches?.(':focus-visible') ?? true),
    onBlur: () => setFocused(false),
  };
  return [handlers, focused && panel.focused];
}
