import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { activeMs } from '@/features/engine';
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { useRecordOf } from '@/features/progress/services/progressStores';
import { findSession, useSessions } from '@/features/sessions/services/sessionStore';
import { roundSeconds } from '@/features/sessions/utils/amrapScore';
import { useCopy } from '@/shared/copy';
import { flow } from '@/shared/theme';
import { minutesAndSeconds } from '@/shared/utils/durations';
import { usePlayer, useReadout } from '../hooks/usePlayer';
import { leadSeconds, projectedRounds, splitsToBeat } from '../utils/amrapPace';
import { PlayerWords } from './PlayerWords';

const NOTHING_YET = '–';

function useRecordSplits(workout, lengthMs) {
  const record = useRecordOf(workout);
  const sessions = useSessions((state) => state.sessions);
  return useMemo(() => {
    const session = record && findSession(sessions, record.sessionId);
    return session && splitsToBeat(session, lengthMs);
  }, [record, sessions, lengthMs]);
}

function leadStat(t, lead) {
  if (lead === null) return { value: NOTHING_YET, label: t('player.againstRecord') };
  if (lead === Infinity) return { value: t('player.beaten'), label: t('player.record') };
  const label = ['behindRecord', 'levelWithRecord', 'aheadOfRecord'][Math.sign(lead) + 1];
  return { value: minutesAndSeconds(Math.abs(lead)), label: t(`player.${label}`) };
}

/** The last round's time, the rounds that this pace gives, and the gap to the record attempt. */
export function PaceLine() {
  const { t } = useCopy();
  const { run, compact } = usePlayer();
  const workout = WORKOUT_BY_ID[run.plan.workoutId];
  const lengthMs = run.plan.blocks[0].timeSec * 1000;
  const recordSplits = useRecordSplits(workout, lengthMs);
  const projected = useReadout((shown, now) =>
    projectedRounds(shown.splitsMs, activeMs(shown, now), lengthMs),
  );
  const lead = useReadout((shown, now) =>
    recordSplits ? leadSeconds(shown.splitsMs, activeMs(shown, now), recordSplits) : null,
  );
  const lastRound = roundSeconds(run.splitsMs).at(-1);
  const stats = [
    {
      value: lastRound === undefined ? NOTHING_YET : minutesAndSeconds(lastRound),
      label: t('player.lastRound'),
    },
    { value: projected ?? NOTHING_YET, label: t('player.projected') },
    leadStat(t, lead),
  ];
  return (
    <View style={styles.line}>
      {stats.map(({ value, label }) => (
        <View key={label} style={flow.fill} accessible>
          <PlayerWords preset="number" size={compact ? 18 : 24} centred>
            {value}
          </PlayerWords>
          <PlayerWords preset="detail" size={12} centred>
            {label}
          </PlayerWords>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row' } });
