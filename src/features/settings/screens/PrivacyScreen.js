import { Page } from '@/shared/components/Page';
import { Section } from '@/shared/components/Section';
import { Words } from '@/shared/components/Words';
import { useCopy } from '@/shared/copy';
import { useProblems } from '@/shared/services/problems';

const TOPICS = ['data', 'sharing', 'permissions', 'erasing', 'log'];

export function PrivacyScreen({ navigation }) {
  const { t, date } = useCopy();
  const problems = useProblems(({ entries }) => entries);
  return (
    <Page title={t('privacy.title')} onBack={navigation.goBack}>
      <Words>{t('privacy.summary')}</Words>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`privacy.${topic}Title`)}>
          <Words>{t(`privacy.${topic}`)}</Words>
        </Section>
      ))}
      {problems.map(({ at, source, detail }) => (
        <Words key={source + detail} preset="detail" selectable>
          {`${date(at, 'shortDay')} · ${source} · ${detail}`}
        </Words>
      ))}
    </Page>
  );
}
