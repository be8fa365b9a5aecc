import { useEffect, useRef, useState } from 'react';

export function useDialogFocus() {
  const heading = useRef(null);
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    // A field of the dialog may have taken the focus already.
    if (!heading.current.parentElement.contains(document.activeElement)) heading.current.focus();
    return () => opener.focus({ preventScroll: true });
  }, [opener]);
  return heading;
}
