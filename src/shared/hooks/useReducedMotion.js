import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** True until the system has answered, so that nothing moves for someone who asked for stillness. */
export const useReducedMotion = create((setReduced) => {
  AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
  return true;
});
