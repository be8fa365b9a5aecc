import { useState } from 'react';
import { View } from 'react-native';
import {
  blockOfSet,
  canCorrectSet,
  maxRepsOf,
  minSetReps,
  partsOf,
  sidesOf,
  spanOfSet,
} from '@/features/engine';
import { movementName } from '@/features/programme/utils/wording';
import { ActionButton } from '@/shared/components/ActionButton';
import { CountControl } from '@/shared/components/CountControl';
import { Dialog } from '@/shared/components/Dialog';
import { RoundButton } from '@/shared/components/RoundButton';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { color, layout } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';
import { usePlayer } from '../hooks/usePlayer';
import { HeldWithSets } from './HeldWithSets';

export const correctableSets = (run) =>
  [...run.sets.keys()].filter((setNumber) => canCorrectSet(run, setNumber));

/** Corrects the count of the last set of reps, or of any before it, while the clock runs. */
export function EarlierSetDialog() {
  const { t } = useCopy();
  const { run, act } = usePlayer();
  const { close } = useDialog();
  const setNumbers = correctableSets(run);
  const [setNumber, showSet] = useState(setNumbers.at(-1));
  const block = blockOfSet(run.plan, setNumber);
  const { reps, partReps = [reps] } = run.sets[setNumber];
  const name = movementName(t, block);

  function moveButton(by, icon, label) {
    const other = setNumbers[setNumbers.indexOf(setNumber) + by];
    return (
      setNumbers.length > 1 && (
        <RoundButton
          repeats
          icon={icon}
          label={label}
          disabled={other === undefined}
          onPress={() => showSet(other)}
        />
      )
    );
  }

  return (
    <Dialog
      title={
        setNumber === run.sets.length - 1
          ? t('player.lastDone', { what: name })
          : dotted(`${t('player.set')} ${setNumber + 1}`, name)
      }
    >
      <HeldWithSets>
        {partsOf(block).map(
          (movement, part) =>
            movement.reps !== null && (
              <CountControl
                key={part}
                label={dotted(
                  block.parts && movementName(t, movement),
                  t(movement.perSide ? 'player.repsEachSide' : 'session.reps'),
                )}
                value={partReps[part] / sidesOf(movement)}
                min={minSetReps(run.plan)}
                max={maxRepsOf(spanOfSet(run.plan, setNumber).section)}
                onChange={(count) =>
                  act({ type: 'correctSet', setNumber, part, reps: count * sidesOf(movement) })
                }
              />
            ),
        )}
      </HeldWithSets>
      <View style={layout.row}>
        {moveButton(-1, 'chevron-left', t('player.earlierSet'))}
        <ActionButton
          testID="confirm"
          title={t('actions.ok')}
          fill={color.text}
          style={layout.fill}
          onPress={close}
        />
        {moveButton(1, 'chevron-right', t('player.laterSet'))}
      </View>
    </Dialog>
  );
}
