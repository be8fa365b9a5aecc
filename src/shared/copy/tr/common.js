export const common = {
  formats: { thousands: '.', decimal: ',' },
  actions: { back: 'Geri' },
  units: { kg: '%{value} kg' },
  levels: { beginner: 'Başlangıç', intermediate: 'Orta', advanced: 'İleri' },
};
