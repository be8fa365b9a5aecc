import { StyleSheet, View } from 'react-native';
import { counter, traitsOf } from '@/features/engine';
import { useCopy } from '@/shared/copy';
import { usePlayer } from '../hooks/usePlayer';
import { PlayerWords } from './PlayerWords';

function countedThing({ type, rounds, blocks }) {
  if (type === 'emom') return 'minute';
  return rounds === 1 && blocks.length > 1 ? 'move' : 'round';
}

function Count({ size }) {
  const { t } = useCopy();
  const { run } = usePlayer();
  const { current, total } = counter(run);
  const { challenge } = run.plan;
  return (
    <PlayerWords size={16}>
      {t(`player.${challenge ? 'set' : countedThing(run.plan)}`)}{' '}
      <PlayerWords testID="player-count" preset="number" size={size}>
        {challenge ? current : `${current}/${total}`}
      </PlayerWords>
    </PlayerWords>
  );
}

/** The word for the phase, and the round or minute. */
export function PhaseLine() {
  const { t } = useCopy();
  const { run, compact } = usePlayer();
  const size = compact ? 24 : 34;
  const isAmrap = traitsOf(run.plan).countsRounds;
  return (
    <View style={styles.line}>
      <PlayerWords testID="player-phase" size={size}>
        {t(`phases.${run.phase}`)}
      </PlayerWords>
      {isAmrap ? (
        run.pausedAt !== null && <PlayerWords size={20}>{t('player.paused')}</PlayerWords>
      ) : (
        <Count size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
