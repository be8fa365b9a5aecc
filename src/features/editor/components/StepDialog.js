import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isLadder, maxRepsOf, traitsOf } from '@/features/engine';
import { useProfile } from '@/features/profile/services/profileStore';
import { MOVEMENTS } from '@/features/programme/constants/movements';
import { guideMovementNamed, movementNamed } from '@/features/programme/utils/movementNames';
import { hasMovement, movementName } from '@/features/programme/utils/wording';
import { withSides } from '@/features/programme/utils/workoutFacts';
import { ActionButton } from '@/shared/components/ActionButton';
import { Choice, Choices } from '@/shared/components/Choices';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { accent, color, layout, space } from '@/shared/theme';
import { useForm } from '../hooks/useForm';
import { FIELD_RANGES, readField, textsOf } from '../utils/fields';
import { FormField } from './FormField';

const amountOf = (step) => ['countsUp', 'timeSec'].find((field) => step?.[field]) ?? 'reps';

function RepsField({ form, maxReps, perSide, wantsLadder }) {
  const { t } = useCopy();
  const range = { ...FIELD_RANGES.reps, max: maxReps };
  const { value: rungs } = readField('reps', form.texts.reps, { maxReps });
  const hasRungs = Array.isArray(rungs);
  return (
    <>
      <FormField
        testID="step-reps"
        form={form}
        field="reps"
        range={range}
        {...(perSide && { label: t('editor.repsEachSide', range) })}
        {...((hasRungs || wantsLadder) && { keypad: 'withUnit', before: null, after: null })}
      />
      {(hasRungs || wantsLadder) && (
        <ThemedText preset="detail">
          {hasRungs
            ? t('editor.rungs', { count: rungs.length, rungs: rungs.join(', ') })
            : t('editor.ladderHow')}
        </ThemedText>
      )}
    </>
  );
}

/**
 * Edits the step at `index` of a section, which opens as `step`. `onDone` gets the steps that take its place,
 * none to remove it or two to duplicate it, and whether a rest was typed.
 */
export function StepDialog({ section, index, step, onDone }) {
  const { t, number } = useCopy();
  const dialog = useDialog();
  const isNew = index === section.steps.length;
  const { stepSettings, allowsMaxHolds, countsRounds } = traitsOf(section);
  const form = useForm({
    movement: isNew ? '' : movementName(t, step),
    kg: number(step?.kg ?? useProfile.getState().kbWeightKg),
    ...textsOf(['reps', 'timeSec', ...stepSettings], step),
  });
  const isRestTyped = useRef(false);
  // What the trainee has not chosen follows the movement.
  const [chosen, setChosen] = useState({});
  const exerciseId = guideMovementNamed(form.texts.movement);
  const kept = isNew
    ? {}
    : {
        amount: amountOf(step),
        joined: step.joined,
        ownWeight: Boolean(step.kg),
        ladder: isLadder(step),
      };
  const { amount, perSide, joined, ownWeight, ladder } = {
    amount: MOVEMENTS[exerciseId]?.timed || step?.timeSec ? 'timeSec' : 'reps',
    perSide: withSides(!isNew && (step.exerciseId ?? undefined) === exerciseId ? step : { exerciseId })
      .perSide,
    ...kept,
    ...chosen,
  };
  const canJoin = index > 0 && !countsRounds && amount !== 'countsUp';
  const isJoined = Boolean(joined && canJoin);
  const settings = isJoined ? [] : stepSettings;
  const options = {
    ...(amount !== 'countsUp' && { perSide }),
    ...(amount === 'reps' && { ladder }),
    ...(canJoin && { joined }),
    ownWeight,
  };

  function finish(steps) {
    dialog.close();
    onDone(steps, isRestTyped.current);
  }

  function keep(copies) {
    const fields = ['movement', amount !== 'countsUp' && amount, ownWeight && 'kg', ...settings];
    const values = form.read(fields.filter(Boolean), { maxReps: maxRepsOf(section) });
    if (!values) return;
    const { movement, ...numbers } = values;
    const isBare = !isNew && !hasMovement(step) && movement === movementName(t, step);
    const edited = {
      ...(isBare ? { exerciseId: null } : movementNamed(movement)),
      ...numbers,
      ...(Boolean(options.perSide) !== Boolean(MOVEMENTS[exerciseId]?.perSide) && {
        perSide: Boolean(options.perSide),
      }),
      ...(amount === 'countsUp' && { countsUp: true }),
      ...(isJoined && { joined: true }),
    };
    finish(Array.from({ length: copies }, () => ({ ...edited })));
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
      title={t('editor.step', { number: index + 1 })}
      confirmTitle={t('actions.ok')}
      fill={accent.blue}
      otherAnswer={otherAnswers}
      onConfirm={() => keep(1)}
      // Back keeps what was typed. Only Cancel drops it.
      onDismiss={form.isChanged || Object.keys(chosen).length > 0 ? () => keep(1) : dialog.close}
    >
      <FormField testID="step-name" form={form} field="movement" />
      <Choices
        label={t('editor.countedIn')}
        options={['reps', 'timeSec', ...(allowsMaxHolds ? ['countsUp'] : [])].map((value) => ({
          value,
          title: t(`editor.${value}`),
        }))}
        value={amount}
        onChange={(value) => setChosen({ ...chosen, amount: value })}
      />
      {amount === 'reps' && (
        <RepsField form={form} maxReps={maxRepsOf(section)} perSide={perSide} wantsLadder={ladder} />
      )}
      {amount === 'timeSec' && <FormField form={form} field="timeSec" />}
      <View style={styles.options}>
        {Object.entries(options).map(([option, isOn]) => (
          <Choice
            key={option}
            role="checkbox"
            testID={option === 'joined' ? 'step-joined' : undefined}
            title={t(`editor.options.${option}`)}
            chosen={Boolean(isOn)}
            onPress={() => setChosen({ ...chosen, [option]: !isOn })}
          />
        ))}
      </View>
      {ownWeight && (
        <FormField form={form} field="kg" label={t('you.bellWeight')} keypad="withUnit" selectTextOnFocus />
      )}
      {settings.map((field) => (
        <FormField
          key={field}
          form={form}
          field={field}
          onChangeText={(text) => {
            isRestTyped.current ||= field === 'restSec';
            form.type(field, text);
          }}
        />
      ))}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flex: 1, paddingHorizontal: space.xs },
});
