import { useEffect, useId } from 'react';

/** expo-keep-awake as on Android, where its tags outlive the Activity and the window's flag does not. */
export function createKeepAwakeDouble(app, out) {
  const tags = new Set();
  app.watchers.push((state) => {
    if (state === 'dead') tags.clear();
    if (!app.hasActivity) out.awake = 0;
  });

  const inActivity = (effect) => async (tag) => {
    if (!app.hasActivity) throw new Error('The current activity is no longer available');
    effect(tag);
  };

  const activate = inActivity((tag) => {
    if (tags.size === 0) out.awake = 1;
    tags.add(tag);
  });

  const deactivateKeepAwake = inActivity((tag) => {
    if (tags.delete(tag) && tags.size === 0) out.awake = 0;
  });

  function useKeepAwake(givenTag) {
    const id = useId();
    const tag = givenTag ?? id;
    useEffect(() => {
      activate(tag).catch(() => {});
      return () => void deactivateKeepAwake(tag).catch(() => {});
    }, [tag]);
  }

  return { deactivateKeepAwake, useKeepAwake };
}
