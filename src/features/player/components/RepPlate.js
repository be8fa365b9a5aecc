import { StyleSheet, View } from 'react-native';
import { currentBlock, sidesOf } from '@/features/engine';
import { Tappable } from '@/shared/components/Tappable';
import { useCopy } from '@/shared/copy';
import { color, corner, layout, space } from '@/shared/theme';
import { usePlayer } from '../hooks/usePlayer';
import { fittingSize } from '../utils/dialLayout';
import { Digits } from './Digits';
import { PlayerText } from './PlayerText';
import { RepButton } from './RepButton';

const STEPPER_WIDTH = 52;
const GAP = 12;
const UNIT_HEIGHT = 34;
const MAX_PLATE_HEIGHT = 300;

/** A set of reps: a solid plate, so that it is never taken for a ring of seconds. All of it acts as Done. */
export function RepPlate({ box }) {
  const { t } = useCopy();
  const { run, act, palette } = usePlayer();
  const block = currentBlock(run);
  const count = String(run.reps / sidesOf(block));
  const height = Math.min(box.height, MAX_PLATE_HEIGHT);
  const width = box.width - 2 * (STEPPER_WIDTH + GAP);
  const stepper = { width: STEPPER_WIDTH, height: Math.min(height, 120) };
  return (
    <View style={styles.row}>
      <RepButton by={-1} style={stepper} />
      <Tappable
        accessibilityHint={t('player.done')}
        style={[layout.centred, styles.plate, { width, height, backgroundColor: palette.ink }]}
        onPress={() => act({ type: 'finishSet' })}
      >
        <Digits
          testID="set-reps"
          size={fittingSize({ width, height: height - UNIT_HEIGHT }, Math.max(2, count.length))}
          tint={color.onAccent}
        >
          {count}
        </Digits>
        <PlayerText size={20} tint={color.onAccent} allowFontScaling={false}>
          {t(block.perSide ? 'player.eachSide' : 'player.reps', { count: run.reps })}
        </PlayerText>
      </Tappable>
      <RepButton by={1} style={stepper} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  plate: { borderRadius: corner.sheet, paddingBottom: space.sm },
});
