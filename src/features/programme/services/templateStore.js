import { nanoid } from 'nanoid/non-secure';
import { check, object, pipe } from 'valibot';
import { characterCount } from '@/shared/utils/typedInput';
import { instant, orElse, shortText, upgrading } from '@/storage/fieldSchemas';
import { KEY } from '@/storage/keyRegistry';
import { createStoredList } from '@/storage/storedState';
import { MAX_NAME_LENGTH } from '../constants/ranges';
import { upgradeWorkout } from '../upgrade';
import { sectionsSchema } from './sectionSchema';

const nameSchema = pipe(
  shortText,
  check((name) => characterCount(name) <= MAX_NAME_LENGTH),
);

export const workoutSchema = object({
  id: shortText,
  name: nameSchema,
  savedAt: orElse(instant),
  sections: sectionsSchema(),
});

/** The saved timers and own workouts. */
export const useTemplates = createStoredList(KEY.templates, upgrading(upgradeWorkout, workoutSchema), 'id');

export const findTemplate = (id) => useTemplates.getState().items.find((template) => template.id === id);

export const saveTemplate = ({ id = nanoid(12), ...template }) =>
  useTemplates.put({ id, ...template, savedAt: new Date().toISOString() });
