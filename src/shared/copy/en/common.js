export const common = {
  formats: { thousands: ',', decimal: '.' },
  actions: { back: 'Back' },
  units: { kg: '%{value} kg' },
  levels: { beginner: 'Beginner', intermediate: 'Intermediate', advanced: 'Advanced' },
};
