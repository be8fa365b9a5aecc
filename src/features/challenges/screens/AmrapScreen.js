import { useMemo } from 'react';
import { EquipmentList } from '@/features/guide/components/EquipmentList';
import { MovementList } from '@/features/guide/components/MovementList';
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { setTarget } from '@/features/programme/utils/wording';
import { repsPerRound } from '@/features/programme/utils/workoutFacts';
import { useRecordOf } from '@/features/progress/services/progressStores';
import { sessionsOf } from '@/features/progress/utils/attempts';
import { isCompleted } from '@/features/progress/utils/week';
import { StartButton } from '@/features/run/components/StartButton';
import { usePlannedWorkout } from '@/features/run/hooks/usePlannedWorkout';
import { useSessions } from '@/features/sessions/services/sessionStore';
import { ColumnChart } from '@/shared/components/ColumnChart';
import { Page } from '@/shared/components/Page';
import { Section } from '@/shared/components/Section';
import { StatTiles } from '@/shared/components/StatTiles';
import { Words } from '@/shared/components/Words';
import { useCopy } from '@/shared/copy';
import { accent, color } from '@/shared/theme';
import { ChallengeSessions } from '../components/ChallengeSessions';

const TREND_ATTEMPTS = 12;

function Trend({ sessions, tint }) {
  const { t } = useCopy();
  const rounds = sessions
    .filter(isCompleted)
    .slice(-TREND_ATTEMPTS)
    .map((session) => session.rounds);
  if (rounds.length < 2) return null;
  const change = rounds.at(-1) - rounds.at(-2);
  const direction = ['trendDown', 'trendLevel', 'trendUp'][Math.sign(change) + 1];
  return (
    <Section title={t('challenge.trend')}>
      <ColumnChart
        columns={rounds.map((count) => ({ value: count, label: t('units.rounds', { count }) }))}
        tint={tint}
        caption={t(`challenge.${direction}`, { rounds: t('units.rounds', { count: Math.abs(change) }) })}
      />
    </Section>
  );
}

export function AmrapScreen({ navigation, route }) {
  const { t } = useCopy();
  const workout = WORKOUT_BY_ID[route.params.workoutId];
  const allSessions = useSessions((state) => state.sessions);
  const sessions = useMemo(() => sessionsOf(allSessions, workout), [allSessions, workout]);
  const plan = usePlannedWorkout(workout);
  const record = useRecordOf(workout);
  const tint = accent[workout.accent];
  const rows = plan.movements.map((movement) => ({ ...movement, target: setTarget(t, movement) }));
  return (
    <Page
      title={t(`workouts.${workout.id}`)}
      tint={tint}
      onBack={navigation.goBack}
      footer={<StartButton plan={plan} />}
    >
      <Words tint={color.muted}>{t('challenge.amrapHow', { minutes: workout.minutes })}</Words>
      <StatTiles
        stats={[
          { value: workout.minutes, label: t('stats.minutes') },
          { value: repsPerRound(plan), label: t('stats.repsPerRound') },
          { value: record?.value ?? '–', label: t('stats.bestRounds') },
        ]}
      />
      <MovementList title={t('train.eachRound')} rows={rows} tint={tint} />
      <EquipmentList workout={workout} />
      <Trend sessions={sessions} tint={tint} />
      <ChallengeSessions title={t('challenge.pastAttempts')} sessions={sessions} />
    </Page>
  );
}
