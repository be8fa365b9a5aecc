// A page has no lock screen, and nothing keeps it running while it is hidden.
export const LIVE_BY = null;

export const isServiceUp = async () => false;

export async function showCard() {}

export function followCard() {}
