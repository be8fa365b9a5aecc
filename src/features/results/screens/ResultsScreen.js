import { useState } from 'react';
import { View } from 'react-native';
import { AttemptProgress } from '@/features/challenges/components/AttemptProgress';
import { useCurrentAttempt } from '@/features/challenges/hooks/useCurrentAttempt';
import { adaptsToRatings, isCumulative } from '@/features/engine';
import { useWorkout } from '@/features/programme/services/findWorkout';
import { nameOf } from '@/features/programme/utils/wording';
import { workoutIdOf } from '@/features/programme/utils/workoutFacts';
import { isAchieved } from '@/features/progress/utils/amrapAttempts';
import { isCompleted, isTooShort, RING_MIN_SEC } from '@/features/progress/utils/week';
import { closeResults } from '@/features/sessions/services/openResults';
import { sessionStats } from '@/features/sessions/utils/sessionStats';
import { ActionButton } from '@/shared/components/ActionButton';
import { Disc } from '@/shared/components/Disc';
import { Page } from '@/shared/components/Page';
import { StatTiles } from '@/shared/components/StatTiles';
import { ControlsHeld } from '@/shared/components/Tappable';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useBackPress } from '@/shared/hooks/useBackPress';
import { useReducedMotion } from '@/shared/hooks/useReducedMotion';
import { accent, color, layout, wash } from '@/shared/theme';
import { Confetti } from '../components/Confetti';
import { Corrections } from '../components/Corrections';
import { Earned } from '../components/Earned';
import { Rating } from '../components/Rating';
import { Recap } from '../components/Recap';
import { hasScoreFields, SectionResults } from '../components/SectionResults';
import { ShareButton } from '../components/ShareButton';
import { useEarnedBy } from '../hooks/useEarnedBy';
import { useJustRanOut } from '../hooks/useJustRanOut';

function ChallengeStanding({ workout }) {
  const attempt = useCurrentAttempt(workout);
  return attempt && <AttemptProgress workout={workout} attempt={attempt} />;
}

function SetsToCorrect({ session }) {
  const { t } = useCopy();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Recap session={session} />
      {open ? (
        <Corrections session={session} />
      ) : (
        <ActionButton
          icon="edit-2"
          title={t(
            session.sections.every(({ score }) => score) ? 'results.correctMore' : 'results.correctSets',
          )}
          onPress={() => setOpen(true)}
        />
      )}
    </>
  );
}

function noteOn(t, session) {
  if (!isCompleted(session)) return t('results.tooLittle');
  return isTooShort(session) && t('results.tooShort', { minutes: RING_MIN_SEC / 60 });
}

export function ResultsScreen({ session }) {
  const { t } = useCopy();
  const { records, achievements } = useEarnedBy(session);
  const reducedMotion = useReducedMotion();
  const justRanOut = useJustRanOut();
  useBackPress(closeResults);

  const workout = useWorkout(workoutIdOf(session));
  // The round counter was where Done would be.
  const isDoneOnTop = Boolean(session.sections.at(-1).score);
  const succeeded = isAchieved(session);
  const tint = succeeded ? color.success : accent.amber;
  const note = noteOn(t, session);
  const done = (
    <ActionButton
      testID="results-done"
      title={t('results.done')}
      fill={color.success}
      onPress={closeResults}
    />
  );

  return (
    <View style={layout.fill}>
      <ControlsHeld value={justRanOut}>
        <Page fullScreen hasFields={hasScoreFields(session)} footer={!isDoneOnTop && done}>
          <View style={layout.row}>
            <Disc icon={succeeded ? 'check' : 'flag'} fill={wash(tint)} tint={tint} size={56} />
            <ThemedText preset="caps" tint={tint} style={layout.fill}>
              {t(succeeded ? 'results.complete' : 'results.over')}
            </ThemedText>
            {isDoneOnTop && done}
          </View>
          <ThemedText preset="pageTitle">{nameOf(t, session)}</ThemedText>
          <StatTiles
            stats={sessionStats(t, session).map((stat) => ({
              ...stat,
              testID: stat.id && `results-${stat.id}`,
            }))}
          />
          {adaptsToRatings(session) && <Rating session={session} />}
          {note && (
            <ThemedText preset="detail" tint={succeeded ? color.muted : tint}>
              {note}
            </ThemedText>
          )}
          <SectionResults session={session} />
          {isCumulative(session) && workout && <ChallengeStanding workout={workout} />}
          <Earned records={records} achievements={achievements} />
          <SetsToCorrect session={session} />
          {!adaptsToRatings(session) && <Rating session={session} />}
          <ShareButton session={session} />
        </Page>
      </ControlsHeld>
      {records.length + achievements.length > 0 && !reducedMotion && <Confetti />}
    </View>
  );
}
