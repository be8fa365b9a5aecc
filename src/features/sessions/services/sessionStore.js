import { create } from 'zustand';
import { isUnreadable } from '@/storage/health';
import { SESSIONS_PREFIX } from '@/storage/keyRegistry';
import { KEY_LIST, readRecords } from '@/storage/reading';
import { writeRecords } from '@/storage/writing';
import { packSets, sessionSchema } from './sessionSchema';

/** Every session, oldest first. `whole` is false while part of the history cannot be read. */
export const useSessions = create(() => ({ sessions: [], whole: true }));

// Key → its sessions, for each key that has been read or made.
const shards = new Map();
// The session keys on the device, or null while they are unknown.
let listedKeys = null;

const compareText = (a, b) => (a < b ? -1 : Number(a > b));
const byStart = (a, b) => compareText(a.day, b.day) || compareText(a.startedAt, b.startedAt);

function publish() {
  const byId = new Map();
  for (const key of [...shards.keys()].sort()) {
    for (const session of shards.get(key)) byId.set(session.id, session);
  }
  const whole = listedKeys !== null && listedKeys.every((key) => shards.has(key));
  useSessions.setState({ sessions: [...byId.values()].sort(byStart), whole });
}

function writeShard(key, sessions) {
  shards.set(key, sessions);
  writeRecords(key, sessions.map(packSets));
}

// A month that could not be read is never written over: the session gets a key of its own.
function keyFor({ day, id }) {
  const month = SESSIONS_PREFIX + day.slice(0, 7);
  return shards.has(month) || listedKeys?.includes(month) === false ? month : `${month}.${id}`;
}

function replaceSession(id, replacements) {
  for (const [key, sessions] of shards) {
    if (!sessions.some((session) => session.id === id)) continue;
    writeShard(
      key,
      sessions.flatMap((session) => (session.id === id ? replacements : [session])),
    );
  }
  publish();
}

export const findSession = (sessions, id) => sessions.findLast((session) => session.id === id);

/** Does nothing if a session with this id is saved already. */
export function addSession(session) {
  if (findSession(useSessions.getState().sessions, session.id)) return;
  const key = keyFor(session);
  writeShard(key, [...(shards.get(key) ?? []), session]);
  publish();
}

export const updateSession = (session) => replaceSession(session.id, [session]);

export const deleteSession = (id) => replaceSession(id, []);

export const storedSessions = {
  /** Reads the months that are not in memory yet. */
  async load(allKeys) {
    const keys = allKeys.filter((key) => key.startsWith(SESSIONS_PREFIX));
    const readShard = async (key) => {
      const sessions = await readRecords(key, sessionSchema);
      if (sessions && !shards.has(key)) shards.set(key, sessions);
    };
    await Promise.all(keys.filter((key) => !shards.has(key)).map(readShard));
    listedKeys = isUnreadable(KEY_LIST) ? null : keys;
    publish();
  },
  forget() {
    shards.clear();
    listedKeys = [];
    publish();
  },
};
