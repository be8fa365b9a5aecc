import { format } from 'date-fns/format';
import { storageOf } from '../support/history';
import { launchPhone } from '../support/phone';
import { DAY, HOUR, MINUTE, NOON, workoutSession } from '../support/runs';

const remindedOn = (weekdays, options) =>
  launchPhone({ storage: storageOf({ reminder: [{ enabled: true, weekdays, time: '18:30' }] }), ...options });

async function train(phone, id = 'warm-up') {
  await phone.start(id);
  await phone.wait(6 * MINUTE);
}

async function remindersOver(phone, days) {
  phone.kill();
  await phone.wait(days * DAY);
  return phone.notifications.delivered.map(({ at }) => format(at, 'EEE d MMM HH:mm'));
}

describe('reminders', () => {
  test('acceptance check 8: nothing today after training, and the same weekday in each week after', async () => {
    const phone = await remindedOn([3]);
    await train(phone);
    expect(await remindersOver(phone, 57)).toEqual(
      ['13 Jan', '20 Jan', '27 Jan', '3 Feb', '10 Feb', '17 Feb', '24 Feb', '3 Mar'].map(
        (date) => `Wed ${date} 18:30`,
      ),
    );
  });

  test('the skipped weekday goes back to weekly when the app is next opened', async () => {
    const phone = await remindedOn([3]);
    await train(phone);
    await phone.lockFor(DAY);
    expect(await remindersOver(phone, 12 * 7)).toHaveLength(12);
  });

  test('Monday and Sunday map correctly', async () => {
    expect(await remindersOver(await remindedOn([1, 7]), 7)).toEqual([
      'Sun 10 Jan 18:30',
      'Mon 11 Jan 18:30',
    ]);
  });

  test('a workout that finishes while locked skips today’s too', async () => {
    const phone = await remindedOn([3]);
    await phone.start('tabata');
    await phone.lock();
    await phone.wait(DAY);
    expect(phone.notifications.delivered.map(({ title }) => title)).not.toContain('Time to train');
  });

  test.each([
    ['paused', 'tabata', 'pause'],
    ['waiting', 'starter', 'finishSet'],
  ])('a run left %s does not skip today’s', async (_, id, action) => {
    const phone = await remindedOn([3]);
    await phone.start(id);
    await phone.tap(action);
    expect((await remindersOver(phone, 1)).at(-1)).toBe('Wed 6 Jan 18:30');
  });

  test('an abandoned session does not skip today’s', async () => {
    const phone = await remindedOn([3]);
    await phone.start('starter');
    await phone.tap('end');
    expect(await remindersOver(phone, 1)).toEqual(['Wed 6 Jan 18:30']);
  });

  test('they follow a change of language', async () => {
    const phone = await remindedOn([3]);
    await phone.changeProfile({ language: 'tr' });
    await remindersOver(phone, 1);
    expect(phone.notifications.delivered).toMatchObject([{ title: 'Antrenman zamanı', sound: 'default' }]);
  });

  test('none are scheduled while denied, and all once allowed in the system settings', async () => {
    const phone = await remindedOn([3, 4], { permission: 'denied' });
    expect(phone.notifications.pending.size).toBe(0);
    phone.notifications.permission = 'granted';
    await phone.lockFor(MINUTE);
    expect(phone.notifications.pending.size).toBe(2);
  });
});

describe('the widget', () => {
  const MONDAYS = [11, 18].map((date) => new Date(2027, 0, date).getTime());

  test('after a week at 1/3, its data gives 0/3 and streak 0 for Monday', async () => {
    const phone = await launchPhone();
    await train(phone);
    expect(phone.out.widget).toEqual({
      sessions: 1,
      goal: 3,
      streak: 1,
      labels: { week: 'This week', streak: 'Day streak' },
      upcoming: MONDAYS.map((from) => ({ from, sessions: 0, goal: 3, streak: 0 })),
    });
  });

  test('follows settings and deletions, and keeps a met week’s streak for one week', async () => {
    const sessions = [2, 1].map((days) => workoutSession('starter', NOON - days * DAY - HOUR));
    const phone = await launchPhone({ storage: storageOf({ sessions }) });
    await phone.changeProfile({ weeklyGoal: 2, language: 'de' });
    expect(phone.out.widget).toMatchObject({
      sessions: 2,
      goal: 2,
      labels: { week: 'Diese Woche' },
      upcoming: [{ streak: 2 }, { streak: 0 }],
    });
    await phone.step(() => phone.use('features/sessions/services/sessionStore').deleteSession(sessions[0]));
    expect(phone.out.widget).toMatchObject({ sessions: 1, streak: 1 });
  });

  test('a failed write changes nothing else', async () => {
    const phone = await launchPhone();
    phone.out.broken = ['@bittingz/expo-widgets'];
    await train(phone);
    expect([phone.out.widget.sessions, phone.storedSessions().length]).toEqual([0, 1]);
    expect(phone.health()).toEqual({ unreadable: [], unsaved: [] });
  });
});
