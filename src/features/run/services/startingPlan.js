import { choiceFor } from '@/features/programme/services/choiceStore';
import { workoutIdOf } from '@/features/programme/utils/workoutFacts';
import { currentTally } from '@/features/progress/services/tallyStore';
import { recordIdOf, sectionRecordOf } from '@/features/progress/utils/recordKeys';
import { splitsToBeat } from '@/features/sessions/utils/amrapPace';
import { withBell, withSteps } from '../utils/plans';

function withSplitsToBeat(plan, section) {
  const [records, record] = [currentTally()?.records ?? {}, sectionRecordOf(plan, section)];
  // An own workout's record has no weight if its bell's movement was only a typed name then.
  const best = records[recordIdOf(record)] ?? (plan.name && records[record.key]);
  if (!best?.splitsMs) return section;
  return { ...section, recordSplitsMs: splitsToBeat({ ...best, rounds: best.value }, section.capSec * 1000) };
}

/** Adds what a run needs of the profile and the history, so that it never has to wait for them again. */
export function startingPlan(frozen) {
  const plan = withSteps(frozen, (step) => withBell(step, choiceFor(workoutIdOf(frozen)).bellKg));
  return { ...plan, sections: plan.sections.map((section) => withSplitsToBeat(plan, section)) };
}
