import { check, nonEmpty, object, pipe, string } from 'valibot';
import { characterCount } from '@/shared/utils/typedInput';
import { wholeNumber } from '@/storage/fieldSchemas';
import { KEY } from '@/storage/keyRegistry';
import { createStoredList } from '@/storage/storedState';
import { MAX_NAME_LENGTH, TIMER_RANGES } from '../utils/timerRules';

const templateSchema = object({
  id: string(),
  name: pipe(
    string(),
    nonEmpty(),
    check((name) => characterCount(name) <= MAX_NAME_LENGTH),
  ),
  ...Object.fromEntries(
    Object.entries(TIMER_RANGES).map(([field, { min, max }]) => [field, wholeNumber(min, max)]),
  ),
});

export const useTemplates = createStoredList(KEY.templates, templateSchema, 'id');
