import { StyleSheet, View } from 'react-native';
import { currentBlock, holdSecondsLeft } from '@/features/engine';
import { FormCues } from '@/features/guide/components/FormCues';
import { MOVEMENTS } from '@/features/programme/constants/movements';
import { movementName } from '@/features/programme/utils/wording';
import { ActionButton } from '@/shared/components/ActionButton';
import { Dialog } from '@/shared/components/Dialog';
import { Tappable } from '@/shared/components/Tappable';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { layout, target } from '@/shared/theme';
import { useLastAmount } from '../hooks/useLastAmount';
import { usePlayer, useReadout } from '../hooks/usePlayer';
import { useColumnWidth } from '../hooks/usePlayerSpace';
import { setCaption, showsPlate } from '../utils/setCaption';
import { MovementLines } from './MovementLines';
import { PlayerText } from './PlayerText';

// Of the type size, for a typed name that may be all in capitals.
const LETTER_WIDTH = 0.66;
const MIN_SIZE = 16;
const LONG_HEADLINE = 24;

function MovementDialog({ exerciseId }) {
  const { t } = useCopy();
  const dialog = useDialog();
  return (
    <Dialog title={movementName(t, { exerciseId })}>
      <FormCues exerciseId={exerciseId} />
      <ActionButton testID="cancel" title={t('actions.ok')} onPress={dialog.close} />
    </Dialog>
  );
}

/** The largest size at which a typed name keeps its words whole, on two lines at most. */
function sizeToFit(name, width) {
  const lineLength = Math.max(name.length / 1.6, ...name.split(/\s+/).map((word) => word.length));
  return Math.max(MIN_SIZE, Math.floor(width / (LETTER_WIDTH * lineLength)));
}

/** The set under the dial. A movement of the guide opens its cues. */
export function Caption() {
  const copy = useCopy();
  const { run, compact, cramped, wide } = usePlayer();
  const dialog = useDialog();
  const width = useColumnWidth(wide);
  const { headline, detail } = setCaption(copy, run, {
    holdSecLeft: useReadout(holdSecondsLeft),
    lastTime: useLastAmount(run),
  });
  const { exerciseId, name, parts } = currentBlock(run);
  if (!headline) return null;

  const roomySize = run.phase === 'work' ? 40 : 27;
  const size = Math.min(
    cramped && !wide ? 18 : compact ? 24 : roomySize,
    name || headline.length > LONG_HEADLINE ? sizeToFit(headline, width) : Infinity,
  );
  const opensCues = exerciseId in MOVEMENTS && {
    accessibilityHint: copy.t('guide.cues'),
    onPress: () => dialog.show(<MovementDialog exerciseId={exerciseId} />),
  };
  const Frame = opensCues ? Tappable : View;
  return (
    <Frame style={[layout.centred, { minHeight: target.min }]} accessible {...opensCues}>
      {parts && run.phase === 'work' ? (
        !showsPlate(run) && (
          <MovementLines movements={parts} width={width} height={3.6 * size} maxSize={size} />
        )
      ) : (
        <PlayerText size={size} centred style={styles.headline}>
          {headline}
        </PlayerText>
      )}
      {Boolean(detail) && !cramped && (
        <PlayerText preset="detail" size={compact ? 13 : 16} centred>
          {detail}
        </PlayerText>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({ headline: { letterSpacing: -0.5, maxWidth: '100%' } });
