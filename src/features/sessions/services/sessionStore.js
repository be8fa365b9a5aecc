import { create } from 'zustand';
import { upgradeSession } from '@/features/programme/upgrade';
import { sumOf } from '@/shared/utils/arithmetic';
import { monthOf } from '@/shared/utils/days';
import { betweenReads } from '@/storage/betweenReads';
import { upgrading } from '@/storage/fieldSchemas';
import { isUnsaved } from '@/storage/health';
import { SESSIONS_PREFIX } from '@/storage/keyRegistry';
import { readRecords, readText } from '@/storage/reading';
import { storedSizes } from '@/storage/sizes';
import { whenStored, writeRecords } from '@/storage/writing';
import { sessionSchema } from './sessionSchema';
import { packSets } from './setsSchema';

const UNKNOWN = { months: [], sessions: [], storedMonths: [], readAfter: '9999' };

/**
 * The `sessions` that have been read, oldest first, and the same as `months` of `{ month, sessions }`.
 * Of the `storedMonths`, all later than `readAfter` have been read.
 */
export const useSessions = create(() => UNKNOWN);

export const isAllRead = ({ readAfter }) => readAfter === '';

export const isReadSince = ({ readAfter }, day) => monthOf(day) > readAfter;

// Key → its sessions, or null until it has been read.
const shards = new Map();
// Month → its entry of `months`, which stays the same object until that month changes.
const months = new Map();
const keysByMonth = new Map();
let areKeysListed = false;
let onMonthChanging = () => {};

/** `listener(month)` is called before that month is written. */
export function beforeMonthChanges(listener) {
  onMonthChanging = listener;
}

const monthOfKey = (key) => monthOf(key.slice(SESSIONS_PREFIX.length));
const keysOf = (month) => [...(keysByMonth.get(month) ?? [])].sort();

function holdShard(key, sessions) {
  const month = monthOfKey(key);
  if (!shards.has(key)) keysByMonth.set(month, [...keysOf(month), key]);
  shards.set(key, sessions);
}

const compareText = (a, b) => (a < b ? -1 : Number(a > b));
// A date's logged sets are one session, which ends anew with each of them.
const byTraining = (a, b) => compareText(a.day, b.day) || compareText(a.endedAt, b.endedAt);

function collectMonth(month) {
  // Of two copies of a session, the one under the month's own key is the later.
  const all = keysOf(month)
    .reverse()
    .flatMap((key) => shards.get(key) ?? []);
  months.set(month, {
    month,
    sessions: [...new Map(all.map((session) => [session.id, session])).values()].sort(byTraining),
  });
  return months.get(month);
}

function publish() {
  const monthsWhere = (test) =>
    [...keysByMonth.keys()]
      .filter((month) => keysByMonth.get(month).some((key) => test(shards.get(key))))
      .sort();
  const storedMonths = monthsWhere((sessions) => sessions?.length !== 0);
  const read = storedMonths.flatMap((month) => months.get(month) ?? []);
  useSessions.setState({
    months: read,
    sessions: [].concat(...read.map(({ sessions }) => sessions)),
    storedMonths,
    readAfter: areKeysListed ? (monthsWhere((sessions) => !sessions).at(-1) ?? '') : UNKNOWN.readAfter,
  });
}

function writeShard(key, sessions) {
  onMonthChanging(monthOfKey(key));
  holdShard(key, sessions);
  collectMonth(monthOfKey(key));
  writeRecords(key, sessions.map(packSets));
}

// Android cannot read a value of over 2 MB, and a set takes up to 150 bytes.
const MAX_SETS_PER_KEY = 8_000;

/** The month's key, or one of its own if that is unread, failing or full. */
function keyFor({ day, id }) {
  const key = SESSIONS_PREFIX + monthOf(day);
  const held = areKeysListed && !shards.has(key) ? [] : shards.get(key);
  const isUsable = held && !isUnsaved(key) && sumOf(held, ({ sets }) => sets.length) < MAX_SETS_PER_KEY;
  return isUsable ? key : `${key}.${id}`;
}

export const findSession = (sessions, id) => sessions.findLast((session) => session.id === id);

const keysHolding = ({ day, id }) =>
  keysOf(monthOf(day)).filter((key) => findSession(shards.get(key) ?? [], id));

/** Saves a session, unless one with its id is saved already. Resolves once it is on the disk. */
export function addSession(session) {
  const [holder] = keysHolding(session);
  if (holder) return whenStored(holder);
  const key = keyFor(session);
  writeShard(key, [...(shards.get(key) ?? []), session]);
  publish();
  return whenStored(key);
}

function replaceSession(old, replacements) {
  for (const key of keysHolding(old)) {
    writeShard(
      key,
      shards.get(key).flatMap((session) => (session.id === old.id ? replacements : [session])),
    );
  }
  publish();
}

export const updateSession = (session) => replaceSession(session, [session]);

export const deleteSession = (session) => replaceSession(session, []);

/** Takes note of the history's keys among `allKeys`, without reading them. */
export function listHistory(allKeys) {
  for (const key of allKeys) if (key.startsWith(SESSIONS_PREFIX) && !shards.has(key)) holdShard(key, null);
  areKeysListed = true;
  publish();
}

async function readMonth(month) {
  const unread = keysOf(month).filter((key) => !shards.get(key));
  for (const key of unread) {
    const sessions = await readRecords(key, upgrading(upgradeSession, sessionSchema));
    if (sessions && shards.get(key) === null) shards.set(key, sessions);
  }
  return (unread.length === 0 && months.get(month)) || collectMonth(month);
}

/** Reads the months from `firstMonth` on, one at a time and oldest first, and shows each to `onMonth`. */
export async function readHistory(firstMonth, onMonth) {
  const wanted = useSessions.getState().storedMonths.filter((stored) => stored >= firstMonth);
  for (const month of wanted) {
    if (month !== wanted[0]) await betweenReads();
    const read = await readMonth(month);
    if (onMonth) await betweenReads().then(() => onMonth(read));
  }
  publish();
}

/** The length of what is stored for some months that have been read, once they have nothing left to write. */
export async function sizeOfMonths(wanted) {
  const keys = wanted.flatMap(keysOf);
  await Promise.all(keys.map(whenStored));
  return sumOf(keys, (key) => storedSizes.get(key));
}

/** The same for any months, at a fraction of the cost of reading their sessions. NaN if one is unreadable. */
export async function measureMonths(wanted) {
  for (const key of wanted.flatMap(keysOf)) await readText(key);
  return sizeOfMonths(wanted);
}

export function forgetHistory() {
  keysByMonth.clear();
  shards.clear();
  months.clear();
  listHistory([]);
}
