import { StyleSheet, View } from 'react-native';
import { currentSection, movementOf } from '@/features/engine';
import { useCopy } from '@/shared/copy';
import { layout, target } from '@/shared/theme';
import { usePlayer } from '../hooks/usePlayer';
import { useColumnWidth } from '../hooks/usePlayerSpace';
import { MIN_DIGIT_SIZE } from '../utils/dialLayout';
import { Clock } from './Digits';
import { HeldWithSets } from './HeldWithSets';
import { MovementLines } from './MovementLines';
import { PaceLine } from './PaceLine';
import { PauseButton } from './PauseButton';
import { PlayerButton } from './PlayerButton';
import { PausedCounter, RoundCounter } from './RoundCounter';

// More do not fit between Pause and Undo.
const hasLongRound = (run) => currentSection(run).steps.length > 3;

export function AmrapDisplay() {
  const { run, compact, wide } = usePlayer();
  const isOverAnHour = currentSection(run).capSec >= 3600;
  return (
    <View style={wide && [layout.fill, styles.beside]}>
      <Clock
        size={(compact && !wide) || isOverAnHour || (wide && hasLongRound(run)) ? MIN_DIGIT_SIZE : 104}
      />
      {hasLongRound(run) && <RoundContents />}
      {wide && <PaceLine />}
    </View>
  );
}

function RoundContents({ besideButtons }) {
  const { run, compact, cramped, wide } = usePlayer();
  const width = useColumnWidth(wide) - (besideButtons ? 2 * target.player : 0);
  const movements = currentSection(run).steps.map((step) => movementOf(step, run.splitsMs.length));
  const height = cramped && !wide ? 52 : compact ? 104 : 180;
  return (
    <MovementLines
      movements={movements}
      width={width}
      height={height}
      maxSize={compact ? 16 : besideButtons ? 18 : 24}
    />
  );
}

/** The pace line lies between Undo and the counter, so that a stray slap takes no round away. */
export function AmrapControls() {
  const { t } = useCopy();
  const { run, act, compact, wide } = usePlayer();
  const side = compact ? target.min : target.player;
  const button = { width: side, height: side };
  return (
    <>
      <View style={layout.row}>
        {run.pausedAt === null ? <PauseButton small={compact} style={button} /> : <View style={button} />}
        <View style={layout.fill}>{!hasLongRound(run) && <RoundContents besideButtons />}</View>
        <HeldWithSets>
          <PlayerButton
            testID="amrap-undo"
            small={compact}
            icon="rotate-ccw"
            label={t('player.undoRound')}
            style={button}
            onPress={() => act({ type: 'uncountRound' })}
          />
        </HeldWithSets>
      </View>
      {!wide && <PaceLine />}
      {run.pausedAt === null ? (
        <RoundCounter small={hasLongRound(run)} />
      ) : (
        <PausedCounter small={hasLongRound(run)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ beside: { justifyContent: 'space-evenly' } });
