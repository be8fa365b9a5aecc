import { unbroken } from '@/shared/components/unbroken';
import { createTranslator } from '@/shared/copy/translator';

test.each([
  ['de', 'Liegestütz · 10 Wdh. · 45 s', 'Liegestütz · 10~Wdh. · 45~s'],
  ['de', 'Pause in Sekunden (0–600)', 'Pause in Sekunden (0–^600)'],
  ['de', '1000 Liegestütze', '1000 Liegestütze'],
  ['en', '3 rounds of 5 each side at 12.5 kg.', '3~rounds of 5~each~side at 12.5~kg.'],
  ['en', '10 swings, 16–24 kg', '10 swings, 16–^24~kg'],
  ['tr', '10 tekrar, 2 dk', '10~tekrar, 2~dk'],
])('in %s, no line ends inside an amount of "%s"', (language, text, expected) => {
  const shown = unbroken(text, createTranslator(language).amountPattern);
  expect(shown.replaceAll('\u00a0', '~').replaceAll('\u2060', '^')).toBe(expected);
});
