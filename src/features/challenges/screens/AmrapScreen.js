import { useMemo } from 'react';
import { EquipmentList } from '@/features/guide/components/EquipmentList';
import { MovementList } from '@/features/guide/components/MovementList';
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { workoutName } from '@/features/programme/utils/wording';
import { accentOfWorkout, repsOfRound, stepsOf, usesBell } from '@/features/programme/utils/workoutFacts';
import { LastTime } from '@/features/progress/components/LastTime';
import { WorkoutBests } from '@/features/progress/components/WorkoutBests';
import { useHistory } from '@/features/progress/hooks/useHistory';
import { useTally } from '@/features/progress/services/tallyStore';
import { sessionsOf } from '@/features/progress/utils/attempts';
import { recordIdOf, sectionRecordOf } from '@/features/progress/utils/recordKeys';
import { StartRow } from '@/features/run/components/StartRow';
import { usePlannedWorkout } from '@/features/run/services/plannedWorkout';
import { startRun } from '@/features/run/services/runControl';
import { scoreInFigures } from '@/features/sessions/utils/amrapScore';
import { Page } from '@/shared/components/Page';
import { StatTiles, UNKNOWN_FIGURE } from '@/shared/components/StatTiles';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { color } from '@/shared/theme';
import { AmrapTrend } from '../components/AmrapTrend';
import { ChallengeSessions } from '../components/ChallengeSessions';

export function AmrapScreen({ navigation, route }) {
  const { t } = useCopy();
  const workout = WORKOUT_BY_ID[route.params.workoutId];
  const allSessions = useHistory().sessions;
  const sessions = useMemo(() => sessionsOf(allSessions, workout), [allSessions, workout]);
  const plan = usePlannedWorkout(workout);
  const tint = accentOfWorkout(workout);
  const [section] = plan.sections;
  const recordId = recordIdOf(sectionRecordOf(plan, section));
  const record = useTally()?.records[recordId];
  const isLikeNext = (session) => recordIdOf(sectionRecordOf(session, session.sections[0])) === recordId;
  const minutes = section.capSec / 60;
  return (
    <Page
      title={workoutName(t, workout)}
      tint={tint}
      onBack={navigation.goBack}
      footer={<StartRow workout={workout} onStart={() => startRun(plan)} />}
    >
      <ThemedText tint={color.muted}>{t('challenge.amrapHow', { minutes })}</ThemedText>
      <StatTiles
        stats={[
          { value: minutes, label: t('stats.minutes', { count: minutes }) },
          { value: repsOfRound(section), label: t('stats.repsPerRound') },
          {
            value: record ? scoreInFigures({ ...record, rounds: record.value }) : UNKNOWN_FIGURE,
            label: t('stats.bestRounds'),
          },
        ]}
      />
      <LastTime workout={workout} />
      {stepsOf(workout).some(usesBell) && <WorkoutBests workout={workout} />}
      <MovementList title={t('train.eachRound')} section={section} tint={tint} />
      <EquipmentList plan={plan} />
      <AmrapTrend sessions={sessions.filter(isLikeNext)} tint={tint} />
      <ChallengeSessions title={t('challenge.pastAttempts')} sessions={sessions} />
    </Page>
  );
}
