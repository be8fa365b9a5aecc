import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Swallows touches below `top` until `forMs` after `since`, so that a tap meant for the player hits nothing. */
export function LateTapShield({ since, forMs, top = 0 }) {
  const [remainingMs, setRemainingMs] = useState(() => Math.min(forMs, since + forMs - Date.now()));
  useEffect(() => {
    if (remainingMs <= 0) return undefined;
    const timer = setTimeout(() => setRemainingMs(0), remainingMs);
    return () => clearTimeout(timer);
  }, [remainingMs]);
  return (
    remainingMs > 0 && (
      <View style={[StyleSheet.absoluteFill, { top }]} onStartShouldSetResponder={() => true} />
    )
  );
}
