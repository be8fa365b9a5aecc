import { useCopy } from '../copy';
import { color } from '../theme';
import { Question } from './Question';

/** A dialog for something that did not work, so that it is seen wherever the page is scrolled to. */
export function Failure({ onRetry, ...dialog }) {
  const { t } = useCopy();
  return <Question confirmTitle={t('actions.tryAgain')} fill={color.text} onConfirm={onRetry} {...dialog} />;
}
