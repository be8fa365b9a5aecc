import { useMemo } from 'react';
import { EquipmentList } from '@/features/guide/components/EquipmentList';
import { MovementList } from '@/features/guide/components/MovementList';
import { DeleteWorkoutDialog } from '@/features/programme/components/DeleteWorkoutDialog';
import { useWorkout } from '@/features/programme/services/findWorkout';
import { workoutName } from '@/features/programme/utils/wording';
import { accentOfWorkout, stepsOf } from '@/features/programme/utils/workoutFacts';
import { WorkoutBests } from '@/features/progress/components/WorkoutBests';
import { useHistory } from '@/features/progress/hooks/useHistory';
import { openNextAttempt } from '@/features/progress/services/progressStores';
import { useTally } from '@/features/progress/services/tallyStore';
import { attemptsAt } from '@/features/progress/utils/attempts';
import { bestSetKeyOf, recordIdOf } from '@/features/progress/utils/recordKeys';
import { StartRow } from '@/features/run/components/StartRow';
import { usePlannedWorkout } from '@/features/run/services/plannedWorkout';
import { startRun } from '@/features/run/services/runControl';
import { ActionButton } from '@/shared/components/ActionButton';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { Page } from '@/shared/components/Page';
import { StatTiles, UNKNOWN_FIGURE } from '@/shared/components/StatTiles';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useBackWhenGone } from '@/shared/hooks/useBackWhenGone';
import { useDialog } from '@/shared/hooks/useDialog';
import { useToday } from '@/shared/hooks/useToday';
import { color } from '@/shared/theme';
import { daysSpanned } from '@/shared/utils/days';
import { clockDuration } from '@/shared/utils/durations';
import { AttemptChart } from '../components/AttemptChart';
import { AttemptProgress } from '../components/AttemptProgress';
import { ChallengeSessions } from '../components/ChallengeSessions';
import { EarlierAttempts } from '../components/EarlierAttempts';
import { LoggedAnswer } from '../components/LogSet';
import { useCurrentAttempt } from '../hooks/useCurrentAttempt';
import { useSetLogging } from '../hooks/useSetLogging';
import { deleteChallenge } from '../services/ownChallenges';
import { daysStat, repsOn } from '../utils/attemptFacts';

function AttemptPage({ navigation, workout, current }) {
  const { t } = useCopy();
  const today = useToday();
  const allSessions = useHistory().sessions;
  const attempts = useMemo(() => attemptsAt(workout, allSessions), [workout, allSessions]);
  const attempt = {
    ...current,
    sessions: attempts.find(({ number }) => number === current.number)?.sessions ?? [],
  };
  const plan = usePlannedWorkout(workout, attempt);
  const [{ exerciseId, kg }] = stepsOf(plan);
  const bestSet = useTally()?.records[recordIdOf({ key: bestSetKeyOf(exerciseId), weights: kg && [kg] })];
  const { ask, answer } = useSetLogging(workout, attempt);
  const dialog = useDialog();
  const tint = accentOfWorkout(workout);
  const startAgain = { title: t('challenge.startAgain'), icon: 'refresh-cw' };

  const restart = () => openNextAttempt(workout, attempt);
  const askToRestart = () =>
    dialog.show(
      <ConfirmDialog
        title={t('challenge.startAgainQuestion')}
        message={t('challenge.startAgainKeeps')}
        confirmTitle={startAgain.title}
        onConfirm={restart}
      />,
    );

  return (
    <Page
      title={workoutName(t, workout)}
      tint={tint}
      onBack={navigation.goBack}
      footer={
        <>
          <LoggedAnswer answer={answer} />
          {attempt.completion ? (
            <ActionButton {...startAgain} fill={tint} onPress={restart} />
          ) : (
            <StartRow
              workout={workout}
              other={{ testID: 'log-set', title: t('challenge.logSet'), onPress: ask }}
              onStart={() => startRun(plan)}
            />
          )}
        </>
      }
    >
      <ThemedText tint={color.muted}>{t('challenge.cumulativeHow')}</ThemedText>
      <AttemptProgress workout={workout} attempt={attempt} />
      <StatTiles
        stats={[
          { value: repsOn(attempt, today), label: t('stats.today') },
          { value: bestSet?.value ?? UNKNOWN_FIGURE, label: t('stats.bestSet') },
          attempt.untimed
            ? daysStat(t, attempt.completion?.days ?? daysSpanned(attempt.firstDay, today))
            : {
                value: clockDuration(attempt.activeSec),
                label: t(attempt.completion ? 'stats.duration' : 'stats.timeSoFar'),
              },
        ]}
      />
      <WorkoutBests workout={workout} />
      <AttemptChart attempt={attempt} tint={tint} />
      <MovementList title={t('train.movement')} section={plan.sections[0]} tint={tint} />
      <EquipmentList plan={plan} />
      <ChallengeSessions title={t('challenge.sessions')} sessions={attempt.sessions} />
      <EarlierAttempts
        attempts={attempts.filter(({ number }) => number < attempt.number)}
        target={workout.target}
      />
      {!attempt.completion && attempt.sessions.length > 0 && (
        <ActionButton {...startAgain} onPress={askToRestart} />
      )}
      {workout.name && (
        <ActionButton
          icon="edit-2"
          title={t('actions.edit')}
          onPress={() => navigation.navigate('EditChallenge', { challenge: workout })}
        />
      )}
      {workout.name && (
        <ActionButton
          icon="trash-2"
          title={t('actions.delete')}
          tint={color.danger}
          onPress={() => dialog.show(<DeleteWorkoutDialog workout={workout} onDelete={deleteChallenge} />)}
        />
      )}
    </Page>
  );
}

function ChallengePage({ navigation, workout }) {
  const { t } = useCopy();
  const current = useCurrentAttempt(workout);
  if (current) return <AttemptPage navigation={navigation} workout={workout} current={current} />;
  return (
    <Page title={workoutName(t, workout)} onBack={navigation.goBack}>
      <ThemedText tint={color.muted}>{t('challenge.unknown')}</ThemedText>
    </Page>
  );
}

export function CumulativeScreen({ navigation, route }) {
  const workout = useWorkout(route.params.workoutId);
  useBackWhenGone(workout);
  return workout ? <ChallengePage navigation={navigation} workout={workout} /> : null;
}
