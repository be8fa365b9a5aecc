import { useMemo } from 'react';
import { View } from 'react-native';
import { movementName } from '@/features/programme/utils/wording';
import { useCopy } from '@/shared/copy';
import { Drawing } from '@/shared/drawing/Drawing';
import { useAnimationTime } from '@/shared/hooks/useAnimationTime';
import { useReducedMotion } from '@/shared/hooks/useReducedMotion';
import { flow, surface } from '@/shared/theme';
import { FIGURES } from '../constants/poses';
import { drawFigure, heightShare } from '../utils/drawFigure';
import { positionAfter } from '../utils/skeleton';

const SIZE = 254;

export function Figure({ exerciseId }) {
  const { t } = useCopy();
  const moving = !useReducedMotion();
  const elapsedMs = useAnimationTime(moving);
  const figure = FIGURES[exerciseId];
  const position = positionAfter(figure, moving ? elapsedMs : 0);
  const height = useMemo(() => Math.round(SIZE * heightShare(figure)), [figure]);
  const draw = (pen) => pen.placed({ y: height - SIZE }, () => drawFigure(pen, figure, position, SIZE));
  return (
    <View
      style={[surface.card, flow.centred]}
      accessible
      role="img"
      aria-label={t('guide.figure', { name: movementName(t, { exerciseId }) })}
    >
      <Drawing width={SIZE} height={height} draw={draw} />
    </View>
  );
}
