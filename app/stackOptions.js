import { useReducedMotion } from '@/shared/hooks/useReducedMotion';

// A navigator asks for options at each change of page, so it need not be drawn again when the setting comes.
const unlessReduced = (animation) => (useReducedMotion.getState() ? 'none' : animation);

export const pageOptions = () => ({ headerShown: false, animation: unlessReduced('default') });

export const modalOptions = () => ({
  presentation: 'fullScreenModal',
  animation: unlessReduced('slide_from_bottom'),
});
