import { object, string } from 'valibot';
import { addProblems, useProblems } from '@/shared/services/problems';
import { milliseconds } from './fieldSchemas';
import { KEY } from './keyRegistry';
import { readRecords } from './reading';
import { writeRecords } from './writing';

const problemSchema = object({ at: milliseconds, source: string(), detail: string() });

const save = () => writeRecords(KEY.log, useProblems.getState().entries);

/** Keeps the on-device log across launches. */
export const storedProblemLog = {
  keys: [KEY.log],
  async load() {
    const stored = await readRecords(KEY.log, problemSchema);
    addProblems(stored);
    if (useProblems.getState().entries.length > stored.length) save();
    // Subscribing the same function again changes nothing.
    useProblems.subscribe(save);
  },
  forget: () => useProblems.setState({ entries: [] }),
};
