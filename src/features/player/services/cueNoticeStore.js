import { boolean } from 'valibot';
import { KEY } from '@/storage/keyRegistry';
import { createStoredValue } from '@/storage/storedState';

/** Whether the player has asked for notifications, and whether it has said that they are off. */
export const useCueNotices = createStoredValue(
  KEY.cueNotices,
  { asked: boolean(), toldOff: boolean() },
  {
    asked: false,
    toldOff: false,
  },
);
