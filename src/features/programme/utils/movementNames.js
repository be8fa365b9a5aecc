import { movements as german } from '@/shared/copy/de/movements';
import { movements as english } from '@/shared/copy/en/movements';
import { movements as turkish } from '@/shared/copy/tr/movements';
import { caseless } from '@/shared/utils/typedInput';
import { MOVEMENT_IDS, MOVEMENTS } from '../constants/movements';

const BELL_WORD = /^(KB|KETTLEBELLS?|KUGELHANTEL)$/;
// Cutting the same endings off a singular and its plural leaves them equal, in all three languages.
const PLURAL_ENDING = /(?<=..)(L[AE]R|[ENS])+$/;

const wordsOf = (name) =>
  caseless(name)
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/&/g, ' AND ')
    .split(/[\s\p{P}]+/u);

const withoutBell = (name) => wordsOf(name).filter((word) => !BELL_WORD.test(word));

const stemOf = (word) => word.replace(PLURAL_ENDING, '');

/** What two spellings of one movement have in common. */
const nameKeyOf = (name) => stemOf(withoutBell(name).join('')) || caseless(name);

// The second is for a plural in the middle, as in "Ausfallschritte rückwärts".
const keysOf = (name) => [nameKeyOf(name), withoutBell(name).map(stemOf).join('')];

let guideKeys;

const keysOfGuide = () =>
  (guideKeys ??= MOVEMENT_IDS.map((id) => [
    id,
    [english, german, turkish].flatMap((names) => keysOf(names[id])),
  ]));

/** The guide's movement of this name, whatever its case, spacing, plural or language. */
export function guideMovementNamed(name) {
  const typed = keysOf(name);
  const [id] = keysOfGuide().find(([, keys]) => typed.some((key) => keys.includes(key))) ?? [];
  // A kettlebell squat is no air squat.
  return wordsOf(name).some((word) => BELL_WORD.test(word)) && MOVEMENTS[id]?.equipment !== 'kb'
    ? undefined
    : id;
}

/** A typed name as a step or set holds it. */
export function movementNamed(name) {
  const exerciseId = guideMovementNamed(name);
  return exerciseId ? { exerciseId } : { exerciseId: null, name };
}

/** The guide's movements that `text` might mean, the one that it names first. With nothing typed, all of them. */
export function suggestedMovements(text) {
  const [named, typed] = [guideMovementNamed(text), stemOf(withoutBell(text).join(''))];
  const alike = keysOfGuide().filter(
    ([id, keys]) => id !== named && keys.some((key) => key.includes(typed) || typed.startsWith(key)),
  );
  return [named ?? [], alike.map(([id]) => id)].flat();
}

/** Tells movements apart, whether they are from the guide or typed. */
export const movementKeyOf = ({ exerciseId, name }) => exerciseId ?? nameKeyOf(name ?? '');
