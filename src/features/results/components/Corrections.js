import { AddSet } from './AddSet';
import { CorrectTime } from './CorrectTime';
import { CorrectWeight } from './CorrectWeight';
import { LoggedSets } from './LoggedSets';

/** All that can be put right in a saved session, beside its scores. */
export function Corrections({ session }) {
  return (
    <>
      <LoggedSets session={session} />
      <AddSet session={session} />
      <CorrectWeight session={session} />
      <CorrectTime session={session} />
    </>
  );
}
