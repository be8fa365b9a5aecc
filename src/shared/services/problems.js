import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

const MAX_PROBLEMS = 30;
const MAX_DETAIL_LENGTH = 300;

/** The on-device log, oldest first. Storage keeps a copy; nothing sends it anywhere. */
export const useProblems = create(() => ({ entries: [] }));

/** Merges entries into the log. A problem that recurs keeps its first line. */
export function addProblems(added) {
  const { entries } = useProblems.getState();
  const merged = [...entries, ...added]
    .sort((a, b) => a.at - b.at)
    .filter(
      (entry, _, all) =>
        entry === all.find(({ source, detail }) => source === entry.source && detail === entry.detail),
    )
    .slice(-MAX_PROBLEMS);
  if (!shallow(merged, entries)) useProblems.setState({ entries: merged });
}

export function logProblem(source, cause) {
  const detail = String(cause?.message ?? cause).slice(0, MAX_DETAIL_LENGTH);
  addProblems([{ at: Date.now(), source, detail }]);
}

/** For side effects that must never stop a workout: a failure is logged and gives undefined. */
export async function quietly(source, effect) {
  try {
    return await effect();
  } catch (error) {
    logProblem(source, error);
    return undefined;
  }
}
