import { Pressable, StyleSheet } from 'react-native';
import { useFocusOutline } from '../hooks/useFocusOutline';
import { target } from '../theme';

/** The base of every control: a role, a thumb-sized target, and pressed and focused states. */
export function Tappable({ role = 'button', label, disabled, style, children, ...pressableProps }) {
  const [focusHandlers, outline] = useFocusOutline();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
        outline,
      ]}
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
