// iOS: one notification that is replaced on every change. A card is described in utils/lockScreenCard.js.
import { scheduler } from '@/shared/services/scheduler/scheduler';

const ID = 'controls';

/** What keeps the app running behind a locked screen: 'audio', 'service', or null for nothing. */
export const LIVE_BY = 'audio';

export const isServiceUp = async () => false;

/** Shows `card`, or nothing for null. A card that `buzzes` vibrates in the app's place. */
export async function showCard(card, buzzes) {
  if (!card) return scheduler.dismissDelivered(ID);
  return scheduler.schedule(ID, null, { ...card, urgent: buzzes, passive: !buzzes, vibration: buzzes });
}

export const followCard = (onPress) => scheduler.onButtonPress(onPress);
