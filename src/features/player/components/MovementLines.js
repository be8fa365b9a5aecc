// Of the type size, on average.
import { ScrollView } from 'react-native';
import { movementInWords, weightInWords } from '@/features/programme/utils/wording';
import { weightsOf } from '@/features/sessions/utils/weights';
import { useCopy } from '@/shared/copy';
import { clamp } from '@/shared/utils/arithmetic';
import { dotted } from '@/shared/utils/dotted';
import { PlayerText } from './PlayerText';

const LETTER_WIDTH = 0.58;
const LINE_HEIGHT = 1.2;
const MIN_SIZE = 14;

/** A complex or a round, a movement to a line and as large as fits. Too many for that run on, and then scroll. */
export function MovementLines({ movements, width, height, maxSize, tint }) {
  const { t } = useCopy();
  const hasBells = weightsOf(movements).length > 1;
  const lines = movements.map((movement) =>
    dotted(movementInWords(t, movement), hasBells && weightInWords(t, movement.kg)),
  );
  const byHeight = height / (LINE_HEIGHT * lines.length);
  const byWidth = width / (LETTER_WIDTH * Math.max(...lines.map(({ length }) => length)));
  const text = (
    <PlayerText
      centred
      size={Math.floor(clamp(Math.min(byHeight, byWidth), { min: MIN_SIZE, max: maxSize }))}
      {...(tint && { tint })}
    >
      {lines.join(byHeight < MIN_SIZE ? ' · ' : '\n')}
    </PlayerText>
  );
  if (byHeight >= MIN_SIZE) return text;
  return (
    <ScrollView nestedScrollEnabled tabIndex={0} style={{ flexGrow: 0, maxHeight: height }}>
      {text}
    </ScrollView>
  );
}
