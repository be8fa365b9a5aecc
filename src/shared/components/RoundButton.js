import { StyleSheet } from 'react-native';
import { corner, layout, panel } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export function RoundButton({ icon, style, ...tappableProps }) {
  return (
    <Tappable style={[panel.sunken, layout.centred, styles.round, style]} {...tappableProps}>
      <Icon name={icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: corner.round } });
