import { StyleSheet, View } from 'react-native';
import { counter, currentTraits, isBetweenSections } from '@/features/engine';
import { useCopy } from '@/shared/copy';
import { usePlayer } from '../hooks/usePlayer';
import { PlayerText } from './PlayerText';

function Count({ size, labelled }) {
  const { t } = useCopy();
  const { run } = usePlayer();
  const { current, total, unit } = counter(run);
  return (
    <PlayerText size={16}>
      {labelled && `${t(`player.${unit}`)} `}
      <PlayerText testID="player-count" preset="number" size={size}>
        {total === Infinity ? current : `${current}/${total}`}
      </PlayerText>
    </PlayerText>
  );
}

// A rest between sections belongs to no round, and a lone clock has none.
const isCounted = (run) =>
  !(run.phase === 'rest' && isBetweenSections(run)) &&
  !currentTraits(run).countsRounds &&
  !(currentTraits(run).forTime && counter(run).total === 1);

/** The word for the phase, and the round or minute. */
export function PhaseLine() {
  const { t } = useCopy();
  const { run, phase, compact } = usePlayer();
  const paused = run.pausedAt !== null;
  const [size, pausedSize] = compact ? [24, 32] : [34, 42];
  return (
    <View style={styles.line}>
      <PlayerText testID="player-phase" size={paused ? pausedSize : size}>
        {t(paused ? 'player.paused' : `phases.${phase}`)}
      </PlayerText>
      {isCounted(run) && <Count size={paused ? 24 : size} labelled={!paused} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
