// A browser always mixes.
export async function mixWithMusic() {}
