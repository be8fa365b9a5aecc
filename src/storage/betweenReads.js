// On a phone each read is answered in a task of its own, so touches and frames get their turn anyway.
export async function betweenReads() {}
