import { useNavigation } from '@react-navigation/native';
import { MAX_OWN_CHALLENGES } from '@/features/programme/constants/ranges';
import { ALL_CHALLENGES } from '@/features/programme/constants/workouts';
import { useOwnChallenges } from '@/features/programme/services/ownChallengeStore';
import { ActionButton } from '@/shared/components/ActionButton';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useIsUnreadable } from '@/storage/health';
import { KEY } from '@/storage/keyRegistry';
import { ChallengeCard } from './ChallengeCard';

export function ChallengeList() {
  const { t } = useCopy();
  const navigation = useNavigation();
  const { items } = useOwnChallenges();
  const unreadable = useIsUnreadable(KEY.ownChallenges);
  const isFull = items.length >= MAX_OWN_CHALLENGES;
  return (
    <>
      {[...ALL_CHALLENGES, ...items].map((workout) => (
        <ChallengeCard key={workout.id} workout={workout} />
      ))}
      <ActionButton
        testID="new-challenge"
        icon="plus"
        title={t('challenge.new')}
        disabled={isFull || unreadable}
        onPress={() => navigation.navigate('EditChallenge', {})}
      />
      {isFull && (
        <ThemedText preset="detail">{t('challenge.tooMany', { max: MAX_OWN_CHALLENGES })}</ThemedText>
      )}
    </>
  );
}
