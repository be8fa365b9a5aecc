export const GET_READY_MS = 5_000;
export const EXTRA_REST_MS = 15_000;

/** After a phase opens by itself, nothing logs or ends a set for this long: the tap was meant for the last. */
export const SETTLING_MS = 1_000;

/** An untimed set that stands open for longer than this may have been waited through. */
export const LONGEST_SET_MS = 10 * 60_000;

/** Timed work that passes while the app is closed for longer than this may have been given up. */
export const LONGEST_DEAD_MS = 2 * 60_000;

/** After this long without the trainee, the app asks before it assumes. */
export const ABSENCE_MS = 30 * 60_000;

/** A section for time that has no cap stops here. */
export const LONGEST_CAP_SEC = 3 * 3600;

export const MAX_SET_REPS = 200;
export const MAX_STEP_REPS = 1000;
export const MAX_AMRAP_ROUNDS = 999;

/** The rest base that the programme's rests are written for. */
export const WRITTEN_REST_BASE_SEC = 60;
