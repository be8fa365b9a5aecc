import { createPhoneScheduler } from './phoneScheduler';

export const scheduler = createPhoneScheduler();
