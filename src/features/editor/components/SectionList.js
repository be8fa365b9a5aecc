import { Fragment } from 'react';
import { View } from 'react-native';
import { WRITTEN_REST_BASE_SEC } from '@/features/engine';
import { MAX_SECTIONS } from '@/features/programme/constants/ranges';
import { movementName } from '@/features/programme/utils/wording';
import { withSides } from '@/features/programme/utils/workoutFacts';
import { withSteps } from '@/features/run/utils/plans';
import { sectionName } from '@/features/sessions/utils/sectionResult';
import { ActionButton } from '@/shared/components/ActionButton';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { Dialog } from '@/shared/components/Dialog';
import { ListRow } from '@/shared/components/ListRow';
import { RoundButton } from '@/shared/components/RoundButton';
import { Section } from '@/shared/components/Section';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { accent, layout, space } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';
import { shortDuration } from '@/shared/utils/durations';
import { sectionsCopiedFrom } from '../services/openEditor';
import { roomForSections, sectionOfDraft, withSectionsAdded } from '../utils/draft';
import { totalOf } from '../utils/planWording';
import { problemOfWorkout } from '../utils/workoutProblems';
import { MoveButtons, swapped } from './MoveButtons';
import { SectionEditor } from './SectionEditor';
import { TypeButtons } from './TypeButtons';
import { WorkoutPicker } from './WorkoutPicker';

function AddSectionDialog({ room, onAdd }) {
  const { t } = useCopy();
  const dialog = useDialog();

  function add(sections) {
    dialog.close();
    onAdd(sections);
  }

  return (
    <Dialog atTop title={t('editor.addSection')}>
      <TypeButtons onChoose={(type) => add([{ type, steps: [] }])} />
      <ActionButton testID="cancel" title={t('actions.cancel')} onPress={dialog.close} />
      <Section title={t('editor.copyFrom')}>
        <WorkoutPicker
          isOffered={({ sections }) => sections.length <= room}
          onChoose={(workout) => add(sectionsCopiedFrom(workout))}
        />
      </Section>
    </Dialog>
  );
}

function ClosedSection({ title, section, index, onOpen }) {
  const { t } = useCopy();
  const running = sectionOfDraft(section, index);
  const isSound = running && !problemOfWorkout({ sections: [running] });
  const rest =
    running?.restBeforeSec > 0 && t('editor.afterRest', { time: shortDuration(t, running.restBeforeSec) });
  const total =
    isSound && totalOf(t, withSteps({ restBaseSec: WRITTEN_REST_BASE_SEC, sections: [running] }, withSides));
  const [first, ...others] = section.steps;
  return (
    <ListRow
      title={title}
      detail={dotted(first && movementName(t, first) + (others.length > 0 ? ', …' : ''), total, rest)}
      onPress={onOpen}
    />
  );
}

/** A draft's sections, of which one is open. A lone one has no heading, so a simple workout shows none of this. */
export function SectionList({ draft, checks, onChange }) {
  const { t } = useCopy();
  const dialog = useDialog();
  const { sections, openIndex } = draft;
  const room = roomForSections(draft);
  const changeOpen = (changes) =>
    onChange({
      sections: sections.map((section, index) =>
        index === openIndex ? { ...section, ...changes } : section,
      ),
    });
  const askToAdd = () =>
    dialog.show(
      <AddSectionDialog room={room} onAdd={(added) => onChange(withSectionsAdded(draft, added))} />,
    );

  const askToRemove = (name) =>
    dialog.show(
      <ConfirmDialog
        deletes
        title={t('editor.removeSection', { name })}
        confirmTitle={t('editor.remove')}
        onConfirm={() =>
          onChange({
            sections: sections.filter((_, index) => index !== openIndex),
            openIndex: Math.max(0, openIndex - 1),
          })
        }
      />,
    );

  function renderSection(section, index) {
    const title = `${index + 1}. ${sectionName(t, section)}`;
    if (index !== openIndex)
      return (
        <ClosedSection
          key={index}
          title={title}
          section={section}
          index={index}
          onOpen={() => onChange({ openIndex: index })}
        />
      );
    return (
      <Fragment key={index}>
        {sections.length > 1 && (
          <View style={[layout.row, { gap: space.xs }]}>
            <ThemedText preset="heading" role="heading" aria-level={2} tint={accent.blue} style={layout.fill}>
              {title}
            </ThemedText>
            <MoveButtons
              name={title}
              index={index}
              count={sections.length}
              onMove={(to) => onChange({ sections: swapped(sections, index, to), openIndex: to })}
            />
            <RoundButton
              icon="trash-2"
              label={t('editor.removeSection', { name: title })}
              onPress={() => askToRemove(title)}
            />
          </View>
        )}
        <SectionEditor section={section} index={index} checks={checks} onChange={changeOpen} />
      </Fragment>
    );
  }

  return (
    <>
      {sections.map(renderSection)}
      <ActionButton
        testID="add-section"
        icon="layers"
        title={t('editor.addSection')}
        disabled={room === 0}
        onPress={askToAdd}
      />
      {room === 0 && (
        <ThemedText preset="detail">{t('problems.tooManySections', { max: MAX_SECTIONS })}</ThemedText>
      )}
    </>
  );
}
