import { useState } from 'react';
import { useCopy } from '../copy';
import { ActionButton } from './ActionButton';

const FIRST = 5;
const MORE = 20;

/** The first few of a list that can grow for years, and a button for more. */
export function ShortList({ items, renderItem }) {
  const { t } = useCopy();
  const [shown, setShown] = useState(FIRST);
  return (
    <>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <ActionButton title={t('actions.showMore')} onPress={() => setShown(shown + MORE)} />
      )}
    </>
  );
}
