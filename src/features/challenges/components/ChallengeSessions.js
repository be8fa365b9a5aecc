import { useNavigation } from '@react-navigation/native';
import { SessionRow } from '@/features/sessions/components/SessionRow';
import { Section } from '@/shared/components/Section';
import { ShortList } from '@/shared/components/ShortList';

export function ChallengeSessions({ title, sessions }) {
  const navigation = useNavigation();
  if (sessions.length === 0) return null;
  return (
    <Section title={title}>
      <ShortList
        items={[...sessions].reverse()}
        renderItem={(session) => (
          <SessionRow
            key={session.id}
            session={session}
            titledByDay
            onPress={() => navigation.navigate('Session', { sessionId: session.id })}
          />
        )}
      />
    </Section>
  );
}
