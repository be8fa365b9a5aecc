import { nanoid } from 'nanoid/non-secure';
import { check, object, pipe } from 'valibot';
import { MAX_NAME_LENGTH } from '@/features/programme/constants/ranges';
import { sectionsSchema } from '@/features/programme/services/sectionSchema';
import { upgradeWorkout } from '@/features/upgrade';
import { characterCount } from '@/shared/utils/typedInput';
import { shortText, upgrading } from '@/storage/fieldSchemas';
import { KEY } from '@/storage/keyRegistry';
import { createStoredList } from '@/storage/storedState';

const nameSchema = pipe(
  shortText,
  check((name) => characterCount(name) <= MAX_NAME_LENGTH),
);

const workoutSchema = object({ id: shortText, name: nameSchema, sections: sectionsSchema() });

/** The saved timers and own workouts. */
export const useTemplates = createStoredList(KEY.templates, upgrading(upgradeWorkout, workoutSchema), 'id');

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
