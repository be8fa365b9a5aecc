export const GET_READY_MS = 5_000;
export const EXTRA_REST_MS = 15_000;

/** After a phase opens by itself, nothing logs or ends a set for this long: the tap was meant for the last. */
export const SETTLING_MS = 1_000;

/** The most active time that one untimed set can count. */
export const UNTIMED_SET_CAP_MS = 10 * 60_000;

/** After this long without the trainee, the app asks before it assumes. */
export const ABSENCE_MS = 30 * 60_000;

export const MAX_SET_REPS = 200;

/** The rest base that the programme's rests are written for. */
export const WRITTEN_REST_BASE_SEC = 60;
