import { Fragment } from 'react';
import { movementName, weightInWords } from '@/features/programme/utils/wording';
import { accentOf } from '@/features/programme/utils/workoutFacts';
import { loggedAmount } from '@/features/sessions/utils/loggedAmount';
import { setIndexesByRound } from '@/features/sessions/utils/rounds';
import { sectionName } from '@/features/sessions/utils/sectionResult';
import { sectionsOf } from '@/features/sessions/utils/sections';
import { weightsOf } from '@/features/sessions/utils/weights';
import { Disc } from '@/shared/components/Disc';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { ShortList } from '@/shared/components/ShortList';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { color } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';
import { SetDialog } from './SetDialog';

const SETS_AT_FIRST = 50;

/** The sets that can be corrected, each with its `index` and the `heading` of a round or section that it opens. */
function rowsOf(t, session) {
  return sectionsOf(session)
    .filter(({ score }) => !score)
    .flatMap((section) => {
      const name = session.sections.length > 1 && `${section.index + 1}. ${sectionName(t, section)}`;
      return setIndexesByRound(section).flatMap((places, round) =>
        places.map((place) => ({
          set: section.sets[place],
          index: section.first + place,
          heading:
            place === places[0] &&
            dotted(name, section.roundSizes && t('session.roundNumber', { number: round + 1 })),
        })),
      );
    });
}

/** A session's sets, round by round. A tap on one changes or removes it. */
export function LoggedSets({ session }) {
  const { t } = useCopy();
  const dialog = useDialog();
  const rows = rowsOf(t, session);
  if (rows.length === 0) return null;
  const hasBells = weightsOf(session.sets).length > 1;
  const renderSet = ({ set, index, heading }) => (
    <Fragment key={index}>
      {Boolean(heading) && (
        <ThemedText preset="strong" role="heading" aria-level={3}>
          {heading}
        </ThemedText>
      )}
      <ListRow
        leading={<Disc number={index + 1} fill={accentOf(session)} size={28} />}
        title={movementName(t, set)}
        detail={dotted(
          loggedAmount(t, set),
          hasBells && weightInWords(t, set.kg),
          set.entered && t('session.entered'),
        )}
        trailing={<Icon name="edit-2" size={16} tint={color.muted} />}
        accessibilityHint={t('session.correctSet')}
        onPress={() => dialog.show(<SetDialog session={session} index={index} />)}
      />
    </Fragment>
  );
  return (
    <Section title={t('session.sets')}>
      <ShortList items={rows} first={SETS_AT_FIRST} renderItem={renderSet} />
    </Section>
  );
}
