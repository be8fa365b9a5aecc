// A page never stays live, and without this its launch would load all of expo-audio.
export function playLoop() {}

export function stopLoop() {}
