import { StyleSheet, View } from 'react-native';
import { traitsOf } from '@/features/engine';
import { REST_SCALE } from '@/features/profile/constants/choices';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { flow, space, target } from '@/shared/theme';
import { usePlayer } from '../hooks/usePlayer';
import { Digits } from './Digits';
import { PlayerButton } from './PlayerButton';
import { PlayerWords } from './PlayerWords';
import { RepButton } from './RepButton';
import { RepEntry } from './RepEntry';
import { SetControls } from './SetControls';

const EMOM_REPS_SIZE = 72;

function ScaleButton({ direction, ...buttonProps }) {
  const { run, act } = usePlayer();
  const restScale = run.restScale + direction * REST_SCALE.step;
  return (
    <PlayerButton
      repeats
      disabled={restScale < REST_SCALE.min || restScale > REST_SCALE.max}
      style={flow.fill}
      onPress={() => act({ type: 'scaleRest', restScale })}
      {...buttonProps}
    />
  );
}

function RestScale() {
  const { t, number } = useCopy();
  const { run } = usePlayer();
  return (
    <>
      <ScaleButton testID="rest-scale-down" direction={-1} icon="minus" label={t('player.shorterRests')} />
      <View style={[flow.fill, flow.centred]} accessible>
        <Digits size={26}>{number(run.restScale)}×</Digits>
        <PlayerWords preset="detail" size={12}>
          {t('player.restScale')}
        </PlayerWords>
      </View>
      <ScaleButton testID="rest-scale-up" direction={1} icon="plus" label={t('player.longerRests')} />
    </>
  );
}

function RepCount() {
  const { t } = useCopy();
  const { run } = usePlayer();
  const dialog = useDialog();
  return (
    <>
      <RepButton by={-1} style={flow.fill} />
      {traitsOf(run.plan).onTheClock && (
        <Digits testID="set-reps" size={EMOM_REPS_SIZE} style={styles.emomReps}>
          {run.reps}
        </Digits>
      )}
      {run.plan.challenge && (
        <PlayerButton
          small
          title={t('player.enterReps')}
          style={flow.fill}
          onPress={() => dialog.show(<RepEntry />)}
        />
      )}
      <RepButton by={1} style={flow.fill} />
    </>
  );
}

/** − and +: the rest's scale in a rest, and the count in a set of reps. */
export function StepRow() {
  const { run } = usePlayer();
  return (
    <View style={[styles.row, traitsOf(run.plan).onTheClock && styles.emomRow]}>
      {run.phase === 'rest' && <RestScale />}
      {run.reps !== null && (
        <SetControls>
          <RepCount />
        </SetControls>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, height: target.player },
  emomRow: { height: Math.round(EMOM_REPS_SIZE * 1.2) },
  emomReps: { minWidth: 100 },
});
