const NUMBER = /\d+(?:[.,:]\d+)*/.source;

/** Finds, in one group, a range or a number with one of a language's `units`: "0–600", "10 Wdh.", "16 kg". */
export function amountPatternOf(units) {
  const names = Object.values(units)
    .flatMap((forms) => (typeof forms === 'string' ? forms : Object.values(forms)))
    .flatMap((form) => /\} ([^.%]+)/.exec(form)?.[1] ?? []);
  const unit = ` (?:${['kg', ...names].join('|')})(?![^\\s.,:;!?)])`;
  return new RegExp(`(${NUMBER}(?:–${NUMBER}(?:${unit})?|${unit}))`, 'g');
}
