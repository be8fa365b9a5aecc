// The last workout that was started with no name waits here, to be run again or saved.
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { findTemplate, saveTemplate } from '@/features/programme/services/templateStore';
import { stepsOf } from '@/features/programme/utils/workoutFacts';
import { StartRow } from '@/features/run/components/StartRow';
import { plannedWorkout } from '@/features/run/services/plannedWorkout';
import { startRun } from '@/features/run/services/runControl';
import { planOfWorkout } from '@/features/run/utils/plans';
import { sectionName } from '@/features/sessions/utils/sectionResult';
import { Page } from '@/shared/components/Page';
import { UNKNOWN_FIGURE } from '@/shared/components/StatTiles';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { announce } from '@/shared/services/announce';
import { accent, color } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';
import { caseless } from '@/shared/utils/typedInput';
import { useIsUnreadable } from '@/storage/health';
import { KEY } from '@/storage/keyRegistry';
import { FormField } from '../components/FormField';
import { SectionList } from '../components/SectionList';
import { useDraft } from '../hooks/useDraft';
import { useFormOver } from '../hooks/useForm';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useDrafts } from '../services/draftStore';
import { takenNames } from '../services/takenNames';
import { sectionOfDraft, sectionsOfDraft } from '../utils/draft';
import { totalOf } from '../utils/planWording';
import { problemOfWorkout } from '../utils/workoutProblems';

const STARTED_SLOT = 'started';

function Editor({ navigation, route }) {
  const { t } = useCopy();
  const { draft, isChanged, change, discard } = useDraft(route.params.slot, route.params.workout);
  const { id } = draft;
  const nameForm = useFormOver({ name: draft.name }, (_, name) => change({ name }));
  const [checks, setChecks] = useState(0);
  const unreadable = useIsUnreadable(KEY.templates);
  const leave = useLeaveGuard(isChanged, route, discard);
  const title = draft.sections.length > 1 ? t('results.untitled') : sectionName(t, draft.sections[0]);
  const sections = sectionsOfDraft(draft);
  const problem = sections && problemOfWorkout({ sections });
  const problemText =
    problem &&
    dotted(
      draft.sections.length > 1 &&
        problem.sectionIndex >= 0 &&
        `${problem.sectionIndex + 1}. ${sectionName(t, sections[problem.sectionIndex])}`,
      t(problem.key, problem.values),
    );

  /** The workout with its name, if that is among `nameFields`, or else undefined with what is wrong in view. */
  function checked(nameFields) {
    const named = nameForm.read(nameFields, takenNames(id));
    if (!named) return undefined;
    if (sections && !problem) return { ...named, sections };
    const wrongIndex = sections
      ? problem.sectionIndex
      : draft.sections.map(sectionOfDraft).indexOf(undefined);
    change({ openIndex: wrongIndex ?? draft.openIndex });
    setChecks(checks + 1);
    if (problem) announce(problemText);
    return undefined;
  }

  function save() {
    const workout = checked(['name']);
    if (!workout) return;
    const isNew = !findTemplate(id);
    saveTemplate({ id, ...workout });
    announce(t('timer.saved'));
    discard();
    leave();
    if (isNew) navigation.navigate('Timer');
  }

  function start() {
    const workout = checked(caseless(draft.name) ? ['name'] : []);
    if (!workout) return;
    const isSaved = Boolean(workout.name) && saveTemplate({ id, ...workout });
    discard();
    if (!isSaved && stepsOf(workout).length > 0) useDrafts.put({ slot: STARTED_SLOT, draft });
    Keyboard.dismiss();
    leave();
    startRun({ ...plannedWorkout({ id, name: title, ...workout }), templateId: isSaved ? id : undefined });
  }

  const footer = (
    <>
      {problem && (checks > 0 || stepsOf(draft).length > 0) && (
        <ThemedText preset="detail" tint={color.danger}>
          {problemText}
        </ThemedText>
      )}
      {sections && !problem && (
        <ThemedText preset="strong">
          {t('timer.total', {
            total: totalOf(t, planOfWorkout({ name: title, sections })) || UNKNOWN_FIGURE,
          })}
        </ThemedText>
      )}
      <StartRow
        testID="editor-start"
        workout={draft}
        other={{ title: t('actions.save'), disabled: unreadable, onPress: save }}
        onStart={start}
      />
    </>
  );

  return (
    <Page title={title} tint={accent.blue} hasFields footer={footer} onBack={navigation.goBack}>
      <FormField form={nameForm} field="name" />
      <SectionList draft={draft} checks={checks} onChange={change} />
    </Page>
  );
}

/** Edits the `workout` in its params, or the draft that was left in their `slot`. */
export const EditWorkoutScreen = (props) => <Editor key={props.route.params.slot} {...props} />;
