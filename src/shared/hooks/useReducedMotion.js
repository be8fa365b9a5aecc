import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True until the system has answered, so that nothing moves for someone who asked for stillness. */
export function useReducedMotion() {
  const [reduced, setReduced] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription?.remove();
  }, []);
  return reduced;
}
