import { caseless } from '@/shared/utils/typedInput';

/** What two spellings of one movement have in common. */
export const nameKeyOf = (name) => caseless(name);

/** Tells movements apart, whether they are from the guide or typed. */
export const movementKeyOf = ({ exerciseId, name }) => exerciseId ?? nameKeyOf(name ?? '');
