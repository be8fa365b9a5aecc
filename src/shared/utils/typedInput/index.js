// Readers return `{ value }`, or `{ problem: { key, values } }` with a copy key that names the cause.
export { readAmount } from './amounts';
export { readName } from './names';
export { DECIMAL, readNumber } from './numbers';
export { caseless, characterCount, plain, problem } from './text';
export { readTime } from './timesOfDay';
export { readWeight } from './weights';
