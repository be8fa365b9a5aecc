import { create } from 'zustand';
import { quietly } from '../problems';
import { scheduler } from './scheduler';

/** Whether notifications are allowed; `status` is null until the system has answered. */
export const useNotificationPermission = create(() => ({ status: null }));

async function learn(ask) {
  const status = await quietly('permission', ask);
  if (status) useNotificationPermission.setState({ status });
}

export const requestNotificationPermission = () => learn(scheduler.requestPermission);

export const refreshNotificationPermission = () =>
  learn(async () => {
    const status = await scheduler.permission();
    // Android allows a second prompt after a refusal, but a refusal is still the answer.
    const refused = useNotificationPermission.getState().status === 'denied';
    return status === 'undetermined' && refused ? 'denied' : status;
  });
