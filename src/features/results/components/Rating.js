import { RATINGS } from '@/features/programme/utils/repTargets';
import { useSessions } from '@/features/sessions/services/sessionStore';
import { Choices } from '@/shared/components/Choices';
import { Section } from '@/shared/components/Section';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { rateSession, ratingSetsReps } from '../services/rateSession';

export function Rating({ session }) {
  const { t } = useCopy();
  const setsReps = ratingSetsReps(session, useSessions().sessions);
  return (
    <Section title={t('results.howWasIt')}>
      <Choices
        label={t('results.howWasIt')}
        options={RATINGS.map((value) => ({ value, title: t(`ratings.${value}`) }))}
        value={session.rating}
        onChange={(rating) => rateSession(session, rating)}
      />
      <ThemedText preset="detail">
        {t(setsReps ? 'results.ratingAdjusts' : 'results.ratingIsANote')}
      </ThemedText>
    </Section>
  );
}
