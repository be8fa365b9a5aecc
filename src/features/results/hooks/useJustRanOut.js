import { SETTLING_MS } from '@/features/engine';
import { useOpenResults } from '@/features/sessions/services/openResults';
import { useIsWithin } from '@/shared/hooks/useIsWithin';

/** True for the first moment after a run's clock ended it, when a tap is still meant for the player. */
export const useJustRanOut = () =>
  useIsWithin(() => Math.min(SETTLING_MS, useOpenResults.getState().ranOutAt + SETTLING_MS - Date.now()));
