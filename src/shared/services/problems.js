import { create } from 'zustand';

const MAX_PROBLEMS = 30;
const MAX_DETAIL_LENGTH = 300;

/** The on-device log, oldest first. Storage keeps a copy; nothing sends it anywhere. */
export const useProblems = create(() => ({ entries: [] }));

/** Merges entries into the log. A problem that recurs keeps one line. */
export function addProblems(added) {
  const { entries } = useProblems.getState();
  const fresh = added.filter(
    (entry) => !entries.some((old) => old.source === entry.source && old.detail === entry.detail),
  );
  if (fresh.length === 0) return;
  const merged = [...entries, ...fresh].sort((a, b) => a.at - b.at);
  useProblems.setState({ entries: merged.slice(-MAX_PROBLEMS) });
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
