import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { ThemedText } from './ThemedText';

export function Section({ title, children, ...viewProps }) {
  return (
    <View style={styles.section} {...viewProps}>
      <ThemedText preset="caps" role="heading" aria-level={2}>
        {title}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, marginTop: space.sm } });
