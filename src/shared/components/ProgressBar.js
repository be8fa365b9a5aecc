import { StyleSheet, View } from 'react-native';
import { color, corner } from '../theme';

/** Decoration: the numbers always stand beside it. `quarters` marks the milestones. */
export function ProgressBar({ fraction, tint, track = color.border, quarters }) {
  return (
    <View style={[styles.track, { backgroundColor: track }]} aria-hidden>
      <View style={[styles.filled, { width: `${Math.min(1, fraction) * 100}%`, backgroundColor: tint }]} />
      {quarters && ['25%', '50%', '75%'].map((left) => <View key={left} style={[styles.mark, { left }]} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: corner.round, overflow: 'hidden' },
  filled: { height: '100%', borderRadius: corner.round },
  mark: { position: 'absolute', width: 2, height: '100%', backgroundColor: color.ground },
});
