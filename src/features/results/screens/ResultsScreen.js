import { View } from 'react-native';
import { AttemptProgress } from '@/features/challenges/components/AttemptProgress';
import { useCurrentAttempt } from '@/features/challenges/hooks/useCurrentAttempt';
import { traitsOf } from '@/features/engine';
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { nameOf } from '@/features/programme/utils/wording';
import { useAchievements, useRecords } from '@/features/progress/services/progressStores';
import { fillsRing, RING_MIN_SEC } from '@/features/progress/utils/week';
import { closeResults } from '@/features/run/services/runControl';
import { sessionStats } from '@/features/sessions/utils/sessionStats';
import { ActionButton } from '@/shared/components/ActionButton';
import { Disc } from '@/shared/components/Disc';
import { Page } from '@/shared/components/Page';
import { StatTiles } from '@/shared/components/StatTiles';
import { ControlsHeld } from '@/shared/components/Tappable';
import { Words } from '@/shared/components/Words';
import { useCopy } from '@/shared/copy';
import { useBackPress } from '@/shared/hooks/useBackPress';
import { useReducedMotion } from '@/shared/hooks/useReducedMotion';
import { color, flow, wash } from '@/shared/theme';
import { AmrapScore } from '../components/AmrapScore';
import { Confetti } from '../components/Confetti';
import { Earned } from '../components/Earned';
import { Rating } from '../components/Rating';
import { Recap } from '../components/Recap';
import { ShareButton } from '../components/ShareButton';
import { useJustRanOut } from '../hooks/useJustRanOut';

function ChallengeStanding({ workout }) {
  const attempt = useCurrentAttempt(workout);
  return attempt && <AttemptProgress workout={workout} attempt={attempt} />;
}

export function ResultsScreen({ session }) {
  const { t } = useCopy();
  const isOfThisSession = (earned) => earned.sessionId === session.id;
  const records = useRecords().items.filter(isOfThisSession);
  const achievements = useAchievements().items.filter(isOfThisSession);
  const reducedMotion = useReducedMotion();
  useBackPress(closeResults);

  const workout = WORKOUT_BY_ID[session.workoutId];
  const isAmrap = traitsOf(session).countsRounds;
  const justRanOut = useJustRanOut();
  const [duration, reps, count] = sessionStats(t, session);
  const done = (
    <ActionButton
      testID="results-done"
      title={t('results.done')}
      fill={color.success}
      onPress={closeResults}
    />
  );

  return (
    <View style={flow.fill}>
      <Page fullScreen footer={!isAmrap && done}>
        <View style={flow.row}>
          <Disc icon="check" fill={wash(color.success)} tint={color.success} size={56} />
          <Words preset="caps" tint={color.success} style={flow.fill}>
            {t('results.complete')}
          </Words>
          {isAmrap && done}
        </View>
        <Words preset="pageTitle">{nameOf(t, session)}</Words>
        <StatTiles
          stats={[{ ...duration, testID: 'results-duration' }, { ...reps, testID: 'results-reps' }, count]}
        />
        {!fillsRing(session) && (
          <Words preset="detail">{t('results.tooShort', { minutes: RING_MIN_SEC / 60 })}</Words>
        )}
        <ControlsHeld value={justRanOut}>
          {isAmrap && <AmrapScore session={session} workout={workout} />}
          {workout && traitsOf(session).cumulative && <ChallengeStanding workout={workout} />}
          <Earned records={records} achievements={achievements} />
          <Rating session={session} />
          {!isAmrap && <Recap session={session} />}
          <ShareButton
            session={session}
            highlight={records.length > 0 && t('results.newRecords', { count: records.length })}
          />
        </ControlsHeld>
      </Page>
      {records.length + achievements.length > 0 && !reducedMotion && <Confetti />}
    </View>
  );
}
