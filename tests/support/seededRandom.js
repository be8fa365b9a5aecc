import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export function seededRandom(seed) {
  const generator = xoroshiro128plus(seed);
  const between = (min, max) => uniformInt(generator, min, max);
  return {
    between,
    pick: (items) => items[between(0, items.length - 1)],
    chance: (share) => between(1, 1000) <= share * 1000,
  };
}
