import { StyleSheet, View } from 'react-native';
import { blockOfSet, canUndoSet } from '@/features/engine';
import { loggedAmount } from '@/features/sessions/utils/loggedAmount';
import { Icon } from '@/shared/components/Icon';
import { Tappable } from '@/shared/components/Tappable';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { layout, space, target } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';
import { usePlayer } from '../hooks/usePlayer';
import { shortName } from '../utils/setCaption';
import { correctableSets, EarlierSetDialog } from './EarlierSetDialog';
import { PlayerText } from './PlayerText';

/** The last set, to undo or correct. Empty before the first, to hold its place. */
export function LastSetRow() {
  const { t } = useCopy();
  const { run, act, palette } = usePlayer();
  const dialog = useDialog();
  const setNumber = run.sets.findLastIndex(({ outcome }) => outcome !== 'unreached');
  const block = setNumber >= 0 && blockOfSet(run.plan, setNumber);
  if (!block) return <View style={styles.row} />;

  const correctable = correctableSets(run).length > 0;
  const Frame = correctable ? Tappable : View;
  const opensDialog = correctable && {
    accessibilityHint: t('session.correctSet'),
    onPress: () => dialog.show(<EarlierSetDialog />),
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
          {dotted(
            t('player.lastDone', { what: shortName(t, block) }),
            !block.parts && loggedAmount(t, run.sets[setNumber]),
          )}
        </PlayerText>
        {correctable && <Icon name="edit-2" size={18} tint={palette.quiet} />}
      </Frame>
    </View>
  );
}

const styles = StyleSheet.create({ row: { height: target.min, paddingRight: space.md } });
