import { readNumber } from './numbers';
import { caseless, problem } from './text';

const KG_PER_POUND = 0.45359237;

// Units in every language of the app, as `caseless` writes them.
const KILOS = /^(KGS?|KILOS?|KILOGRAM[MS]?)$/;
const POUNDS = /^(LBS?|POUNDS?|PFUND|LIBRE)$/;

/** Kilograms within `min` and `max`, from "12,5", "16 kg" or "35 lb". Pounds go to the nearest 0.5 kg. */
export function readWeight(text, { min, max }) {
  const [, amount, unit] = /^(.*?) ?([A-Z]+)\.?$/.exec(caseless(text)) ?? [];
  if (!unit) return readNumber(text, { min, max });

  const { value } = readNumber(amount, { min: -Infinity, max: Infinity });
  if (value === undefined || !(KILOS.test(unit) || POUNDS.test(unit))) return problem('notAWeight');
  const kg = POUNDS.test(unit) ? Math.round(2 * value * KG_PER_POUND) / 2 : value;
  return kg < min || kg > max ? problem('weightOutOfRange', { min, max }) : { value: kg };
}
