import { useState } from 'react';
import { saveChallenge } from '@/features/challenges/services/ownChallenges';
import { movementNamed } from '@/features/programme/utils/movementNames';
import { movementName } from '@/features/programme/utils/wording';
import { stepsOf } from '@/features/programme/utils/workoutFacts';
import { attemptsAt } from '@/features/progress/utils/attempts';
import { useSessions } from '@/features/sessions/services/sessionStore';
import { ActionButton } from '@/shared/components/ActionButton';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { Page } from '@/shared/components/Page';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { useToday } from '@/shared/hooks/useToday';
import { accent } from '@/shared/theme';
import { dateOf, daysAfter, daysSpanned } from '@/shared/utils/days';
import { FormField } from '../components/FormField';
import { useForm } from '../hooks/useForm';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { takenNames } from '../services/takenNames';
import { readField, textsOf } from '../utils/fields';

const FIRST_SET_REPS = 10;

// Its reps are counted one by one, whichever side they were on.
const challengeOf = ({ name, movement, target, restSec }) => ({
  name,
  target,
  sections: [
    {
      type: 'cumulative',
      steps: [{ ...movementNamed(movement), reps: FIRST_SET_REPS, perSide: false, restSec }],
    },
  ],
});

const completionsOf = (challenge, sessions) =>
  attemptsAt(challenge, sessions).filter(({ completion }) => completion).length;

/** Makes an own challenge, or edits the `challenge` in its params. */
export function EditChallengeScreen({ navigation, route }) {
  const { t, date } = useCopy();
  const dialog = useDialog();
  const today = useToday();
  const { challenge } = route.params;
  const [step] = challenge ? stepsOf(challenge) : [{ restSec: 60 }];
  const form = useForm({
    name: challenge?.name ?? '',
    movement: challenge ? movementName(t, step) : '',
    ...textsOf(['target', 'restSec'], { ...challenge, ...step }),
    ...textsOf(['days'], challenge?.lastDay >= today ? { days: daysSpanned(today, challenge.lastDay) } : {}),
  });
  const hadLastDay = challenge?.lastDay >= today;
  const [hasLastDay, setHasLastDay] = useState(hadLastDay);
  const leave = useLeaveGuard(form.isChanged || hasLastDay !== hadLastDay, route);
  const { value: days } = readField('days', form.texts.days);
  const lastDay = hasLastDay && days ? daysAfter(today, days - 1) : undefined;

  function save() {
    const values = form.read(
      ['name', 'movement', 'target', 'restSec', ...(hasLastDay ? ['days'] : [])],
      takenNames(challenge?.id),
    );
    if (!values) return undefined;
    const changed = { id: challenge?.id, ...challengeOf(values), lastDay };
    const keep = () => saveChallenge(changed).then(leave);
    const { sessions } = useSessions.getState();
    if (!challenge || completionsOf(changed, sessions) >= completionsOf(challenge, sessions)) return keep();
    return dialog.show(
      <ConfirmDialog
        title={t('session.changeQuestion')}
        message={t('session.reopensChallenge')}
        confirmTitle={t('session.change')}
        onConfirm={keep}
      />,
    );
  }

  return (
    <Page
      title={challenge?.name ?? t('challenge.new')}
      tint={accent.blue}
      hasFields
      footer={
        <ActionButton testID="challenge-save" title={t('actions.save')} fill={accent.blue} onPress={save} />
      }
      onBack={navigation.goBack}
    >
      <FormField testID="challenge-name" form={form} field="name" />
      <FormField testID="challenge-movement" form={form} field="movement" />
      <FormField testID="challenge-target" form={form} field="target" />
      <FormField form={form} field="restSec" />
      <SwitchRow
        title={t('challenge.lastDay')}
        detail={lastDay && date(dateOf(lastDay), 'longDay')}
        value={hasLastDay}
        onChange={setHasLastDay}
      />
      {hasLastDay && <FormField form={form} field="days" />}
    </Page>
  );
}
