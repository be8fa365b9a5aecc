// A draft is a workout as it is being typed: `{ id, name, openIndex, sections }`, with each section's numbers as
// `texts`. A rest between sections is typed on the later one.
import { effectiveRestSec, followsProfileRest, rungsOf, SECTION_TYPES, traitsOf } from '@/features/engine';
import { MAX_SECTIONS } from '@/features/programme/constants/ranges';
import { clockDuration } from '@/shared/utils/durations';
import { readField, readForm, textsOf } from './fields';

export const EDITABLE_TYPES = Object.keys(SECTION_TYPES).filter((type) => SECTION_TYPES[type].inEditor);

export const isQuickTimer = ({ sections }) => !EDITABLE_TYPES.includes(sections[0].type);

/** The fields that a section shows, in order. */
export function fieldsOf(section, index) {
  const { settings, countsRounds } = traitsOf(section);
  const isOneRound = readField('rounds', section.texts.rounds).value * rungsOf(section) === 1;
  const shown = settings.filter((field) => !isOneRound || field !== 'roundRestSec');
  return [
    ...(index > 0 ? ['restBeforeSec'] : []),
    ...shown.map((field) => (field === 'capSec' ? (countsRounds ? 'minutes' : 'cap') : field)),
  ];
}

export function draftOfSection({ type, steps, untilMissed, capSec, ...numbers }, before) {
  const values = {
    rounds: traitsOf({ type }).forTime ? 1 : undefined,
    ...numbers,
    minutes: capSec && capSec / 60,
    restBeforeSec: before && (before.restAfterSec ?? 0),
  };
  const fields = ['restBeforeSec', 'rounds', 'roundRestSec', 'intervalSec', 'intervals', 'minutes'];
  return {
    type,
    untilMissed,
    steps,
    texts: { ...textsOf(fields, values), cap: capSec ? clockDuration(capSec) : '' },
  };
}

export const draftOf = ({ id, name = '', sections }) => ({
  id,
  name,
  openIndex: 0,
  sections: sections.map((section, index) => draftOfSection(section, sections[index - 1])),
});

/** The section as it would run, with its `restBeforeSec`, or undefined while one of its fields is wrong. */
export function sectionOfDraft(section, index) {
  const { values } = readForm(fieldsOf(section, index), section.texts);
  if (!values) return undefined;
  const { type, untilMissed, steps } = section;
  const { minutes, cap, ...numbers } = values;
  return { type, untilMissed, ...numbers, capSec: minutes ? 60 * minutes : cap, steps };
}

/** Its sections, or undefined while a field of one is wrong. */
export function sectionsOfDraft(draft) {
  const read = draft.sections.map(sectionOfDraft);
  if (read.includes(undefined)) return undefined;
  return read.map(({ restBeforeSec, ...section }, index) => ({
    ...section,
    restAfterSec: read[index + 1]?.restBeforeSec,
  }));
}

const isUnbegun = (section) => section.steps.length === 0 && !traitsOf(section).mayBeBare;

export const roomForSections = (draft) =>
  MAX_SECTIONS - draft.sections.filter((section) => !isUnbegun(section)).length;

/** With `added` at the end and open. They take the place of a circuit that has no step yet. */
export function withSectionsAdded(draft, added) {
  const sections = [
    ...draft.sections.filter((section) => !isUnbegun(section)),
    ...draftOf({ sections: added }).sections,
  ];
  return { ...draft, sections, openIndex: sections.length - 1 };
}

/** A plan's sections as the editor can hold them, with the rests that they have for this trainee. */
export function copiedSections(plan, restScale) {
  const restOf = (seconds) =>
    effectiveRestSec(seconds, plan.restBaseSec, followsProfileRest(plan) ? restScale : 1);
  return plan.sections.map((section) => {
    const type = traitsOf(section).inEditor ? section.type : 'circuit';
    if (!traitsOf({ type }).stepSettings.includes('restSec'))
      return { ...section, steps: section.steps.map(({ restSec, ...step }) => step) };
    const steps = section.steps.map((step) => ({ sets: 1, ...step, restSec: restOf(step.restSec ?? 0) }));
    return { ...section, type, steps, roundRestSec: section.roundRestSec ?? steps.at(-1).restSec };
  });
}
