export const common = {
  formats: { thousands: '.', decimal: ',' },
  actions: { back: 'Zurück' },
  units: { kg: '%{value} kg' },
  levels: { beginner: 'Anfänger', intermediate: 'Geübt', advanced: 'Erfahren' },
};
