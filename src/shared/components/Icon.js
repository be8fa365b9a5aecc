import Feather from '@expo/vector-icons/Feather';
import { color } from '../theme';

export const ICON_FONT = Feather.font;

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, tint = color.text }) {
  return <Feather name={name} size={size} color={tint} aria-hidden />;
}
