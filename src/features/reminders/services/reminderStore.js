import { array, boolean, pipe, regex, string } from 'valibot';
import { wholeNumber } from '@/storage/fieldSchemas';
import { KEY } from '@/storage/keyRegistry';
import { createStoredValue } from '@/storage/storedState';

const FIELDS = {
  enabled: boolean(),
  weekdays: array(wholeNumber(1, 7)),
  time: pipe(string(), regex(/^([01]\d|2[0-3]):[0-5]\d$/)),
};

/** Weekday 1 is Monday. */
export const useReminder = createStoredValue(KEY.reminder, FIELDS, {
  enabled: false,
  weekdays: [1, 3, 5],
  time: '18:00',
});
