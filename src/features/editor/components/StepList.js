import { nanoid } from 'nanoid/non-secure';
import { StyleSheet, View } from 'react-native';
import { movementOf } from '@/features/engine';
import { MAX_STEPS } from '@/features/programme/constants/ranges';
import { movementName, setTarget } from '@/features/programme/utils/wording';
import { withSides } from '@/features/programme/utils/workoutFacts';
import { ActionButton } from '@/shared/components/ActionButton';
import { Dialog } from '@/shared/components/Dialog';
import { ListRow } from '@/shared/components/ListRow';
import { RoundButton } from '@/shared/components/RoundButton';
import { Section } from '@/shared/components/Section';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { announce } from '@/shared/services/announce';
import { layout, space } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';
import { shortDuration } from '@/shared/utils/durations';
import { StepDialog } from './StepDialog';

function describeStep(t, step) {
  const { sets, restSec } = step;
  return dotted(
    `${sets > 1 ? `${sets} × ` : ''}${setTarget(t, movementOf(withSides(step)))}`,
    restSec > 0 && t('train.thenRest', { time: shortDuration(t, restSec) }),
  );
}

/** A step with a key that follows it when it moves. */
export const rowOf = (step) => ({ key: nanoid(), step });

/** An own workout's steps as `rows`. Buttons reorder them, which a screen reader can work too. */
export function StepList({ rows, settings, onChange }) {
  const { t } = useCopy();
  const dialog = useDialog();
  const isFull = rows.length >= MAX_STEPS;
  const full = t('problems.tooManySteps', { max: MAX_STEPS });

  function replace(index, steps) {
    const next = [...rows.slice(0, index), ...steps.map(rowOf), ...rows.slice(index + 1)];
    if (next.length <= MAX_STEPS) return onChange(next);
    dialog.show(
      <Dialog title={full}>
        <ActionButton testID="confirm" title={t('actions.ok')} onPress={dialog.close} />
      </Dialog>,
    );
    return replace(index, steps.slice(1));
  }

  // A new step starts from the last one's numbers.
  const edit = (index) =>
    dialog.show(
      <StepDialog
        step={(rows[index] ?? rows.at(-1))?.step}
        number={index + 1}
        settings={settings}
        isNew={index === rows.length}
        onDone={(steps) => replace(index, steps)}
      />,
    );

  function move(from, to) {
    onChange(Object.assign([...rows], { [from]: rows[to], [to]: rows[from] }));
    announce(`${movementName(t, rows[from].step)}: ${t('editor.step', { number: to + 1 })}`);
  }

  return (
    <Section title={t('editor.steps')}>
      {rows.map(({ key, step }, index) => {
        const name = `${index + 1}. ${movementName(t, step)}`;
        return (
          <View key={key} style={[layout.row, styles.row]}>
            <ListRow
              title={name}
              detail={describeStep(t, step)}
              trailing={false}
              style={styles.step}
              accessibilityHint={t('actions.edit')}
              onPress={() => edit(index)}
            />
            <RoundButton
              icon="arrow-up"
              label={t('editor.moveUp', { name })}
              disabled={index === 0}
              onPress={() => move(index, index - 1)}
            />
            <RoundButton
              icon="arrow-down"
              label={t('editor.moveDown', { name })}
              disabled={index === rows.length - 1}
              onPress={() => move(index, index + 1)}
            />
          </View>
        );
      })}
      <ActionButton
        icon="plus"
        title={t('editor.addStep')}
        disabled={isFull}
        onPress={() => edit(rows.length)}
      />
      {isFull && <ThemedText preset="detail">{full}</ThemedText>}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs }, step: { flex: 1, paddingHorizontal: 12 } });
