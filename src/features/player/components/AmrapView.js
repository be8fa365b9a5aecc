import { StyleSheet, View } from 'react-native';
import { movementName } from '@/features/programme/utils/wording';
import { useCopy } from '@/shared/copy';
import { flow, target } from '@/shared/theme';
import { usePlayer } from '../hooks/usePlayer';
import { Countdown } from './Digits';
import { PaceLine } from './PaceLine';
import { PauseButton } from './PauseButton';
import { PlayerButton } from './PlayerButton';
import { PlayerWords } from './PlayerWords';
import { RoundCounter } from './RoundCounter';

/** The pace line lies between Undo and the counter, so that a stray slap takes no round away. */
export function AmrapView() {
  const { t } = useCopy();
  const { run, act, compact } = usePlayer();
  const side = !compact && styles.roomyButton;
  return (
    <>
      <Countdown size={compact ? 64 : 104} />
      <View style={flow.row}>
        <PauseButton small={compact} style={side} />
        <View style={flow.fill} accessible>
          {run.plan.movements.map((movement, index) => (
            <PlayerWords key={index} size={compact ? 14 : 18} centred>
              {movement.reps} × {movementName(t, movement)}
            </PlayerWords>
          ))}
        </View>
        <PlayerButton
          testID="amrap-undo"
          small={compact}
          icon="rotate-ccw"
          label={t('player.undoRound')}
          style={side}
          onPress={() => act({ type: 'uncountRound' })}
        />
      </View>
      <PaceLine />
      <RoundCounter />
    </>
  );
}

const styles = StyleSheet.create({ roomyButton: { width: target.player, height: target.player } });
