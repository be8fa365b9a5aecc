const twoDigits = (value) => String(value).padStart(2, '0');

/** m:ss, however many minutes. */
export const minutesAndSeconds = (seconds) => `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;

/** m:ss, and h:mm:ss from an hour up. */
export const longDuration = (seconds) =>
  seconds < 3600
    ? minutesAndSeconds(seconds)
    : `${Math.floor(seconds / 3600)}:${minutesAndSeconds(seconds % 3600).padStart(5, '0')}`;
