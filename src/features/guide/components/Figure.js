import { View } from 'react-native';
import { FIGURES } from '../constants/poses';
import { drawFigure } from '../utils/drawFigure';
import { positionAfter } from '../utils/skeleton';
import { movementName } from '@/features/programme/utils/wording';
import { useCopy } from '@/shared/copy';
import { Drawing } from '@/shared/drawing/Drawing';
import { useAnimationTime } from '@/shared/hooks/useAnimationTime';
import { useReducedMotion } from '@/shared/hooks/useReducedMotion';
import { flow, surface } from '@/shared/theme';

const SIZE = 240;

export function Figure({ exerciseId }) {
  const { t } = useCopy();
  const moving = !useReducedMotion();
  const elapsedMs = useAnimationTime(moving);
  const figure = FIGURES[exerciseId];
  const position = positionAfter(figure, moving ? elapsedMs : 0);
  return (
    <View
      style={[surface.card, flow.centred]}
      accessible
      role="img"
      aria-label={t('guide.figure', { name: movementName(t, exerciseId) })}
    >
      <Drawing width={SIZE} height={SIZE} draw={(pen) => drawFigure(pen, figure, position, SIZE)} />
    </View>
  );
}
