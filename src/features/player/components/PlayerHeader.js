import { StyleSheet, View } from 'react-native';
import {
  activeMs,
  awaitsTap,
  canFinishForToday,
  currentSection,
  currentTraits,
  fractionDone,
  isCountingRounds,
  isForTime,
  isFullyTimed,
  isLoneClock,
  secondsUp,
  spanOfSet,
  workoutSecondsLeft,
} from '@/features/engine';
import { nameOf, weightInWords } from '@/features/programme/utils/wording';
import { weightsOf } from '@/features/sessions/utils/weights';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { useCopy } from '@/shared/copy';
import { layout, space } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';
import { clockDuration } from '@/shared/utils/durations';
import { usePlayer, useReadout } from '../hooks/usePlayer';
import { HeldWithSets } from './HeldWithSets';
import { PlayerButton } from './PlayerButton';
import { PlayerText } from './PlayerText';

/** What the clock on show does not say. */
function timeInWords(t, run, now) {
  if (run.plan.challenge) return clockDuration(Math.floor(activeMs(run, now) / 1000));
  if (isCountingRounds(run)) return weightInWords(t, weightsOf(currentSection(run).steps));
  if (currentTraits(run).forTime) {
    const { capSec } = currentSection(run);
    return dotted(
      isForTime(run) && !awaitsTap(run) && clockDuration(secondsUp(run, now)),
      capSec && t('player.cap', { time: clockDuration(capSec) }),
    );
  }
  return t(isFullyTimed(run.plan) ? 'player.timeLeft' : 'player.aboutTimeLeft', {
    time: clockDuration(workoutSecondsLeft(run, now)),
  });
}

function WorkoutTime() {
  const { t } = useCopy();
  const { plan, sets } = usePlayer().run;
  const total = plan.sections.length;
  const section =
    total > 1 && t('player.sectionOf', { current: spanOfSet(plan, sets.length).index + 1, total });
  const line = dotted(
    section,
    useReadout((run, now) => timeInWords(t, run, now)),
  );
  return (
    Boolean(line) && (
      <PlayerText preset="detail" style={styles.time}>
        {line}
      </PlayerText>
    )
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
          <WorkoutTime />
        </View>
        {isForTime(run) && !isLoneClock(run) && (
          <HeldWithSets>
            <PlayerButton
              testID="all-done"
              small
              title={t('player.allDone')}
              style={[styles.end, styles.finish]}
              onPress={() => act({ type: 'finishSection' })}
            />
          </HeldWithSets>
        )}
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
  finish: { maxWidth: 96, paddingHorizontal: space.sm },
  time: { fontVariant: ['tabular-nums'] },
});
