import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import { WorkoutPicker } from '@/features/editor/components/WorkoutPicker';
import { expectedSec } from '@/features/engine';
import { workoutName } from '@/features/programme/utils/wording';
import { withHistoryFor } from '@/features/progress/services/historyReading';
import { usePlannedWorkout } from '@/features/run/services/plannedWorkout';
import { EntryDay } from '@/features/sessions/components/EntryDay';
import { addSession } from '@/features/sessions/services/sessionStore';
import { enteredSession } from '@/features/sessions/utils/sessionOfRun';
import { AmountDialog } from '@/shared/components/AmountDialog';
import { Page } from '@/shared/components/Page';
import { Section } from '@/shared/components/Section';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { useToday } from '@/shared/hooks/useToday';
import { color } from '@/shared/theme';
import { clamp } from '@/shared/utils/arithmetic';

const MINUTES = { min: 1, max: 600, unit: 'minutes' };

function EntryDialog({ workout, onAdded }) {
  const { t } = useCopy();
  const [day, setDay] = useState(useToday());
  const plan = usePlannedWorkout(workout);

  function add(minutes) {
    const session = enteredSession(plan, { id: nanoid(12), day, activeSec: 60 * minutes }, Date.now());
    addSession(session);
    onAdded(session);
  }

  return (
    <AmountDialog
      title={workoutName(t, workout)}
      label={t('timer.minutes', MINUTES)}
      amount={clamp(Math.round(expectedSec(plan, 1) / 60), MINUTES)}
      range={MINUTES}
      confirmTitle={t('history.add')}
      onConfirm={(minutes) => withHistoryFor(day, () => add(minutes))}
    >
      <EntryDay day={day} onChange={setDay} />
    </AmountDialog>
  );
}

export function AddSessionScreen({ navigation }) {
  const { t } = useCopy();
  const dialog = useDialog();
  const openAdded = ({ id }) => navigation.replace('Session', { sessionId: id });
  return (
    <Page title={t('history.add')} onBack={navigation.goBack}>
      <ThemedText tint={color.muted}>{t('history.addHow')}</ThemedText>
      <Section title={t('train.workouts')}>
        <WorkoutPicker
          onChoose={(workout) => dialog.show(<EntryDialog workout={workout} onAdded={openAdded} />)}
        />
      </Section>
    </Page>
  );
}
