import { createPressTracker } from '@/shared/services/presses';
import { launchPhone } from '../support/phone';
import { phoneScreens } from '../support/phoneScreens';
import { HOUR, MINUTE, NOON } from '../support/runs';

const open = phoneScreens();

describe('the rule', () => {
  const DONE = { id: 'done' };
  const PLUS = { id: 'plus', repeats: true };
  const MINUS = { id: 'minus', repeats: true };

  /** Each press is [control, ms since the last release, x]. */
  function admitted(...presses) {
    jest.useFakeTimers({ now: NOON });
    const tracker = createPressTracker();
    return presses.map(([control, gapMs = 0, x = 0]) => {
      jest.setSystemTime(Date.now() + gapMs);
      tracker.begin({ x, y: 0 });
      jest.setSystemTime(Date.now() + 100);
      return tracker.admits(control);
    });
  }

  test.each([
    ['399 ms later is ignored', [DONE, 399], false],
    ['400 ms later acts', [DONE, 400], true],
    ['48 px away is ignored', [PLUS, 100, 48], false],
    ['49 px away acts', [PLUS, 100, 49], true],
    ['after the clock was set back acts', [DONE, -HOUR], true],
  ])('a second press %s', (_, second, acts) => {
    expect(admitted([DONE], second)).toEqual([true, acts]);
  });

  test('only the same repeatable control takes quick presses', () => {
    expect(admitted([PLUS], [PLUS, 50], [PLUS, 50], [MINUS, 50], [DONE, 50])).toEqual([
      true,
      true,
      true,
      false,
      false,
    ]);
  });

  test('an ignored press counts as the last one, but for no longer than a second', () => {
    expect(admitted(...Array(6).fill([DONE, 200]))).toEqual([true, false, false, false, true, false]);
  });
});

describe('on a phone', () => {
  async function inRest() {
    const phone = await open();
    await phone.start('starter');
    await phone.press('set-done');
    return phone;
  }

  test('two 130 ms presses on Skip, 290 ms apart, open the set', async () => {
    const phone = await inRest();
    await phone.touch('rest-skip', { forMs: 130 });
    await phone.touch('set-done', { afterMs: 290, forMs: 130 });
    expect([phone.run().phase, phone.run().sets.length]).toEqual(['work', 1]);
    await phone.fire('set-done', 'press');
    expect(phone.run().sets).toHaveLength(2);
  });

  test('Done looks inactive for a second after the rest runs out', async () => {
    const phone = await inRest();
    await phone.wait(MINUTE + 999);
    expect(phone.find('set-done')).toBeDisabled();
    expect(phone.find('pause')).toBeEnabled();
    await phone.wait(1);
    expect(phone.find('set-done')).toBeEnabled();
  });

  test('a double press on the lock screen counts one round', async () => {
    const phone = await launchPhone();
    await phone.start('cindy');
    await phone.lock();
    for (const afterMs of [MINUTE, 200, MINUTE]) await phone.pressLocked('+1 round', afterMs);
    expect(phone.run().splitsMs).toHaveLength(2);
  });
});
