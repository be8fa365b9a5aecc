import { useEffect, useEffectEvent } from 'react';

// The app has one address, so a spare history entry is what Back uses up.
function addSpareEntry() {
  if (!window.history.state?.spare) window.history.pushState({ spare: true }, '');
}

export function useBackPress(onBack) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    function onPopState() {
      addSpareEntry();
      goBack();
    }
    addSpareEntry();
    window.addEventListener('popstate', onPopState);
    return () => window.removeEventListener('popstate', onPopState);
  }, []);
}
