const BASE_SEC = { beginner: 90, intermediate: 60, advanced: 45 };
const GOAL_FACTOR = { conditioning: 0.75, general: 1, strength: 1.25 };

export const restBaseSec = ({ level, goal }) => Math.round(BASE_SEC[level] * GOAL_FACTOR[goal]);
