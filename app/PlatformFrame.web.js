import { useEffect } from 'react';
import { enableScreens } from 'react-native-screens';
import { useCopy } from '@/shared/copy';
import { timeOfBrowserEvent } from '@/shared/services/browserEventTime';
import { screenPresses } from '@/shared/services/presses';

// Without this, the keyboard would still reach the controls of the tabs that are not showing.
enableScreens();

const touchOf = (event) => ({ x: event.x, y: event.y, at: timeOfBrowserEvent(event) });

window.addEventListener('pointerdown', (event) => screenPresses.begin(touchOf(event)), { capture: true });
window.addEventListener('pointerup', (event) => screenPresses.release(touchOf(event)), { capture: true });

/** Tells the browser, and through it a screen reader, which language the page is in. */
export function PlatformFrame({ children }) {
  const language = useCopy((copy) => copy.language);
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return children;
}
