import { StyleSheet, View } from 'react-native';
import { canUndoSet, correctableReps } from '@/features/engine';
import { movementName } from '@/features/programme/utils/wording';
import { loggedAmount } from '@/features/sessions/utils/loggedAmount';
import { useCopy } from '@/shared/copy';
import { flow, target } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';
import { usePlayer } from '../hooks/usePlayer';
import { PlayerButton } from './PlayerButton';
import { PlayerWords } from './PlayerWords';
import { RepButton } from './RepButton';

/** Undo for the last set and, in the rest after it, its count. Empty before the first, to hold its place. */
export function LastSetRow() {
  const { t } = useCopy();
  const { run, act } = usePlayer();
  if (!canUndoSet(run)) return <View style={styles.row} />;
  const set = run.sets.at(-1);
  const correctable = run.phase === 'rest' && correctableReps(run) !== null;
  const amount = !correctable && loggedAmount(t, set);
  return (
    <View style={[flow.row, styles.row]}>
      <PlayerButton
        small
        icon="rotate-ccw"
        label={t('player.undoSet')}
        onPress={() => act({ type: 'undoSet' })}
      />
      <PlayerWords preset="detail" size={13} numberOfLines={3} style={flow.fill}>
        {dotted(t('player.lastDone', { what: movementName(t, set) }), amount)}
      </PlayerWords>
      {correctable && (
        <>
          <RepButton small by={-1} />
          <PlayerWords preset="number" size={18} centred style={styles.count}>
            {set.reps}
          </PlayerWords>
          <RepButton small by={1} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: target.min },
  count: { minWidth: 24 },
});
