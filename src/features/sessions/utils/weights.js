import { weightInWords } from '@/features/programme/utils/wording';
import { dotted } from '@/shared/utils/dotted';

/** The different weights among sets or steps, lightest first. */
export const weightsOf = (sets) => [...new Set(sets.flatMap(({ kg }) => kg ?? []))].sort((a, b) => a - b);

/** What sets a session apart from others of its workout: "24 kg · easier". */
export const variantInWords = (t, { sets, easier }) =>
  dotted(weightInWords(t, weightsOf(sets)), easier && t('session.easier'));
