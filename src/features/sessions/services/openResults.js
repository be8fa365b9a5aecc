import { object } from 'valibot';
import { create } from 'zustand';
import { shortText } from '@/storage/fieldSchemas';
import { KEY } from '@/storage/keyRegistry';
import { readRecords } from '@/storage/reading';
import { writeRecords } from '@/storage/writing';

/** The session whose Results are showing, and `ranOutAt` if its clock brought them. */
export const useOpenResults = create(() => ({ sessionId: null, ranOutAt: 0 }));

export function showResults(sessionId, ranOutAt = 0) {
  if (sessionId === useOpenResults.getState().sessionId) return;
  writeRecords(KEY.results, sessionId ? [{ sessionId }] : []);
  useOpenResults.setState({ sessionId, ranOutAt });
}

export const closeResults = () => showResults(null);

export const storedResults = {
  keys: [KEY.results],
  async load() {
    const [results] = await readRecords(KEY.results, object({ sessionId: shortText }));
    useOpenResults.setState({ sessionId: results?.sessionId ?? null });
  },
  forget: closeResults,
};
