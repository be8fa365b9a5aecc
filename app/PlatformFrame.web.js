import { useEffect } from 'react';
import { enableScreens } from 'react-native-screens';
import { useCopy } from '@/shared/copy';
import { screenPresses } from '@/shared/services/presses';

// Without this, the keyboard would still reach the controls of the tabs that are not showing.
enableScreens();

window.addEventListener('pointerdown', screenPresses.begin, { capture: true });
window.addEventListener('pointerup', screenPresses.release, { capture: true });

/** Tells the browser, and through it a screen reader, which language the page is in. */
export function PlatformFrame({ children }) {
  const language = useCopy((copy) => copy.language);
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return children;
}
