import { adaptsToRatings } from '@/features/engine';
import { RATINGS } from '@/features/programme/utils/repTargets';
import { Choices } from '@/shared/components/Choices';
import { Section } from '@/shared/components/Section';
import { Words } from '@/shared/components/Words';
import { useCopy } from '@/shared/copy';
import { rateSession } from '../services/rateSession';

export function Rating({ session }) {
  const { t } = useCopy();
  return (
    <Section title={t('results.howWasIt')}>
      <Choices
        label={t('results.howWasIt')}
        options={RATINGS.map((value) => ({ value, title: t(`ratings.${value}`) }))}
        value={session.rating}
        onChange={(rating) => rateSession(session, rating)}
      />
      {adaptsToRatings(session) && <Words preset="detail">{t('results.ratingAdjusts')}</Words>}
    </Section>
  );
}
