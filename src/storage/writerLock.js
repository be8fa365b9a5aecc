// A phone runs one copy of the app, so it is always the only writer.
export const becomeOnlyWriter = async () => true;

export async function takeOverWriting() {}
