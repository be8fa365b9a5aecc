import { ScrollView, StyleSheet, View } from 'react-native';
import { currentSection, movementOf } from '@/features/engine';
import { movementName, setTarget } from '@/features/programme/utils/wording';
import { useCopy } from '@/shared/copy';
import { layout, target } from '@/shared/theme';
import { usePlayer } from '../hooks/usePlayer';
import { MIN_DIGIT_SIZE } from '../utils/dialLayout';
import { Countdown } from './Digits';
import { HeldWithSets } from './HeldWithSets';
import { PaceLine } from './PaceLine';
import { PauseButton } from './PauseButton';
import { PlayerButton } from './PlayerButton';
import { PlayerText } from './PlayerText';
import { PausedCounter, RoundCounter } from './RoundCounter';

const SHOWN_LINES = 4.5;

export function AmrapDisplay() {
  const { run, compact, wide } = usePlayer();
  const isOverAnHour = currentSection(run).capSec >= 3600;
  return (
    <View style={wide && [layout.fill, styles.beside]}>
      <Countdown size={(compact && !wide) || isOverAnHour ? MIN_DIGIT_SIZE : 104} />
      {wide && <PaceLine />}
    </View>
  );
}

function movementLine(t, movement) {
  const name = movementName(t, movement);
  if (movement.reps && !movement.perSide) return `${movement.reps} × ${name}`;
  return `${name}, ${setTarget(t, movement).replaceAll(' ', '\u00a0')}`;
}

function RoundContents() {
  const { t } = useCopy();
  const { run, compact } = usePlayer();
  const size = compact ? 14 : 18;
  return (
    <ScrollView
      nestedScrollEnabled
      tabIndex={0}
      style={[layout.fill, { maxHeight: SHOWN_LINES * size * 1.2 }]}
    >
      {currentSection(run).steps.map((step, index) => (
        <PlayerText key={index} size={size} centred>
          {movementLine(t, movementOf(step))}
        </PlayerText>
      ))}
    </ScrollView>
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
        <RoundContents />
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
      {run.pausedAt === null ? <RoundCounter /> : <PausedCounter />}
    </>
  );
}

const styles = StyleSheet.create({ beside: { justifyContent: 'space-evenly' } });
