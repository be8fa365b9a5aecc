export const PLAIN_SECONDS_BELOW = 100;

const twoDigits = (value) => String(value).padStart(2, '0');

/** m:ss, and h:mm:ss from an hour up. */
export function clockDuration(seconds) {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

/** The length of a set or a rest, as its countdown shows it: "45 s", or "2:00". */
export const shortDuration = (t, seconds) =>
  seconds < PLAIN_SECONDS_BELOW ? t('units.seconds', { count: seconds }) : clockDuration(seconds);

export function spokenDuration(t, seconds) {
  if (seconds < PLAIN_SECONDS_BELOW) return t('units.secondsLong', { count: seconds });
  const minutes = t('units.minutesLong', { count: Math.floor(seconds / 60) });
  return seconds % 60 === 0 ? minutes : `${minutes} ${spokenDuration(t, seconds % 60)}`;
}
