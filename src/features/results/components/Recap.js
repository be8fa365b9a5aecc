import { View } from 'react-native';
import { movementName } from '@/features/programme/utils/wording';
import { isSetOfReps, loggedAmount } from '@/features/sessions/utils/loggedAmount';
import { Words } from '@/shared/components/Words';
import { useCopy } from '@/shared/copy';
import { flow, surface } from '@/shared/theme';

function totalsByMovement(sets) {
  const totals = new Map();
  for (const set of sets) {
    const key = JSON.stringify([set.exerciseId, set.name, isSetOfReps(set)]);
    const { reps = 0, durationSec = 0 } = totals.get(key) ?? {};
    totals.set(key, { ...set, key, reps: reps + set.reps, durationSec: durationSec + set.durationSec });
  }
  return [...totals.values()];
}

export function Recap({ session }) {
  const { t } = useCopy();
  return (
    <View style={surface.card}>
      <Words preset="caps">{t('session.totals')}</Words>
      {totalsByMovement(session.sets).map((total) => (
        <View key={total.key} style={flow.row} accessible>
          <Words style={flow.fill}>{movementName(t, total)}</Words>
          <Words preset="strong">{loggedAmount(t, total)}</Words>
        </View>
      ))}
    </View>
  );
}
