import { nanoid } from 'nanoid/non-secure';
import { check, object, pipe } from 'valibot';
import { characterCount } from '@/shared/utils/typedInput';
import { shortText, wholeNumber } from '@/storage/fieldSchemas';
import { KEY } from '@/storage/keyRegistry';
import { createStoredList } from '@/storage/storedState';
import { MAX_NAME_LENGTH, RANGES, TIMER_FIELDS } from '../utils/timerRules';

const nameSchema = pipe(
  shortText,
  check((name) => characterCount(name) <= MAX_NAME_LENGTH),
);

const numbers = (fields) =>
  Object.fromEntries(fields.map((field) => [field, wholeNumber(RANGES[field].min, RANGES[field].max)]));

const timerSchema = object({ id: shortText, name: nameSchema, ...numbers(TIMER_FIELDS) });

export const useTemplates = createStoredList(KEY.templates, timerSchema, 'id');

export const namesOtherThan = (id) =>
  useTemplates
    .getState()
    .items.filter((template) => template.id !== id)
    .map(({ name }) => name);

export const saveTemplate = ({ id = nanoid(12), ...template }) => useTemplates.put({ id, ...template });
