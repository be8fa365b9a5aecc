import { FormField } from '@/features/editor/components/FormField';
import { useForm } from '@/features/editor/hooks/useForm';
import { FIELD_RANGES, textsOf } from '@/features/editor/utils/fields';
import { isCumulative, sidesOf } from '@/features/engine';
import { MOVEMENTS } from '@/features/programme/constants/movements';
import { choiceFor } from '@/features/programme/services/choiceStore';
import { movementKeyOf, movementNamed } from '@/features/programme/utils/movementNames';
import { hasMovement, movementName } from '@/features/programme/utils/wording';
import { withSides, workoutIdOf } from '@/features/programme/utils/workoutFacts';
import { useCorrection } from '@/features/progress/hooks/useCorrection';
import { withBell } from '@/features/run/utils/plans';
import { isSetOfReps } from '@/features/sessions/utils/loggedAmount';
import { sectionToAddTo, withSetAdded } from '@/features/sessions/utils/setCorrections';
import { weightsOf } from '@/features/sessions/utils/weights';
import { ActionButton } from '@/shared/components/ActionButton';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { color } from '@/shared/theme';

function AddSetDialog({ session }) {
  const { t } = useCopy();
  const dialog = useDialog();
  const correct = useCorrection();
  const last = session.sets.findLast(hasMovement);
  const form = useForm({ movement: last ? movementName(t, last) : '', ...textsOf(['count', 'timeSec']) });
  const movement = movementNamed(form.texts.movement.trim());
  // It is done as the session's other sets of that movement were, or else as the guide has it.
  const like = session.sets.findLast((set) => movementKeyOf(set) === movementKeyOf(movement));
  const isTimed = like ? !isSetOfReps(like) : MOVEMENTS[movement.exerciseId]?.timed;
  const { perSide, kg } =
    like ??
    withBell(withSides(movement), weightsOf(session.sets)[0] ?? choiceFor(workoutIdOf(session)).bellKg);
  const amount = isTimed ? 'timeSec' : 'count';

  function add() {
    const values = form.read(['movement', amount]);
    if (!values) return;
    const { count = 0, timeSec = 0 } = values;
    dialog.close();
    correct(
      withSetAdded(session, {
        ...movementNamed(values.movement),
        perSide,
        kg,
        reps: count * sidesOf({ perSide }),
        durationSec: timeSec,
      }),
    );
  }

  return (
    <ConfirmDialog
      atTop
      staysOpen
      title={t('session.addSet')}
      confirmTitle={t('actions.save')}
      fill={color.text}
      onConfirm={add}
    >
      {!isCumulative(session) && <FormField form={form} field="movement" />}
      <FormField
        key={amount}
        form={form}
        field={amount}
        {...(!isTimed && { label: t(perSide ? 'editor.repsEachSide' : 'timer.reps', FIELD_RANGES.count) })}
      />
    </ConfirmDialog>
  );
}

export function AddSet({ session }) {
  const { t } = useCopy();
  const dialog = useDialog();
  // A challenge's session knows its movement only from its sets.
  if (!sectionToAddTo(session) || (isCumulative(session) && session.sets.length === 0)) return null;
  return (
    <ActionButton
      icon="plus"
      title={t('session.addSet')}
      onPress={() => dialog.show(<AddSetDialog session={session} />)}
    />
  );
}
