export const color = {
  ground: '#0B0B0E',
  card: '#15161A',
  inset: '#1C1E24',
  border: '#2A2D35',
  fieldBorder: '#6B7280',
  text: '#F5F5F7',
  muted: '#9AA0A6',
  onAccent: '#0B0B0E',
  success: '#32D74B',
  danger: '#FF6B6B',
  work: '#D0202F',
  workInset: '#8F1420',
  onWork: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.72)',
};

// Each is light enough to be text on a card and to carry dark text.
export const accent = {
  red: '#FF4757',
  blue: '#5B9DFF',
  green: '#2ED573',
  amber: '#FFA502',
  violet: '#B57BF0',
};

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const corner = { small: 8, row: 16, card: 20, sheet: 28, round: 999 };

export const target = { min: 48, button: 56, player: 64 };

/** A faint tint of a six-digit hex colour. */
export const wash = (hex) => `${hex}14`;
