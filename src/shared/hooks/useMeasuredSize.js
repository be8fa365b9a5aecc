import { useCallback, useState } from 'react';

/** A view's size, and the `onLayout` that measures it. */
export function useMeasuredSize(initial = { width: 0, height: 0 }) {
  const [size, setSize] = useState(initial);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    // The web reports 0×0 for a screen that is covered.
    if (layout.width > 0) setSize({ width: Math.floor(layout.width), height: Math.floor(layout.height) });
  }, []);
  return [size, onLayout];
}
