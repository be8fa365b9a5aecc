// iOS: one notification that is replaced on every change. A card is described in utils/lockScreenCard.js.
import { scheduler } from '@/shared/services/scheduler/scheduler';

const ID = 'controls';

/** App Review allows background audio only for something that can be heard. */
export const mayStayLive = ({ sound, voice }) => sound || voice;

export const SHOWS_CARD_WHILE_OPEN = false;

export const canSoundInBackground = () => true;

export const canVibrateInBackground = () => false;

/** Shows `card`, or nothing for null. A card that `buzzes` vibrates in the app's place. */
export async function showCard(card, buzzes) {
  if (!card) return scheduler.dismissDelivered(ID);
  return scheduler.schedule(ID, null, { ...card, urgent: buzzes, passive: !buzzes, vibration: buzzes });
}

export const onCardButton = (listener) => scheduler.onButtonPress(listener);
