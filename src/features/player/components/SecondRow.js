import { StyleSheet, View } from 'react-native';
import {
  awaitsTap,
  canCutShort,
  currentBlock,
  currentSection,
  currentTraits,
  groupsOf,
  isMaxHold,
  restSecAfterSet,
  sidesOf,
} from '@/features/engine';
import { REST_SCALE } from '@/features/profile/constants/choices';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { layout, space, target } from '@/shared/theme';
import { shortDuration } from '@/shared/utils/durations';
import { usePlayer } from '../hooks/usePlayer';
import { Digits } from './Digits';
import { HeldWithSets } from './HeldWithSets';
import { PlayerButton } from './PlayerButton';
import { PlayerText } from './PlayerText';
import { RepButton } from './RepButton';
import { RepEntry } from './RepEntry';

const REPS_SIZE = 72;

function ScaleButton({ direction, ...buttonProps }) {
  const { run, act } = usePlayer();
  const restScale = run.restScale + direction * REST_SCALE.step;
  return (
    <PlayerButton
      outlined
      repeats
      disabled={restScale < REST_SCALE.min || restScale > REST_SCALE.max}
      style={layout.fill}
      onPress={() => act({ type: 'scaleRest', restScale })}
      {...buttonProps}
    />
  );
}

function RestScale() {
  const { t, number } = useCopy();
  const { plan, sets, restScale } = usePlayer().run;
  return (
    <>
      <ScaleButton testID="rest-scale-down" direction={-1} title={t('player.shorter')} />
      <View style={[styles.middle, layout.centred]} accessible>
        <Digits size={22}>{number(restScale)}×</Digits>
        <PlayerText preset="detail" size={14}>
          {shortDuration(t, restSecAfterSet(plan, sets.length - 1, restScale))}
        </PlayerText>
      </View>
      <ScaleButton testID="rest-scale-up" direction={1} title={t('player.longer')} />
    </>
  );
}

function RepsBesideClock() {
  const { t } = useCopy();
  const { run, cramped } = usePlayer();
  const block = currentBlock(run);
  return (
    <>
      <RepButton by={-1} style={layout.fill} />
      <View style={[layout.row, layout.centred, styles.reps]} accessible>
        <Digits testID="set-reps" size={cramped ? 40 : REPS_SIZE}>
          {run.reps / sidesOf(block)}
        </Digits>
        <PlayerText size={13} allowFontScaling={false} style={styles.unit}>
          {t(block.perSide ? 'player.eachSide' : 'player.reps', { count: run.reps })}
        </PlayerText>
      </View>
      <RepButton by={1} style={layout.fill} />
    </>
  );
}

function SetButton() {
  const { t } = useCopy();
  const { run, act } = usePlayer();
  const dialog = useDialog();
  const button = { outlined: true, style: styles.middle };
  if (run.plan.challenge)
    return (
      <PlayerButton {...button} title={t('player.enterReps')} onPress={() => dialog.show(<RepEntry />)} />
    );
  if (!canCutShort(run)) return run.reps !== null && <RepsBesideClock />;
  if (isMaxHold(run)) return null;
  return awaitsTap(run) ? (
    <PlayerButton
      {...button}
      testID="set-pass"
      title={t('player.pass')}
      onPress={() => act({ type: 'passSet' })}
    />
  ) : (
    <PlayerButton
      {...button}
      testID="set-stop"
      title={t('player.stop')}
      onPress={() => act({ type: 'stopSet' })}
    />
  );
}

function hasRepsBesideClock(run) {
  const { onTheClock, forTime } = currentTraits(run);
  return (
    run.phase !== 'rest' &&
    (onTheClock || forTime) &&
    groupsOf(currentSection(run)).some((group) => group.length === 1 && group[0].reps)
  );
}

/** A rest has its controls at the sides and a set its one in the middle, so a late tap finds nothing there. */
export function SecondRow() {
  const { run, compact, cramped } = usePlayer();
  const height = hasRepsBesideClock(run) && !cramped ? REPS_SIZE * 1.2 : compact ? target.min : target.player;
  return (
    <View style={[styles.row, { height }]}>
      {run.phase === 'rest' && <RestScale />}
      {run.phase === 'work' && (
        <HeldWithSets>
          <SetButton />
        </HeldWithSets>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  middle: { width: '34%' },
  reps: { minWidth: 140, gap: space.xs },
  unit: { maxWidth: 44 },
});
