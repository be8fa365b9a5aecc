/** It begins with the cue's time, which is all that a later launch knows of its notification. */
export const cueIdOf = ({ at, kind, run }) => `${at}.${kind}.${run.phaseSerial}`;

export function isCueWithin(cueId, { after, until }) {
  const at = parseInt(cueId, 10);
  return at > after && at <= until;
}
