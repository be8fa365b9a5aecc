export const GOALS = ['strength', 'conditioning', 'general'];
export const LEVELS = ['beginner', 'intermediate', 'advanced'];

export const WEEKLY_GOAL = { min: 2, max: 6 };
export const BELL_KG = { min: 4, max: 48 };
export const REST_SCALE = { min: 0.5, max: 2, step: 0.25 };

export const isBellWeight = (kg) => typeof kg === 'number' && kg >= BELL_KG.min && kg <= BELL_KG.max;
