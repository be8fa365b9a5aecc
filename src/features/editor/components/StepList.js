// A step's key follows it when it moves.
import { nanoid } from 'nanoid/non-secure';
import { StyleSheet, View } from 'react-native';
import { traitsOf } from '@/features/engine';
import { MAX_STEPS } from '@/features/programme/constants/ranges';
import { describeSteps } from '@/features/programme/utils/stepWording';
import { movementName } from '@/features/programme/utils/wording';
import { ActionButton } from '@/shared/components/ActionButton';
import { Dialog } from '@/shared/components/Dialog';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { announce } from '@/shared/services/announce';
import { layout, space } from '@/shared/theme';
import { MoveButtons, swapped } from './MoveButtons';
import { StepDialog } from './StepDialog';

const keys = new WeakMap();
const keyOf = (step) => keys.get(step) ?? keys.set(step, nanoid()).get(step);

/** Whether the rest after this step is the one between rounds. */
const endsRound = (steps, index) =>
  steps[index]?.sets === 1 && steps.slice(index + 1).every(({ joined }) => joined);

/** The steps of a draft's `section`, which reads as `running`. `onChange` gets its new `steps` and `texts`. */
export function StepList({ section, running, onChange }) {
  const { t } = useCopy();
  const dialog = useDialog();
  const { steps, texts } = section;
  const isFull = steps.length >= MAX_STEPS;
  const full = t('problems.tooManySteps', { max: MAX_STEPS });

  function replace(index, replacements, isRestTyped) {
    const next = [...steps.slice(0, index), ...replacements, ...steps.slice(index + 1)];
    if (next.length > MAX_STEPS) {
      dialog.show(
        <Dialog title={full}>
          <ActionButton testID="confirm" title={t('actions.ok')} onPress={dialog.close} />
        </Dialog>,
      );
      return replace(index, replacements.slice(1), isRestTyped);
    }
    // Each new step is the last for a while, so its rest takes the round's place only if that has none.
    const setsRoundRest =
      isRestTyped && endsRound(next, index) && (index < steps.length || running.roundRestSec === 0);
    return onChange({
      steps: next,
      texts: setsRoundRest ? { ...texts, roundRestSec: String(next[index].restSec) } : texts,
    });
  }

  function edit(index) {
    // A new step starts from the last one's numbers.
    const step = steps[index] ?? steps.at(-1);
    const restSec = (endsRound(steps, index) ? running.roundRestSec : undefined) ?? step?.restSec;
    dialog.show(
      <StepDialog
        section={section}
        index={index}
        step={step && { ...step, restSec }}
        onDone={(...done) => replace(index, ...done)}
      />,
    );
  }

  function move(from, to) {
    onChange({ steps: swapped(steps, from, to) });
    announce(`${movementName(t, steps[from])}: ${t('editor.step', { number: to + 1 })}`);
  }

  return (
    <Section title={t('editor.steps')}>
      {describeSteps(t, running).map(({ step, title, detail }, index) => {
        const name = `${index + 1}. ${title}`;
        return (
          <View key={keyOf(step)} style={[layout.row, styles.row]}>
            <ListRow
              title={name}
              detail={detail}
              trailing={false}
              style={styles.step}
              accessibilityHint={t('actions.edit')}
              onPress={() => edit(index)}
            />
            <MoveButtons name={name} index={index} count={steps.length} onMove={(to) => move(index, to)} />
          </View>
        );
      })}
      {steps.length === 0 && traitsOf(section).mayBeBare && (
        <ThemedText preset="detail">{t('editor.bareClock')}</ThemedText>
      )}
      <ActionButton
        testID="add-step"
        icon="plus"
        title={t('editor.addStep')}
        disabled={isFull}
        onPress={() => edit(steps.length)}
      />
      {isFull && <ThemedText preset="detail">{full}</ThemedText>}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs }, step: { flex: 1, paddingHorizontal: 12 } });
