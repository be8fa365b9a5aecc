import { StyleSheet } from 'react-native';
import { corner, flow, surface } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export function RoundButton({ icon, style, ...tappableProps }) {
  return (
    <Tappable style={[surface.inset, flow.centred, styles.round, style]} {...tappableProps}>
      <Icon name={icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: corner.round } });
