// A page has no lock screen, and nothing keeps it running while it is hidden.
export const mayStayLive = () => false;

export const SHOWS_CARD_WHILE_OPEN = false;

export const canSoundInBackground = () => false;

export const canVibrateInBackground = () => false;

export async function showCard() {}

export function onCardButton() {}
