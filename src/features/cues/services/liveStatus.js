import { create } from 'zustand';

/** What keeps the app running behind a locked screen. `service` is Android's: 'off', 'running' or 'failed'. */
export const useLiveStatus = create(() => ({ beating: false, service: 'off' }));
