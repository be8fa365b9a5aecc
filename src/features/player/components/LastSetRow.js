import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { blockOfSet, canCorrectSet, canUndoSet, MAX_SET_REPS, minSetReps, sidesOf } from '@/features/engine';
import { movementName } from '@/features/programme/utils/wording';
import { loggedAmount } from '@/features/sessions/utils/loggedAmount';
import { ActionButton } from '@/shared/components/ActionButton';
import { CountControl } from '@/shared/components/CountControl';
import { Dialog } from '@/shared/components/Dialog';
import { Icon } from '@/shared/components/Icon';
import { Tappable } from '@/shared/components/Tappable';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { color, layout, space, target } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';
import { usePlayer } from '../hooks/usePlayer';
import { HeldWithSets } from './HeldWithSets';
import { PlayerText } from './PlayerText';

function LastSetDialog({ setNumber }) {
  const { t } = useCopy();
  const { run, act } = usePlayer();
  const { close } = useDialog();
  const block = blockOfSet(run.plan, setNumber);
  const isStillLast = run.sets.length === setNumber + 1;

  useEffect(() => {
    if (!isStillLast) close();
  }, [isStillLast, close]);

  return (
    <Dialog title={t('player.lastDone', { what: movementName(t, block) })}>
      <HeldWithSets>
        <CountControl
          label={t(block.perSide ? 'player.repsEachSide' : 'session.reps')}
          value={run.sets[setNumber].reps / sidesOf(block)}
          min={minSetReps(run.plan)}
          max={MAX_SET_REPS}
          onChange={(count) => act({ type: 'correctSet', reps: count * sidesOf(block) })}
        />
      </HeldWithSets>
      <ActionButton testID="confirm" title={t('actions.ok')} fill={color.text} onPress={close} />
    </Dialog>
  );
}

/** The last set, to undo or correct. Empty before the first, to hold its place. */
export function LastSetRow() {
  const { t } = useCopy();
  const { run, act, palette } = usePlayer();
  const dialog = useDialog();
  const setNumber = run.sets.length - 1;
  const set = run.sets[setNumber];
  if (!set) return <View style={styles.row} />;

  const correctable = canCorrectSet(run, setNumber);
  const Frame = correctable ? Tappable : View;
  const opensDialog = correctable && {
    accessibilityHint: t('session.correctSet'),
    onPress: () => dialog.show(<LastSetDialog setNumber={setNumber} />),
  };
  return (
    <View style={[layout.row, styles.row]}>
      {canUndoSet(run) && (
        <Tappable label={t('player.undoSet')} style={layout.centred} onPress={() => act({ type: 'undoSet' })}>
          <Icon name="rotate-ccw" size={20} tint={palette.quiet} />
        </Tappable>
      )}
      <Frame style={[layout.row, layout.fill]} {...opensDialog}>
        <PlayerText preset="detail" size={13} numberOfLines={3} style={layout.fill}>
          {dotted(t('player.lastDone', { what: movementName(t, set) }), loggedAmount(t, set))}
        </PlayerText>
        {correctable && <Icon name="edit-2" size={18} tint={palette.quiet} />}
      </Frame>
    </View>
  );
}

const styles = StyleSheet.create({ row: { height: target.min, paddingRight: space.md } });
