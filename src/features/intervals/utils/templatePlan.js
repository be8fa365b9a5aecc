import { planOfWorkout } from '@/features/run/utils/plans';

const workoutOfTimer = ({ id, name, workSec, restSec, rounds }) => ({
  id,
  name,
  type: 'interval',
  rounds,
  blocks: [{ exerciseId: null, timeSec: workSec, restSec }],
});

/** A template is a timer from the quick form, or an own workout in the shape of the built-in ones. */
export const planOfTemplate = (template) =>
  planOfWorkout(template.blocks ? template : workoutOfTimer(template));
