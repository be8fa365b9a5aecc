import { StyleSheet, View } from 'react-native';
import { color, corner } from '../theme';
import { ListRow } from './ListRow';

/** The whole row is the switch, since the system's own is too small for a sweaty thumb. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const knob = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.knob} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={knob}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: corner.round, backgroundColor: color.fieldBorder },
  on: { alignItems: 'flex-end', backgroundColor: color.success },
  knob: { width: 26, height: 26, borderRadius: corner.round, backgroundColor: color.text },
});
