import { useWindowDimensions, View } from 'react-native';
import { UnderWayCards } from '@/features/challenges/components/UnderWayCards';
import { currentGoals } from '@/features/progress/services/goals';
import { useTally } from '@/features/progress/services/tallyStore';
import { streakDays } from '@/features/progress/utils/streak';
import { RING_MIN_SEC, weekSummary } from '@/features/progress/utils/week';
import { SessionRow } from '@/features/sessions/components/SessionRow';
import { isAllRead, isReadSince, useSessions } from '@/features/sessions/services/sessionStore';
import { ActionButton } from '@/shared/components/ActionButton';
import { Page } from '@/shared/components/Page';
import { Ring } from '@/shared/components/Ring';
import { Section } from '@/shared/components/Section';
import { StatTiles, UNKNOWN_FIGURE } from '@/shared/components/StatTiles';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useToday } from '@/shared/hooks/useToday';
import { accent, color, layout } from '@/shared/theme';
import { Repeat } from '../components/Repeat';
import { WeekDays } from '../components/WeekDays';

function GoalRing({ count, goal }) {
  const { t } = useCopy();
  const met = count >= goal;
  const size = Math.min(220, Math.round(useWindowDimensions().height / 4));
  return (
    <View style={layout.centred}>
      <Ring
        size={size}
        thickness={size / 12}
        fraction={count / goal || 0}
        tint={met ? color.success : accent.red}
        accessible
        role="img"
        aria-label={t('home.ringLabel', { current: count, total: goal })}
      >
        <ThemedText
          testID="home-ring"
          preset="number"
          allowFontScaling={false}
          style={{ fontSize: size / 4 }}
        >
          {`${count}/${goal}`}
        </ThemedText>
        <ThemedText preset="detail" allowFontScaling={false} style={{ fontSize: Math.min(14, size / 12) }}>
          {t(met ? 'home.goalMet' : 'home.weeklyGoal')}
        </ThemedText>
      </Ring>
    </View>
  );
}

export function HomeScreen({ navigation }) {
  const { t } = useCopy();
  const today = useToday();
  const tally = useTally();
  const goals = currentGoals();
  const history = useSessions();
  const week = weekSummary(history.sessions, today);
  const ifRead = (figure) => (isReadSince(history, week.days[0].day) ? figure : UNKNOWN_FIGURE);
  const streak = tally && goals ? streakDays(tally.streak, { ...goals, today }) : UNKNOWN_FIGURE;
  const { tooShort } = week;
  const last = history.sessions.at(-1);
  const openLast = () => navigation.navigate('Session', { sessionId: last.id });
  return (
    <Page
      title={t('home.title')}
      footer={
        <ActionButton
          icon="play"
          title={t('actions.start')}
          fill={accent.red}
          onPress={() => navigation.navigate('Train')}
        />
      }
    >
      {!last && isAllRead(history) && <ThemedText tint={color.muted}>{t('home.empty')}</ThemedText>}
      <GoalRing count={ifRead(week.ringCount)} goal={goals?.weeklyGoal ?? UNKNOWN_FIGURE} />
      {tooShort > 0 && (
        <ThemedText preset="detail" centred>
          {t('home.tooShort', { count: tooShort, minutes: RING_MIN_SEC / 60 })}
        </ThemedText>
      )}
      <StatTiles
        stats={[
          { testID: 'home-streak', value: streak, label: t('stats.dayStreak') },
          { value: ifRead(week.sessionCount), label: t('stats.sessions', { count: week.sessionCount }) },
          { value: ifRead(week.minutes), label: t('stats.minutes', { count: week.minutes }) },
        ]}
      />
      <UnderWayCards />
      <WeekDays days={week.days} today={today} />
      {last && (
        <Section title={t('home.lastSession')}>
          <SessionRow session={last} dated onPress={openLast} />
          <Repeat session={last} />
        </Section>
      )}
    </Page>
  );
}
