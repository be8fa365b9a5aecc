import { Fragment } from 'react';
import { movementName } from '@/features/programme/utils/wording';
import { accentOf } from '@/features/programme/utils/workoutFacts';
import { loggedAmount } from '@/features/sessions/utils/loggedAmount';
import { setIndexesByRound } from '@/features/sessions/utils/rounds';
import { sectionsOf } from '@/features/sessions/utils/sections';
import { Disc } from '@/shared/components/Disc';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { ShortList } from '@/shared/components/ShortList';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { color } from '@/shared/theme';
import { SetDialog } from './SetDialog';

const SETS_AT_FIRST = 50;

/** A session's sets, round by round. A tap on one changes or removes it. */
export function LoggedSets({ session }) {
  const { t } = useCopy();
  const dialog = useDialog();
  if (session.sets.length === 0) return null;
  const [section] = sectionsOf(session);
  const roundOpenedBy = new Map(
    section.roundSizes && setIndexesByRound(section).map(([first], round) => [first, round + 1]),
  );
  const renderSet = (set, index) => (
    <Fragment key={index}>
      {roundOpenedBy.has(index) && (
        <ThemedText preset="strong" role="heading" aria-level={3}>
          {t('session.roundNumber', { number: roundOpenedBy.get(index) })}
        </ThemedText>
      )}
      <ListRow
        leading={<Disc number={index + 1} fill={accentOf(session)} size={28} />}
        title={movementName(t, set)}
        detail={loggedAmount(t, set)}
        trailing={<Icon name="edit-2" size={16} tint={color.muted} />}
        accessibilityHint={t('session.correctSet')}
        onPress={() => dialog.show(<SetDialog session={session} index={index} />)}
      />
    </Fragment>
  );
  return (
    <Section title={t('session.sets')}>
      <ShortList items={session.sets} first={SETS_AT_FIRST} renderItem={renderSet} />
    </Section>
  );
}
