const FORMAT_VERSION = 1;

// The version is part of every key, so no release can write over another format's data.
const PREFIX = `kb${FORMAT_VERSION}.`;
const ANY_FORMAT = /^kb(\d+)\./;

export const KEY = {
  profile: `${PREFIX}profile`,
  pastGoals: `${PREFIX}pastGoals`,
  repFactors: `${PREFIX}repFactors`,
  templates: `${PREFIX}templates`,
  challenges: `${PREFIX}challenges`,
  records: `${PREFIX}records`,
  achievements: `${PREFIX}achievements`,
  reminder: `${PREFIX}reminder`,
  cueNotices: `${PREFIX}cueNotices`,
  run: `${PREFIX}run`,
  runSeen: `${PREFIX}runSeen`,
  log: `${PREFIX}log`,
};

/** Followed by a month, as in `2027-01`. */
export const SESSIONS_PREFIX = `${PREFIX}sessions.`;

export const isOwnKey = (key) => key.startsWith(PREFIX);

export const isNewerKey = (key) => Number(ANY_FORMAT.exec(key)?.[1]) > FORMAT_VERSION;
