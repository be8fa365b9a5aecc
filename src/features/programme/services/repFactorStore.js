import { object, string } from 'valibot';
import { numberIn, shortText } from '@/storage/fieldSchemas';
import { KEY } from '@/storage/keyRegistry';
import { createStoredList } from '@/storage/storedState';
import { factorAfterRating, REP_FACTOR } from '../utils/repTargets';

const adjustmentSchema = object({
  workoutId: shortText,
  factor: numberIn(REP_FACTOR),
  // The last rated session and the factor before it, so that a changed rating replaces its effect.
  sessionId: string(),
  factorBefore: numberIn(REP_FACTOR),
});

export const useRepFactors = createStoredList(KEY.repFactors, adjustmentSchema, 'workoutId');

const adjustmentOf = (items, workoutId) => items.find((item) => item.workoutId === workoutId);

export const repFactorOf = (items, workoutId) => adjustmentOf(items, workoutId)?.factor ?? 1;

/** A rating's effect cannot be replaced once a later session's is on top of it, even if that is deleted. */
export const canAdjustRepFactor = ({ id, workoutId, rating }) =>
  !rating || (adjustmentOf(useRepFactors.getState().items, workoutId)?.sessionId ?? id) === id;

export function adjustRepFactor({ id: sessionId, workoutId }, rating) {
  const { items } = useRepFactors.getState();
  const last = adjustmentOf(items, workoutId);
  const factorBefore = last?.sessionId === sessionId ? last.factorBefore : repFactorOf(items, workoutId);
  useRepFactors.put({ workoutId, sessionId, factorBefore, factor: factorAfterRating(factorBefore, rating) });
}
