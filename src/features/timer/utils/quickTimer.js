export const TIMER_FIELDS = ['workSec', 'restSec', 'rounds'];

export const workoutOfTimer = ({ id, name, workSec, restSec, rounds }) => ({
  id,
  name,
  sections: [{ type: 'interval', rounds, steps: [{ exerciseId: null, timeSec: workSec, restSec }] }],
});
