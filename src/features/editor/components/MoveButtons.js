import { RoundButton } from '@/shared/components/RoundButton';
import { useCopy } from '@/shared/copy';

export const swapped = (items, from, to) =>
  Object.assign([...items], { [from]: items[to], [to]: items[from] });

/** Buttons reorder a list, since a screen reader can work them too. */
export function MoveButtons({ name, index, count, onMove }) {
  const { t } = useCopy();
  return (
    <>
      <RoundButton
        icon="arrow-up"
        label={t('editor.moveUp', { name })}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <RoundButton
        icon="arrow-down"
        label={t('editor.moveDown', { name })}
        disabled={index === count - 1}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
}
