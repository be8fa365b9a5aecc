import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { announce } from '../services/announce';
import { layout, panel, space, target } from '../theme';
import { ActionButton } from './ActionButton';
import { ThemedText } from './ThemedText';

/** A message that does not block the screen. `actions` are the props of its buttons. */
export function Notice({ message, actions = [], style }) {
  useEffect(() => {
    announce(message);
  }, [message]);
  return (
    <View style={[panel.padded, styles.notice, style]}>
      <ThemedText style={styles.message}>{message}</ThemedText>
      {actions.length > 0 && (
        <View style={layout.row}>
          {actions.map((action) => (
            <ActionButton key={action.title} style={styles.action} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 10, gap: 6 },
  message: { fontSize: 14, lineHeight: 18 },
  action: { flex: 1, minHeight: target.min, paddingHorizontal: space.sm },
});
