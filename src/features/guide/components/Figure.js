import { useMemo } from 'react';
import { View } from 'react-native';
import { movementName } from '@/features/programme/utils/wording';
import { useCopy } from '@/shared/copy';
import { Drawing } from '@/shared/drawing/Drawing';
import { useAnimationTime } from '@/shared/hooks/useAnimationTime';
import { useReducedMotion } from '@/shared/hooks/useReducedMotion';
import { flow } from '@/shared/theme';
import { FIGURES } from '../constants/poses';
import { drawFigure, heightShare } from '../utils/drawFigure';
import { positionAfter } from '../utils/skeleton';

export function Figure({ exerciseId, size, still, style }) {
  const { t } = useCopy();
  const moving = !useReducedMotion() && !still;
  const elapsedMs = useAnimationTime(moving);
  const figure = FIGURES[exerciseId];
  const position = positionAfter(figure, moving ? elapsedMs : 0);
  const height = useMemo(() => Math.round(size * heightShare(figure)), [figure, size]);
  const draw = (pen) => pen.placed({ y: height - size }, () => drawFigure(pen, figure, position, size));
  return (
    <View
      style={[flow.centred, style]}
      accessible
      role="img"
      aria-label={t('guide.figure', { name: movementName(t, { exerciseId }) })}
    >
      <Drawing width={size} height={height} draw={draw} />
    </View>
  );
}
