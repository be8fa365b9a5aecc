import { Fragment } from 'react';
import { MAX_SET_REPS, minSetReps, sidesOf } from '@/features/engine';
import { MOVEMENTS } from '@/features/programme/constants/movements';
import { movementName } from '@/features/programme/utils/wording';
import { accentOf } from '@/features/programme/utils/workoutFacts';
import { useCorrection } from '@/features/progress/hooks/useCorrection';
import { isSetOfReps, loggedAmount } from '@/features/sessions/utils/loggedAmount';
import { setIndexesByRound } from '@/features/sessions/utils/rounds';
import { withoutSet, withSetCount } from '@/features/sessions/utils/setCorrections';
import { ActionButton } from '@/shared/components/ActionButton';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { Disc } from '@/shared/components/Disc';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { RepsDialog } from '@/shared/components/RepsDialog';
import { Section } from '@/shared/components/Section';
import { ShortList } from '@/shared/components/ShortList';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { color } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';

const SETS_AT_FIRST = 50;

function SetDialog({ session, index }) {
  const { t } = useCopy();
  const dialog = useDialog();
  const correct = useCorrection();
  const set = session.sets[index];
  const title = dotted(`${t('player.set')} ${index + 1}`, movementName(t, set));

  function remove() {
    dialog.close();
    correct(withoutSet(session, index));
  }

  if (!isSetOfReps(set))
    return (
      <ConfirmDialog
        title={title}
        message={loggedAmount(t, set)}
        confirmTitle={t('session.removeSet')}
        onConfirm={remove}
      />
    );
  const sides = sidesOf(MOVEMENTS[set.exerciseId] ?? {});
  return (
    <RepsDialog
      title={title}
      message={sides > 1 && t('session.bothSides')}
      reps={set.reps}
      range={{ min: minSetReps(session), max: MAX_SET_REPS * sides }}
      confirmTitle={t('actions.save')}
      onConfirm={(reps) => correct(withSetCount(session, index, reps))}
      otherAnswer={<ActionButton title={t('session.removeSet')} tint={color.danger} onPress={remove} />}
    />
  );
}

/** A session's sets, round by round. A tap on one changes or removes it. */
export function LoggedSets({ session }) {
  const { t } = useCopy();
  const dialog = useDialog();
  if (session.sets.length === 0) return null;
  const roundOpenedBy = new Map(
    session.roundSizes && setIndexesByRound(session).map(([first], round) => [first, round + 1]),
  );
  const renderSet = (set, index) => (
    <Fragment key={index}>
      {roundOpenedBy.has(index) && (
        <ThemedText preset="strong" role="heading" aria-level={3}>
          {t('session.roundNumber', { number: roundOpenedBy.get(index) })}
        </ThemedText>
      )}
      <ListRow
        leading={<Disc number={index + 1} fill={accentOf(session)} size={28} />}
        title={movementName(t, set)}
        detail={loggedAmount(t, set)}
        trailing={<Icon name="edit-2" size={16} tint={color.muted} />}
        accessibilityHint={t('session.correctSet')}
        onPress={() => dialog.show(<SetDialog session={session} index={index} />)}
      />
    </Fragment>
  );
  return (
    <Section title={t('session.sets')}>
      <ShortList items={session.sets} first={SETS_AT_FIRST} renderItem={renderSet} />
    </Section>
  );
}
