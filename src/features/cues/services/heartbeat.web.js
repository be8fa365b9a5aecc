// A page never stays live, and without this its launch would load all of expo-audio.
export const isHeartbeatOn = () => false;

export const hasJustBeaten = () => false;

export function onHeartbeat() {}

export function startHeartbeat() {}

export function stopHeartbeat() {}
