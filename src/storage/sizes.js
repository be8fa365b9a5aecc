/** Key → the length of its value when it was last read or written. */
export const storedSizes = new Map();
