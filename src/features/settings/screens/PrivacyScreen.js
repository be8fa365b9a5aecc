import { Page } from '@/shared/components/Page';
import { Section } from '@/shared/components/Section';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useProblems } from '@/shared/services/problems';

const TOPICS = ['data', 'sharing', 'permissions', 'erasing', 'log'];

export function PrivacyScreen({ navigation }) {
  const { t, date } = useCopy();
  const problems = useProblems(({ entries }) => entries);
  return (
    <Page title={t('privacy.title')} onBack={navigation.goBack}>
      <ThemedText>{t('privacy.summary')}</ThemedText>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`privacy.${topic}Title`)}>
          <ThemedText>{t(`privacy.${topic}`)}</ThemedText>
        </Section>
      ))}
      {problems.map(({ at, source, detail }) => (
        <ThemedText key={source + detail} preset="detail" selectable>
          {`${date(at, 'shortDay')} · ${source} · ${detail}`}
        </ThemedText>
      ))}
    </Page>
  );
}
