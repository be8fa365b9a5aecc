import { View } from 'react-native';
import { outcomeOf } from '@/features/engine';
import { movementName } from '@/features/programme/utils/wording';
import { isSetOfReps, loggedAmount } from '@/features/sessions/utils/loggedAmount';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { layout, panel } from '@/shared/theme';

function totalsByMovement(sets) {
  const totals = new Map();
  for (const set of sets) {
    const key = JSON.stringify([set.exerciseId, set.name, Boolean(set.perSide), isSetOfReps(set)]);
    const { reps = 0, durationSec = 0 } = totals.get(key) ?? {};
    totals.set(key, {
      ...set,
      key,
      outcome: isSetOfReps(set) ? outcomeOf(reps + set.reps) : undefined,
      reps: reps + set.reps,
      durationSec: durationSec + set.durationSec,
    });
  }
  return [...totals.values()];
}

export function Recap({ session }) {
  const { t } = useCopy();
  if (session.sets.length === 0) return null;
  return (
    <View style={panel.padded}>
      <ThemedText preset="caps">{t('session.totals')}</ThemedText>
      {totalsByMovement(session.sets).map((total) => (
        <View key={total.key} style={layout.row} accessible>
          <ThemedText style={layout.fill}>{movementName(t, total)}</ThemedText>
          <ThemedText preset="strong">{loggedAmount(t, total)}</ThemedText>
        </View>
      ))}
    </View>
  );
}
