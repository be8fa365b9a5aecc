import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import { useDrafts } from '../services/draftStore';
import { draftOf } from '../utils/draft';

const contentsOf = ({ name, sections }) => JSON.stringify([name, sections]);

/** The editor's draft, which opens on `workout` or on what was left in its `slot`, and is stored as it changes. */
export function useDraft(slot, workout) {
  const [opening] = useState(() => workout && draftOf({ id: nanoid(12), ...workout }));
  const [draft, setDraft] = useState(
    () => useDrafts.getState().items.find((left) => left.slot === slot)?.draft ?? opening,
  );
  const isChangedIn = (changed) => !opening || contentsOf(changed) !== contentsOf(opening);
  return {
    draft,
    isChanged: isChangedIn(draft),
    change(changes) {
      const changed = { ...draft, ...changes };
      setDraft(changed);
      if (isChangedIn(changed)) useDrafts.put({ slot, draft: changed });
      else useDrafts.remove(slot);
    },
    discard: () => useDrafts.remove(slot),
  };
}
