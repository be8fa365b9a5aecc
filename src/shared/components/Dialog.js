import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { useDialog } from '../hooks/useDialog';
import { useDialogFocus } from '../hooks/useDialogFocus';
import { color, corner, panel, space } from '../theme';
import { FormScroll } from './FormScroll';
import { ThemedText } from './ThemedText';

/** A sheet for `useDialog().show`, in thumb reach; `atTop` keeps one with a field clear of the keyboard. */
export function Dialog({ title, message, onDismiss, atTop, children }) {
  const insets = useSafeAreaInsets();
  const heading = useDialogFocus();
  const { close } = useDialog();
  const dismiss = onDismiss ?? close;
  useBackButton(dismiss);
  const margins = { paddingTop: insets.top + space.md, paddingBottom: insets.bottom + space.md };
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.scrim]}
      onAccessibilityEscape={dismiss}
      onKeyDownCapture={({ key }) => key === 'Escape' && dismiss()}
    >
      <FormScroll
        contentContainerStyle={[styles.frame, margins, { justifyContent: atTop ? 'flex-start' : 'flex-end' }]}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[panel.padded, styles.sheet]}>
          <ThemedText
            ref={heading}
            tabIndex={-1}
            preset="heading"
            role="heading"
            aria-level={2}
            style={styles.heading}
          >
            {title}
          </ThemedText>
          {message && <ThemedText tint={color.muted}>{message}</ThemedText>}
          {children}
        </View>
      </FormScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: color.scrim },
  frame: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.md },
  sheet: { width: '100%', maxWidth: 480, borderRadius: corner.sheet, padding: 20, gap: 12 },
  heading: { outlineStyle: 'solid', outlineWidth: 0 },
});
