import { isCumulative } from '@/features/engine';
import {
  ALL_CHALLENGES,
  STOPWATCH,
  TABATA,
  WARM_UP,
  WORKOUTS,
} from '@/features/programme/constants/workouts';
import { workoutName } from '@/features/programme/utils/wording';
import { useOwnWorkouts } from '@/features/progress/hooks/useOwnWorkouts';
import { ListRow } from '@/shared/components/ListRow';
import { ShortList } from '@/shared/components/ShortList';
import { useCopy } from '@/shared/copy';

/** Every workout that is done in one session, as rows to choose from. */
export function WorkoutPicker({ isOffered = () => true, onChoose }) {
  const { t } = useCopy();
  const own = useOwnWorkouts().filter(isOffered);
  const builtIn = [
    WARM_UP,
    TABATA,
    STOPWATCH,
    ...WORKOUTS,
    ...ALL_CHALLENGES.filter((workout) => !isCumulative(workout)),
  ];
  const renderRow = (workout) => (
    <ListRow key={workout.id} title={workoutName(t, workout)} onPress={() => onChoose(workout)} />
  );
  return (
    <>
      <ShortList items={own} renderItem={renderRow} />
      {builtIn.map(renderRow)}
    </>
  );
}
