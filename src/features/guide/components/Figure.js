import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { movementName } from '@/features/programme/utils/wording';
import { useCopy } from '@/shared/copy';
import { Drawing } from '@/shared/drawing/Drawing';
import { useReducedMotion } from '@/shared/hooks/useReducedMotion';
import { layout } from '@/shared/theme';
import { FIGURES } from '../constants/poses';
import { drawFigure, figureHeight } from '../utils/drawFigure';
import { positionAfter } from '../utils/skeleton';

export function Figure({ exerciseId, size, still, style }) {
  const { t } = useCopy();
  const moving = !useReducedMotion() && !still;
  const figure = FIGURES[exerciseId];
  const height = useMemo(() => figureHeight(figure, size), [figure, size]);
  const draw = useCallback(
    (pen, elapsedMs) =>
      drawFigure(pen, figure, moving ? positionAfter(figure, elapsedMs) : null, { size, height }),
    [figure, moving, size, height],
  );
  return (
    <View
      style={[layout.centred, style]}
      accessible
      role="img"
      aria-label={t('guide.figure', { name: movementName(t, { exerciseId }) })}
    >
      <Drawing width={size} height={height} draw={draw} durationMs={moving ? Infinity : 0} />
    </View>
  );
}
