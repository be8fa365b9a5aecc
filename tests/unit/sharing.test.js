import { resultCard } from '@/features/results/utils/resultCard';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { createTranslator } from '@/shared/copy/translator';
import { phoneScreens } from '../support/phoneScreens';
import { recordsFrom } from '../support/progress';
import {
  begin,
  challengeSession,
  DAY,
  MINUTE,
  NOON,
  playOut,
  timerPlan,
  workoutSession,
} from '../support/runs';

const open = phoneScreens();

function cardOf(sessions) {
  const session = sessions.at(-1);
  const records = recordsFrom(sessions).filter(({ sessionId }) => sessionId === session.id);
  return resultCard(createTranslator('en'), { session, sessions, records });
}

test('a finished challenge shows its total, the whole attempt’s time and the record that fell', () => {
  const card = cardOf([
    challengeSession('pullups-500', [200, 200], { now: NOON - DAY }),
    challengeSession('pullups-500', [100], { attempt: { number: 1, reps: 400 } }),
  ]);
  expect([card.stats.map(({ value }) => value), card.recordLines]).toEqual([
    ['500/500', '1:07'],
    ['500 pull-ups · Best time: 1:07'],
  ]);
});

test('a workout names as many records as fit, and a timer has no reps', () => {
  expect(cardOf([workoutSession('full-body', NOON)]).recordLines.slice(2)).toEqual([
    'Push-up · Best set: 10 reps',
    'and 2 more',
  ]);
  const timer = sessionOfRun(playOut(begin(timerPlan(20, 0, 1))));
  expect(cardOf([timer]).stats.map(({ value, label }) => `${value} ${label}`)).toEqual([
    '0:20 Duration',
    '1 Round',
  ]);
});

test('a name whose letters the font lacks is drawn as "My workout"', async () => {
  const phone = await open();
  for (const name of ['腹筋', '💪', 'My workout', 'Hill']) {
    await phone.start({ ...timerPlan(5, 0, 1), name });
    await phone.wait(MINUTE);
    await phone.press('=Share', 'results-done');
  }
  expect(phone.out.shared.map(({ bytes }) => bytes.equals(phone.out.shared[2].bytes))).toEqual([
    true,
    true,
    true,
    false,
  ]);
});
