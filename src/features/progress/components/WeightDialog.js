import { useState } from 'react';
import { BELL_KG } from '@/features/profile/constants/choices';
import { useProfile } from '@/features/profile/services/profileStore';
import { useChoices } from '@/features/programme/services/choiceStore';
import { weightInWords } from '@/features/programme/utils/wording';
import { Choices } from '@/shared/components/Choices';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { Field } from '@/shared/components/Field';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { color } from '@/shared/theme';
import { readWeight } from '@/shared/utils/typedInput';
import { useRecords } from '../services/tallyStore';

const MAX_OFFERED = 12;

/** The profile's weight and those that were chosen or trained with, lightest first. */
function usedWeights(records) {
  const newestFirst = [...records].sort((a, b) => b.date.localeCompare(a.date));
  const used = [
    useProfile.getState().kbWeightKg,
    ...newestFirst.flatMap(({ weights }) => weights ?? []),
    ...useChoices.getState().items.flatMap(({ bellKg }) => bellKg ?? []),
  ];
  return [...new Set(used)].slice(0, MAX_OFFERED).sort((a, b) => a - b);
}

/** Asks for a bell's weight: one tap for one that was used before, or else typed. It opens on `kg`. */
export function WeightDialog({ kg, onChoose }) {
  const { t, number } = useCopy();
  const dialog = useDialog();
  const weights = usedWeights(useRecords());
  const [entry, setEntry] = useState({ text: kg ? number(kg) : '' });

  function choose(weight) {
    dialog.close();
    onChoose(weight);
  }

  function submit() {
    const { value, problem } = readWeight(entry.text, BELL_KG);
    if (problem) setEntry({ ...entry, problem });
    else choose(value);
  }

  return (
    <ConfirmDialog
      staysOpen
      title={t('equipment.weight')}
      confirmTitle={t('actions.ok')}
      fill={color.text}
      onConfirm={submit}
    >
      <Choices
        label={t('equipment.weight')}
        options={weights.map((value) => ({ value, title: weightInWords(t, value) }))}
        value={kg}
        onChange={choose}
      />
      <Field
        testID="bell-kg"
        label={t('you.bellWeight')}
        keypad="withUnit"
        selectTextOnFocus
        value={entry.text}
        problem={entry.problem}
        onChangeText={(text) => setEntry({ text })}
        onSubmitEditing={submit}
      />
    </ConfirmDialog>
  );
}
