import { boolean, check, object, optional, picklist, pipe, string } from 'valibot';
import { MAX_SECTIONS } from '@/features/programme/constants/ranges';
import { stepsSchema } from '@/features/programme/services/sectionSchema';
import { listOf, shortText, wholeNumber } from '@/storage/fieldSchemas';
import { KEY } from '@/storage/keyRegistry';
import { createStoredList } from '@/storage/storedState';
import { draftOfSection, EDITABLE_TYPES } from '../utils/draft';

const sectionSchema = object({
  type: picklist(EDITABLE_TYPES),
  untilMissed: optional(boolean()),
  steps: stepsSchema,
  texts: object(
    Object.fromEntries(
      Object.keys(draftOfSection({ type: 'circuit' }).texts).map((field) => [field, string()]),
    ),
  ),
});

/** Workouts that were left half built. `slot` says how the editor was opened, so that the same way finds it again. */
export const useDrafts = createStoredList(
  KEY.drafts,
  object({
    slot: shortText,
    draft: pipe(
      object({
        id: shortText,
        name: string(),
        openIndex: wholeNumber(),
        sections: listOf(sectionSchema, 1, MAX_SECTIONS),
      }),
      check(({ openIndex, sections }) => openIndex < sections.length, 'No section is open'),
    ),
  }),
  'slot',
);
