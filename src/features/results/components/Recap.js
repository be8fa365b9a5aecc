import { View } from 'react-native';
import { sumReps } from '@/features/engine';
import { movementName } from '@/features/programme/utils/wording';
import { loggedAmount } from '@/features/sessions/utils/loggedAmount';
import { Words } from '@/shared/components/Words';
import { useCopy } from '@/shared/copy';
import { flow, surface } from '@/shared/theme';
import { sumOf } from '@/shared/utils/arithmetic';

function totalsByMovement(sets) {
  return [...new Set(sets.map((set) => set.exerciseId))].map((exerciseId) => {
    const own = sets.filter((set) => set.exerciseId === exerciseId);
    return { exerciseId, reps: sumReps(own), durationSec: sumOf(own, (set) => set.durationSec) };
  });
}

export function Recap({ session }) {
  const { t } = useCopy();
  return (
    <View style={surface.card}>
      <Words preset="caps">{t('session.totals')}</Words>
      {totalsByMovement(session.sets).map((total) => (
        <View key={total.exerciseId} style={flow.row} accessible>
          <Words style={flow.fill}>{movementName(t, total.exerciseId)}</Words>
          <Words preset="strong">{loggedAmount(t, session.workoutId, total)}</Words>
        </View>
      ))}
    </View>
  );
}
