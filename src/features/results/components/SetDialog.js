import { maxRepsOf, minSetReps, sidesOf } from '@/features/engine';
import { movementName, weightInWords } from '@/features/programme/utils/wording';
import { WeightDialog } from '@/features/progress/components/WeightDialog';
import { useCorrection } from '@/features/progress/hooks/useCorrection';
import { isPerSide, isSetOfReps } from '@/features/sessions/utils/loggedAmount';
import { sectionOfSet } from '@/features/sessions/utils/sections';
import {
  hasBell,
  withoutSet,
  withSetCount,
  withSetSeconds,
  withSetWeight,
} from '@/features/sessions/utils/setCorrections';
import { ActionButton } from '@/shared/components/ActionButton';
import { AmountDialog } from '@/shared/components/AmountDialog';
import { ListRow } from '@/shared/components/ListRow';
import { UNKNOWN_FIGURE } from '@/shared/components/StatTiles';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { color } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';

const SET_SEC = { min: 0, max: 3 * 3600, step: 5, unit: 'seconds' };

const secondsOf = (t, session, index) => ({
  label: t('session.seconds'),
  amount: session.sets[index].durationSec,
  range: SET_SEC,
  corrected: (seconds) => withSetSeconds(session, index, seconds),
});

function countOf(t, session, index) {
  const set = session.sets[index];
  const sides = isPerSide(set) ? 2 : 1;
  const range = {
    min: minSetReps(session),
    max: (maxRepsOf(sectionOfSet(session, index)) * sidesOf(set)) / sides,
  };
  return {
    label: t(sides === 2 ? 'editor.repsEachSide' : 'player.entryLabel', range),
    amount: set.reps / sides,
    range,
    corrected: (count) => withSetCount(session, index, count * sides),
  };
}

/** Corrects or removes a saved set. */
export function SetDialog({ session, index }) {
  const { t } = useCopy();
  const dialog = useDialog();
  const correct = useCorrection();
  const set = session.sets[index];
  const { corrected, ...field } = (isSetOfReps(set) ? countOf : secondsOf)(t, session, index);

  function remove() {
    dialog.close();
    correct(withoutSet(session, index));
  }

  return (
    <AmountDialog
      {...field}
      title={dotted(`${t('player.set')} ${index + 1}`, movementName(t, set))}
      confirmTitle={t('actions.save')}
      onConfirm={(amount) => correct(corrected(amount))}
      otherAnswer={<ActionButton title={t('session.removeSet')} tint={color.danger} onPress={remove} />}
      deletes="other"
    >
      {hasBell(set) && (
        <ListRow
          title={t('equipment.weight')}
          value={weightInWords(t, set.kg) ?? UNKNOWN_FIGURE}
          onPress={() =>
            dialog.show(
              <WeightDialog kg={set.kg} onChoose={(kg) => correct(withSetWeight(session, index, kg))} />,
            )
          }
        />
      )}
    </AmountDialog>
  );
}
