import { StyleSheet, View } from 'react-native';
import { useCopy } from '../copy';
import { announce } from '../services/announce';
import { flow, space, surface } from '../theme';
import { RoundButton } from './RoundButton';
import { Words } from './Words';

/** A labelled whole number with − and +. */
export function CountControl({ label, value, min, max, onChange }) {
  const { t } = useCopy();
  function change(next) {
    onChange(next);
    announce(`${label}: ${next}`);
  }
  return (
    <View style={[surface.row, flow.row, styles.row]}>
      <Words preset="strong" style={flow.fill}>
        {label}
      </Words>
      <RoundButton
        repeats
        icon="minus"
        label={t('actions.less', { what: label })}
        disabled={value <= min}
        onPress={() => change(value - 1)}
      />
      <Words preset="number" centred style={styles.value}>
        {value}
      </Words>
      <RoundButton
        repeats
        icon="plus"
        label={t('actions.more', { what: label })}
        disabled={value >= max}
        onPress={() => change(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.sm, paddingLeft: space.md, gap: space.xs },
  value: { minWidth: 36 },
});
