import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MOVEMENTS } from '@/features/programme/constants/movements';
import { guideMovementNamed, suggestedMovements } from '@/features/programme/utils/movementNames';
import { movementName } from '@/features/programme/utils/wording';
import { ActionButton } from '@/shared/components/ActionButton';
import { Choice, Choices } from '@/shared/components/Choices';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { accent, color, layout, space } from '@/shared/theme';
import { useForm } from '../hooks/useForm';
import { FIELD_RANGES, textsOf } from '../utils/fields';
import { FormField } from './FormField';

const AMOUNTS = ['reps', 'timeSec'];

function MovementField({ form }) {
  const { t } = useCopy();
  return (
    <>
      <FormField form={form} field="name" label={t('editor.movement')} selectTextOnFocus />
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.suggestions}>
        {suggestedMovements(form.texts.name).map((exerciseId) => {
          const name = movementName(t, { exerciseId });
          return <Choice key={exerciseId} title={name} onPress={() => form.type('name', name)} />;
        })}
      </ScrollView>
    </>
  );
}

/** Edits one step. `onDone` gets the steps that take its place: none to remove it, or two to duplicate it. */
export function StepDialog({ step, number, settings, isNew, onDone }) {
  const { t } = useCopy();
  const dialog = useDialog();
  const form = useForm({
    name: isNew ? '' : movementName(t, step),
    ...textsOf([...AMOUNTS, ...settings], step),
  });
  const [amount, setAmount] = useState(step?.timeSec ? 'timeSec' : 'reps');
  const exerciseId = guideMovementNamed(form.texts.name);
  const perSide = amount === 'reps' && MOVEMENTS[exerciseId]?.perSide;

  function finish(steps) {
    dialog.close();
    onDone(steps);
  }

  function keep(copies) {
    const values = form.read(['name', amount, ...settings]);
    if (!values) return;
    const { name, ...numbers } = values;
    finish(Array(copies).fill({ ...(exerciseId ? { exerciseId } : { exerciseId: null, name }), ...numbers }));
  }

  const otherAnswers = !isNew && (
    <View style={layout.row}>
      <ActionButton title={t('editor.duplicate')} style={styles.half} onPress={() => keep(2)} />
      <ActionButton
        title={t('editor.remove')}
        tint={color.danger}
        style={styles.half}
        onPress={() => finish([])}
      />
    </View>
  );

  return (
    <ConfirmDialog
      atTop
      staysOpen
      title={t('editor.step', { number })}
      confirmTitle={t('actions.ok')}
      fill={accent.blue}
      otherAnswer={otherAnswers}
      onConfirm={() => keep(1)}
    >
      <MovementField form={form} />
      <Choices
        label={t('editor.countedIn')}
        options={AMOUNTS.map((value) => ({ value, title: t(`editor.${value}`) }))}
        value={amount}
        onChange={setAmount}
      />
      <FormField
        key={amount}
        form={form}
        field={amount}
        {...(perSide && { label: t('editor.repsEachSide', FIELD_RANGES.reps) })}
      />
      {settings.map((field) => (
        <FormField key={field} form={form} field={field} />
      ))}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: space.xs },
  half: { flex: 1, paddingHorizontal: space.xs },
});
