import { createPressTracker } from '@/shared/services/presses';
import { launchPhone } from '../support/phone';
import { phoneScreens } from '../support/phoneScreens';
import { HOUR, MINUTE, NOON } from '../support/runs';

const open = phoneScreens();

describe('the rule', () => {
  const NOTHING = null;
  const DONE = { id: 'done' };
  const PLUS = { id: 'plus', repeats: true };
  const MINUS = { id: 'minus', repeats: true };

  /** Each press is [control, ms since the last release, x]. */
  function admitted(...presses) {
    let at = NOON;
    const tracker = createPressTracker();
    return presses.map(([control, gapMs = 0, x = 0]) => {
      tracker.begin({ x, y: 0, at: (at += gapMs) });
      const acts = control !== NOTHING && tracker.admits(control);
      tracker.release({ x, y: 0, at: (at += 100) });
      return acts;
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

  test('after a press on nothing, a repeatable control takes a whole burst, and no other acts', () => {
    expect(admitted([NOTHING], [PLUS, 50], [PLUS, 50])).toEqual([false, true, true]);
    expect(admitted([NOTHING], [DONE, 50])).toEqual([false, false]);
  });

  test('a triple tap does not work the stepper that comes under it', () => {
    expect(admitted([DONE], [PLUS, 50], [PLUS, 50])).toEqual([true, false, false]);
  });

  test('two fingers that land together work a control', () => {
    const tracker = createPressTracker();
    for (const offset of [0, 20]) tracker.begin({ x: offset, y: 0, at: offset });
    expect(tracker.admits(DONE)).toBe(true);
  });

  test('the release of a long press works not even a stepper', () => {
    const tracker = createPressTracker();
    tracker.begin({ x: 0, y: 0, at: 0 });
    tracker.spend();
    expect(tracker.admits(PLUS)).toBe(false);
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

  test('a double tap is still one when a slow frame comes between its halves', async () => {
    const phone = await inRest();
    await phone.touch('rest-skip');
    await phone.touch('set-done', { afterMs: 150, lateMs: 600 });
    expect([phone.run().phase, phone.run().sets.length]).toEqual(['work', 1]);
  });

  test('two 130 ms presses on the round counter are one round 399 ms apart, and two at 400', async () => {
    const phone = await open();
    await phone.start('cindy');
    const rounds = [];
    for (const afterMs of [MINUTE, 399, MINUTE, 400]) {
      await phone.touchGesture('count-round', { afterMs, forMs: 130 });
      rounds.push(phone.run().splitsMs.length);
    }
    expect(rounds).toEqual([1, 1, 2, 3]);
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
