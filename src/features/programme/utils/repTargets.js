import { clamp } from '@/shared/utils/arithmetic';

export const RATINGS = ['easy', 'right', 'hard'];
export const REP_FACTOR = { min: 0.7, max: 1.5 };

const RATING_EFFECT = { easy: 1.1, right: 1, hard: 0.9 };

export const factorAfterRating = (factor, rating) => clamp(factor * RATING_EFFECT[rating], REP_FACTOR);

export const targetReps = (baseReps, factor) => Math.max(1, Math.round(baseReps * factor));
