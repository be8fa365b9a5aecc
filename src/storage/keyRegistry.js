const PREFIX = 'kb1.';
const ANY_FORMAT = /^kb\d+\./;

export const KEY = {
  profile: `${PREFIX}profile`,
  pastGoals: `${PREFIX}pastGoals`,
  repFactors: `${PREFIX}repFactors`,
  templates: `${PREFIX}templates`,
  drafts: `${PREFIX}drafts`,
  ownChallenges: `${PREFIX}ownChallenges`,
  choices: `${PREFIX}choices`,
  challenges: `${PREFIX}challenges`,
  records: `${PREFIX}records`,
  achievements: `${PREFIX}achievements`,
  tally: `${PREFIX}tally`,
  reminder: `${PREFIX}reminder`,
  cueNotices: `${PREFIX}cueNotices`,
  run: `${PREFIX}run`,
  runSeen: `${PREFIX}runSeen`,
  results: `${PREFIX}results`,
  log: `${PREFIX}log`,
};

/** These hold nothing that would be missed, so one that cannot be read counts as empty. */
export const isExpendable = (key) =>
  [KEY.records, KEY.tally, KEY.cueNotices, KEY.runSeen, KEY.results, KEY.log].includes(key);

/** Followed by a session's id, for a run that cannot have the usual key. */
export const SPARE_RUN_PREFIX = `${KEY.run}.`;

/** Followed by a month, as in `2027-01`. */
export const SESSIONS_PREFIX = `${PREFIX}sessions.`;

/** Format 2 keeps the keys of format 1. An older release sees this one, and touches nothing. */
export const FORMAT_MARKER = { key: 'kb2.format', record: { format: 2 } };

export const isOwnKey = (key) => key.startsWith(PREFIX) || key === FORMAT_MARKER.key;

export const isNewerKey = (key) => ANY_FORMAT.test(key) && !isOwnKey(key);
