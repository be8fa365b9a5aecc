import { ProfileChoice, WeeklyGoalControl } from '@/features/profile/components/ProfileChoices';
import { BELL_KG } from '@/features/profile/constants/choices';
import { changeProfile, useProfile } from '@/features/profile/services/profileStore';
import { AllRecords } from '@/features/progress/components/AllRecords';
import { Choices } from '@/shared/components/Choices';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Page } from '@/shared/components/Page';
import { Section } from '@/shared/components/Section';
import { SettingField } from '@/shared/components/SettingField';
import { ControlsHeld } from '@/shared/components/Tappable';
import { LANGUAGES, useCopy } from '@/shared/copy';
import { readWeight } from '@/shared/utils/typedInput';
import { useIsUnreadable } from '@/storage/health';
import { KEY } from '@/storage/keyRegistry';
import { AchievementGrid } from '../components/AchievementGrid';
import { CueSettings } from '../components/CueSettings';
import { ResetButton } from '../components/ResetButton';
import { RestScaleSlider } from '../components/RestScaleSlider';

const LINKS = [
  { screen: 'Reminders', icon: 'bell', titleKey: 'reminders.title' },
  { screen: 'Guide', icon: 'book-open', titleKey: 'guide.title' },
  { screen: 'Privacy', icon: 'shield', titleKey: 'privacy.title' },
];

export function YouScreen({ navigation }) {
  const { t, number } = useCopy();
  const profile = useProfile();
  const unreadable = useIsUnreadable(KEY.profile);
  return (
    <Page title={t('tabs.you')} hasFields>
      <ControlsHeld value={unreadable}>
        <Section title={t('you.training')}>
          <WeeklyGoalControl profile={profile} onChange={changeProfile} />
          <SettingField
            label={t('you.bellWeight')}
            keypad="withUnit"
            value={profile.kbWeightKg}
            format={number}
            read={(text) => readWeight(text, BELL_KG)}
            onSave={(kbWeightKg) => changeProfile({ kbWeightKg })}
          />
        </Section>
        {['goal', 'level'].map((field) => (
          <Section key={field} title={t(`you.${field}`)}>
            <ProfileChoice field={field} profile={profile} onChange={changeProfile} />
          </Section>
        ))}
        <RestScaleSlider profile={profile} />
        <CueSettings profile={profile} />
        <Section title={t('you.language')}>
          <Choices
            label={t('you.language')}
            options={['system', ...LANGUAGES].map((value) => ({ value, title: t(`languages.${value}`) }))}
            value={profile.language}
            onChange={(language) => changeProfile({ language })}
          />
        </Section>
      </ControlsHeld>
      <Section title={t('you.more')}>
        {LINKS.map(({ screen, icon, titleKey }) => (
          <ListRow
            key={screen}
            leading={<Icon name={icon} />}
            title={t(titleKey)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Section>
      <AchievementGrid />
      <Section title={t('you.records')}>
        <AllRecords />
      </Section>
      <ResetButton />
    </Page>
  );
}
