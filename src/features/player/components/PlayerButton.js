import { StyleSheet } from 'react-native';
import { Icon } from '@/shared/components/Icon';
import { Tappable } from '@/shared/components/Tappable';
import { color, corner, layout, space } from '@/shared/theme';
import { usePlayer } from '../hooks/usePlayer';
import { PlayerText } from './PlayerText';

/** Shows its `title`, or else its `icon`. `small` and `outlined` ones are secondary controls. */
export function PlayerButton({
  title,
  icon,
  label = title,
  primary,
  outlined,
  small = outlined,
  style,
  ...tappableProps
}) {
  const { palette, compact } = usePlayer();
  const ink = primary ? color.onAccent : palette.ink;
  const largeSize = compact ? 20 : 24;
  return (
    <Tappable
      label={label}
      style={[
        layout.centred,
        styles.button,
        outlined
          ? { borderWidth: 1, borderColor: palette.outline }
          : { backgroundColor: primary ? palette.primary : palette.inset },
        style,
      ]}
      {...tappableProps}
    >
      {title ? (
        <PlayerText size={small ? (outlined && !compact ? 18 : 14) : largeSize} tint={ink} centred>
          {title}
        </PlayerText>
      ) : (
        <Icon name={icon} size={small ? 22 : 30} tint={ink} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: corner.row, paddingHorizontal: space.xs } });
