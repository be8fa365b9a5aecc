import { useEffect, useRef, useState } from 'react';
import { screenPresses } from '@/shared/services/presses';

const SLOP_PX = 8;

/**
 * Keeps a touch that was not meant for a slider from changing it: a scroll across it, or the second half of
 * a double tap. Gives the handlers for its frame, its `onValueChange`, and a `key` that puts its thumb back.
 */
export function useSliderTouch(value, onChange) {
  const touch = useRef(null);
  const [key, setKey] = useState(0);
  const pointOf = ({ nativeEvent }) => nativeEvent.changedTouches[0];

  function onTouchStart(event) {
    touch.current = {
      from: pointOf(event),
      value,
      stray: !screenPresses.admits({ id: 'slider', repeats: true }),
    };
  }

  function onTouchMove(event) {
    if (!touch.current) return;
    const { from, decided } = touch.current;
    const [across, down] = ['pageX', 'pageY'].map((axis) => Math.abs(pointOf(event)[axis] - from[axis]));
    if (decided || Math.max(across, down) < SLOP_PX) return;
    touch.current.decided = true;
    touch.current.stray ||= down > across;
    if (touch.current.stray) onChange(touch.current.value);
  }

  const onTouchEnd = () => touch.current?.stray && setKey(key + 1);

  useEffect(() => {
    touch.current = null;
  }, [key]);

  return {
    key,
    frameHandlers: { onTouchStart, onTouchMove, onTouchEnd, onTouchCancel: onTouchEnd },
    onValueChange: (moved) => touch.current?.stray || onChange(moved),
  };
}
