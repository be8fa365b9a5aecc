import { ScrollView, View } from 'react-native';
import { movementInWords, weightInWords } from '@/features/programme/utils/wording';
import { weightsOf } from '@/features/sessions/utils/weights';
import { useCopy } from '@/shared/copy';
import { dotted } from '@/shared/utils/dotted';
import { PlayerText } from './PlayerText';

// Of the type size, on average.
const LETTER_WIDTH = 0.58;
const LINE_HEIGHT = 1.2;
const GAP_WHEN_WRAPPED = 0.4;
const MIN_SIZE = 14;

/** A complex or a round, as large as fits with one or two lines to a movement. Too many run on, and then scroll. */
export function MovementLines({ movements, width, height, maxSize, tint }) {
  const { t } = useCopy();
  const hasBells = weightsOf(movements).length > 1;
  const lines = movements.map((movement) =>
    dotted(movementInWords(t, movement), hasBells && weightInWords(t, movement.kg)),
  );
  const heightEach = height / lines.length;
  const byWidth = width / (LETTER_WIDTH * Math.max(...lines.map(({ length }) => length)));
  const onOneLine = Math.min(heightEach / LINE_HEIGHT, byWidth, maxSize);
  const wrapped = Math.min(heightEach / (2 * LINE_HEIGHT + GAP_WHEN_WRAPPED), 1.5 * byWidth, maxSize);
  const size = Math.floor(Math.max(MIN_SIZE, onOneLine, wrapped));
  const show = (text, key) => (
    <PlayerText key={key} centred size={size} {...(tint && { tint })}>
      {text}
    </PlayerText>
  );
  if (heightEach / LINE_HEIGHT < MIN_SIZE)
    return (
      <ScrollView nestedScrollEnabled tabIndex={0} style={{ flexGrow: 0, maxHeight: height }}>
        {show(dotted(...lines))}
      </ScrollView>
    );
  const gap = wrapped > Math.max(onOneLine, MIN_SIZE) ? GAP_WHEN_WRAPPED * size : 0;
  return <View style={{ gap, maxWidth: width }}>{lines.map(show)}</View>;
}
