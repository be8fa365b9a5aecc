import { nanoid } from 'nanoid/non-secure';
import { check, literal, nullable, object, optional, pipe, union } from 'valibot';
import { WORKOUT_TYPES } from '@/features/engine';
import { characterCount } from '@/shared/utils/typedInput';
import { listOf, shortText, wholeNumber } from '@/storage/fieldSchemas';
import { KEY } from '@/storage/keyRegistry';
import { createStoredList } from '@/storage/storedState';
import { EDITABLE_TYPES, MAX_STEPS } from '../utils/ownWorkouts';
import { MAX_NAME_LENGTH, RANGES, TIMER_FIELDS } from '../utils/timerRules';

const nameSchema = pipe(
  shortText,
  check((name) => characterCount(name) <= MAX_NAME_LENGTH),
);

const numbers = (fields) =>
  Object.fromEntries(fields.map((field) => [field, wholeNumber(RANGES[field].min, RANGES[field].max)]));

const timerSchema = object({ id: shortText, name: nameSchema, ...numbers(TIMER_FIELDS) });

function ownWorkoutSchema(type) {
  const { settings, stepSettings } = WORKOUT_TYPES[type];
  const step = (amount) =>
    object({
      exerciseId: nullable(shortText),
      name: optional(nameSchema),
      ...numbers([amount, ...stepSettings]),
    });
  return object({
    id: shortText,
    name: nameSchema,
    type: literal(type),
    ...numbers(settings),
    blocks: listOf(union([step('baseReps'), step('timeSec')]), 1, MAX_STEPS),
  });
}

/** The saved timers and own workouts. */
export const useTemplates = createStoredList(
  KEY.templates,
  union([timerSchema, ...EDITABLE_TYPES.map(ownWorkoutSchema)]),
  'id',
);

export const namesOtherThan = (id) =>
  useTemplates
    .getState()
    .items.filter((template) => template.id !== id)
    .map(({ name }) => name);

let isNewestUnseen = false;

export function saveTemplate({ id, ...template }) {
  isNewestUnseen = !id;
  useTemplates.put({ id: id ?? nanoid(12), ...template });
}

/** True once after a template is added, which may be before the list is on screen. */
export function takeUnseenTemplate() {
  const unseen = isNewestUnseen;
  isNewestUnseen = false;
  return unseen;
}
