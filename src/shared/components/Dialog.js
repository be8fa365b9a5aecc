import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, corner, space, surface } from '../theme';
import { Words } from './Words';

/** A sheet over the screen, in thumb reach; `atTop` keeps one with a field clear of the keyboard. */
export function Dialog({ title, message, onDismiss, atTop, children }) {
  const insets = useSafeAreaInsets();
  const margins = { paddingTop: insets.top + space.md, paddingBottom: insets.bottom + space.md };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
      aria-label={title}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={[styles.frame, margins, { justifyContent: atTop ? 'flex-start' : 'flex-end' }]}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[surface.card, styles.sheet]}>
          <Words preset="heading" role="heading" aria-level={2}>
            {title}
          </Words>
          {message && <Words tint={color.muted}>{message}</Words>}
          {children}
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: color.scrim },
  frame: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.md },
  sheet: { width: '100%', maxWidth: 480, borderRadius: corner.sheet, padding: space.lg, gap: 12 },
});
