import { useState } from 'react';
import { useCopy } from '../copy';
import { ActionButton } from './ActionButton';

/** The first few of a list that can grow for years, and a button for more. */
export function ShortList({ items, first = 5, renderItem }) {
  const { t } = useCopy();
  const [shown, setShown] = useState(first);
  return (
    <>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <ActionButton
          title={t('actions.showMore')}
          onPress={() => setShown(shown + Math.max(shown, 4 * first))}
        />
      )}
    </>
  );
}
