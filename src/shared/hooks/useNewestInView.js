import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `scrollToTop` when a list has another `newest`. A hidden list cannot be scrolled, so it waits to be shown. */
export function useNewestInView(newest, scrollToTop) {
  const isShowing = useIsFocused();
  const shown = useRef(newest);
  const scroll = useEffectEvent(scrollToTop);
  useEffect(() => {
    if (!isShowing || shown.current === newest) return;
    shown.current = newest;
    scroll();
  }, [isShowing, newest]);
}
