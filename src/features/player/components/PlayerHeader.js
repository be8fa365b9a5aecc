import { StyleSheet, View } from 'react-native';
import {
  activeMs,
  canFinishForToday,
  fractionDone,
  isCountingRounds,
  isFullyTimed,
  workoutSecondsLeft,
} from '@/features/engine';
import { nameOf } from '@/features/programme/utils/wording';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { useCopy } from '@/shared/copy';
import { layout, space } from '@/shared/theme';
import { clockDuration } from '@/shared/utils/durations';
import { usePlayer, useReadout } from '../hooks/usePlayer';
import { PlayerButton } from './PlayerButton';
import { PlayerText } from './PlayerText';

function WorkoutTime() {
  const { t } = useCopy();
  const { plan } = usePlayer().run;
  const seconds = useReadout(
    plan.challenge ? (run, now) => Math.floor(activeMs(run, now) / 1000) : workoutSecondsLeft,
  );
  const time = clockDuration(seconds);
  const left = isFullyTimed(plan) ? 'player.timeLeft' : 'player.aboutTimeLeft';
  return (
    <PlayerText preset="detail" style={styles.time}>
      {plan.challenge ? time : t(left, { time })}
    </PlayerText>
  );
}

function WorkoutProgress() {
  const { run, palette } = usePlayer();
  const percent = useReadout((shown, now) => Math.round(100 * fractionDone(shown, now)));
  return (
    <ProgressBar
      fraction={percent / 100}
      tint={palette.primary}
      track={palette.inset}
      quarters={Boolean(run.plan.challenge)}
    />
  );
}

export function PlayerHeader({ onEnd }) {
  const { t } = useCopy();
  const { run, act, cramped } = usePlayer();
  return (
    <View style={{ gap: cramped ? space.xs : space.sm }}>
      <View style={layout.row}>
        <PlayerButton testID="end" small title={t('player.end')} style={styles.end} onPress={onEnd} />
        <View style={layout.fill}>
          <PlayerText size={14} role="heading" numberOfLines={2}>
            {nameOf(t, run.plan)}
          </PlayerText>
          {!isCountingRounds(run) && <WorkoutTime />}
        </View>
        {run.plan.challenge && (
          <PlayerButton
            testID="finish-today"
            small
            title={t('player.finishForToday')}
            disabled={!canFinishForToday(run)}
            style={styles.finish}
            onPress={() => act({ type: 'finishForToday' })}
          />
        )}
      </View>
      <WorkoutProgress />
    </View>
  );
}

const styles = StyleSheet.create({
  end: { minWidth: 64 },
  finish: { maxWidth: 96 },
  time: { fontVariant: ['tabular-nums'] },
});
