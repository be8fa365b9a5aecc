import { shortDuration } from '@/shared/utils/durations';

export const isSetOfReps = ({ reps, outcome }) => reps > 0 || outcome === 'failed' || outcome === 'passed';

/** A logged set as "8 reps" or "30 s". */
export const loggedAmount = (t, set) =>
  isSetOfReps(set) ? t('units.reps', { count: set.reps }) : shortDuration(t, set.durationSec);
