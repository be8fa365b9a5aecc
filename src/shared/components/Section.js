import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Words } from './Words';

export function Section({ title, children, ...viewProps }) {
  return (
    <View style={styles.section} {...viewProps}>
      <Words preset="caps" role="heading" aria-level={2}>
        {title}
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, marginTop: space.sm } });
