import { Keyboard, View } from 'react-native';
import { FormField } from '@/features/editor/components/FormField';
import { useForm } from '@/features/editor/hooks/useForm';
import { takenNames } from '@/features/editor/services/takenNames';
import { readForm, textsOf } from '@/features/editor/utils/fields';
import { totalOf } from '@/features/editor/utils/planWording';
import { saveTemplate } from '@/features/programme/services/templateStore';
import { startRun } from '@/features/run/services/runControl';
import { planOfWorkout } from '@/features/run/utils/plans';
import { ActionButton } from '@/shared/components/ActionButton';
import { UNKNOWN_FIGURE } from '@/shared/components/StatTiles';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { announce } from '@/shared/services/announce';
import { accent, panel } from '@/shared/theme';
import { caseless } from '@/shared/utils/typedInput';
import { useIsUnreadable } from '@/storage/health';
import { KEY } from '@/storage/keyRegistry';
import { TIMER_FIELDS, workoutOfTimer } from '../utils/quickTimer';

const TEST_IDS = { workSec: 'timer-work', restSec: 'timer-rest', rounds: 'timer-rounds' };

export function useTimerForm({ name, sections } = workoutOfTimer({ name: '', rounds: 8 })) {
  const [{ rounds, steps }] = sections;
  return useForm({ name, ...textsOf(TIMER_FIELDS, { ...steps[0], workSec: steps[0].timeSec, rounds }) });
}

/** The quick form. It starts or saves a new timer, or changes the one with `id`. */
export function TimerForm({ form, id, onSaved }) {
  const { t } = useCopy();
  const unreadable = useIsUnreadable(KEY.templates);
  const planOf = (values) => planOfWorkout(workoutOfTimer({ name: t('timer.unnamed'), ...values }));
  const typed = readForm(TIMER_FIELDS, form.texts).values;

  function start() {
    const values = form.read(
      [...TIMER_FIELDS, ...(caseless(form.texts.name) ? ['name'] : [])],
      takenNames(id),
    );
    if (!values) return;
    Keyboard.dismiss();
    startRun(planOf(values));
  }

  function save() {
    const values = form.read([...TIMER_FIELDS, 'name'], takenNames(id));
    if (!values) return;
    saveTemplate(workoutOfTimer({ id, ...values }));
    Keyboard.dismiss();
    announce(t('timer.saved'));
    onSaved();
  }

  return (
    <View style={panel.padded}>
      {TIMER_FIELDS.map((field) => (
        <FormField key={field} testID={TEST_IDS[field]} form={form} field={field} />
      ))}
      <ThemedText preset="strong">
        {t('timer.total', { total: typed ? totalOf(t, planOf(typed)) : UNKNOWN_FIGURE })}
      </ThemedText>
      {!id && <ActionButton icon="play" title={t('timer.startUnsaved')} fill={accent.blue} onPress={start} />}
      <FormField testID="timer-name" form={form} field="name" />
      <ActionButton
        testID="timer-save"
        title={t('actions.save')}
        fill={id && accent.blue}
        disabled={unreadable}
        onPress={save}
      />
    </View>
  );
}

export function NewTimerForm() {
  const form = useTimerForm();
  return <TimerForm form={form} onSaved={() => form.type('name', '')} />;
}
