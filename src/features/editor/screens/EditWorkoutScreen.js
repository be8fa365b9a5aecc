import { useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { traitsOf } from '@/features/engine';
import { namesOtherThan, saveTemplate } from '@/features/programme/services/templateStore';
import { planOfWorkout } from '@/features/run/utils/plans';
import { ActionButton } from '@/shared/components/ActionButton';
import { Page } from '@/shared/components/Page';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { announce } from '@/shared/services/announce';
import { accent, color } from '@/shared/theme';
import { useIsUnreadable } from '@/storage/health';
import { KEY } from '@/storage/keyRegistry';
import { FormField } from '../components/FormField';
import { rowOf, StepList } from '../components/StepList';
import { useForm } from '../hooks/useForm';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { readForm, textsOf } from '../utils/fields';
import { problemOfWorkout } from '../utils/ownWorkouts';
import { totalOf } from '../utils/planWording';

/** Edits `template`: a saved own workout, a copy of a built-in one, or no more than a `type`. */
export function EditWorkoutScreen({ navigation, route }) {
  const { t } = useCopy();
  const { template } = route.params;
  const {
    id,
    name = '',
    sections: [section],
  } = template;
  const { type, steps: openingSteps, capSec } = section;
  const { stepSettings } = traitsOf(section);
  const settings = traitsOf(section).settings.map((field) => (field === 'capSec' ? 'minutes' : field));
  const form = useForm({ name, ...textsOf(settings, { ...section, minutes: capSec && capSec / 60 }) });
  const [rows, setRows] = useState(() => openingSteps.map(rowOf));
  const [triedSaving, setTriedSaving] = useState(false);
  const unreadable = useIsUnreadable(KEY.templates);
  const scroll = useRef(null);

  const steps = rows.map(({ step }) => step);
  const leave = useLeaveGuard(form.isChanged || !shallow(steps, openingSteps), route);
  const sectionsWith = ({ minutes, ...values }) => [
    { type, ...values, capSec: minutes && 60 * minutes, steps },
  ];
  const numbers = readForm(settings, form.texts).values;
  const draft = numbers && { name: t('timer.unnamed'), sections: sectionsWith(numbers) };
  const problem = draft && problemOfWorkout(draft);

  function save() {
    setTriedSaving(true);
    const values = form.read(['name', ...settings], namesOtherThan(id));
    if (!values) return scroll.current.scrollTo({ y: 0, animated: false });
    if (problem) return announce(t(problem.key, problem.values));
    saveTemplate({ ...draft, id, name: values.name });
    announce(t('timer.saved'));
    leave();
    return navigation.navigate('Timer');
  }

  const footer = (
    <>
      {problem && (triedSaving || steps.length > 0) && (
        <ThemedText preset="detail" tint={color.danger}>
          {t(problem.key, problem.values)}
        </ThemedText>
      )}
      {draft && !problem && (
        <ThemedText preset="strong">
          {t('timer.total', { total: totalOf(t, planOfWorkout(draft)) })}
        </ThemedText>
      )}
      <ActionButton title={t('actions.save')} fill={accent.blue} disabled={unreadable} onPress={save} />
    </>
  );

  return (
    <Page
      title={t(`editor.types.${type}`)}
      tint={accent.blue}
      hasFields
      scrollRef={scroll}
      footer={footer}
      onBack={navigation.goBack}
    >
      {['name', ...settings].map((field) => (
        <FormField key={field} form={form} field={field} />
      ))}
      <StepList rows={rows} settings={stepSettings} onChange={setRows} />
    </Page>
  );
}
