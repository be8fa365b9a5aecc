import { MOVEMENT_IDS } from '@/features/programme/constants/movements';
import { movementName } from '@/features/programme/utils/wording';
import { caseless } from '@/shared/utils/typedInput';

// "push up", "PUSHUP" and "Push-up" are one movement.
const lettersOf = (name) => caseless(name).replace(/[ -]/g, '');

const guideLetters = (t, exerciseId) => lettersOf(movementName(t, { exerciseId }));

export const guideMovementNamed = (t, text) =>
  MOVEMENT_IDS.find((id) => guideLetters(t, id) === lettersOf(text));

/** The guide's other movements that `text` might mean. With nothing typed, that is all of them. */
export function suggestedMovements(t, text) {
  const typed = lettersOf(text);
  return MOVEMENT_IDS.filter((id) => {
    const letters = guideLetters(t, id);
    return letters !== typed && (letters.includes(typed) || typed.startsWith(letters));
  });
}
