import { StyleSheet, View } from 'react-native';
import { currentBlock, sidesOf } from '@/features/engine';
import { Tappable } from '@/shared/components/Tappable';
import { useCopy } from '@/shared/copy';
import { color, corner, layout, space } from '@/shared/theme';
import { usePlayer } from '../hooks/usePlayer';
import { fittingSize } from '../utils/dialLayout';
import { Digits } from './Digits';
import { MovementLines } from './MovementLines';
import { PlayerText } from './PlayerText';
import { RepButton } from './RepButton';

const STEPPER_WIDTH = 52;
const GAP = 12;
const UNIT_HEIGHT = 34;
const MAX_PLATE_HEIGHT = 300;

function Plate({ width, height, children }) {
  const { t } = useCopy();
  const { act, palette } = usePlayer();
  return (
    <Tappable
      accessibilityHint={t('player.done')}
      style={[layout.centred, styles.plate, { width, height, backgroundColor: palette.ink }]}
      onPress={() => act({ type: 'finishSet' })}
    >
      {children}
    </Tappable>
  );
}

/** A set of reps: a solid plate, so that it is never taken for a ring of seconds. All of it acts as Done. */
export function RepPlate({ box }) {
  const { t } = useCopy();
  const { run } = usePlayer();
  const block = currentBlock(run);
  const height = Math.min(box.height, MAX_PLATE_HEIGHT);
  if (block.parts)
    return (
      <Plate width={box.width} height={height}>
        <MovementLines
          movements={block.parts}
          width={box.width - space.lg}
          height={height - space.lg}
          maxSize={40}
          tint={color.onAccent}
        />
      </Plate>
    );
  const count = String(run.reps / sidesOf(block));
  const width = box.width - 2 * (STEPPER_WIDTH + GAP);
  const stepper = { width: STEPPER_WIDTH, height: Math.min(height, 120) };
  return (
    <View style={styles.row}>
      <RepButton by={-1} style={stepper} />
      <Plate width={width} height={height}>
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
      </Plate>
      <RepButton by={1} style={stepper} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  plate: { borderRadius: corner.sheet, paddingBottom: space.sm },
});
