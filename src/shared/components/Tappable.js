import { createContext, use, useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useFocusOutline } from '../hooks/useFocusOutline';
import { screenPresses } from '../services/presses';
import { target } from '../theme';

/** While true, every control inside is inactive and looks it. */
export const ControlsHeld = createContext(false);

/** Called after each tap that acts. */
export const TapFeedback = createContext(null);

/** Rather than from a key or a screen reader, which cannot slip. */
export const isFromPointer = (event) =>
  Boolean(event?.nativeEvent?.changedTouches ?? event?.nativeEvent?.detail);

/**
 * The base of every control: a role, a thumb-sized target, pressed and focused states, and the rule for
 * double taps. One that `repeats` takes quick taps one after another.
 */
export function Tappable({
  role = 'button',
  label,
  disabled,
  repeats,
  onPress,
  style,
  children,
  ...pressableProps
}) {
  const id = useId();
  const [focusHandlers, outline] = useFocusOutline();
  const feedback = use(TapFeedback);
  const inactive = use(ControlsHeld) || disabled;

  function press(event) {
    if (isFromPointer(event) && !screenPresses.admits({ id, repeats })) return;
    onPress();
    feedback?.();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={inactive}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        inactive && styles.disabled,
        outline,
      ]}
      onPress={press}
      {...focusHandlers}
      {...pressableProps}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: target.min, minHeight: target.min },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
