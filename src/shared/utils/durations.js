const twoDigits = (value) => String(value).padStart(2, '0');

/** m:ss, however many minutes. */
export const minutesAndSeconds = (seconds) => `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;

/** h:mm:ss from an hour up, for times summed over sessions. */
export const longDuration = (seconds) =>
  seconds < 3600
    ? minutesAndSeconds(seconds)
    : `${Math.floor(seconds / 3600)}:${minutesAndSeconds(seconds % 3600).padStart(5, '0')}`;
