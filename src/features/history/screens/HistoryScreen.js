import { useScrollToTop } from '@react-navigation/native';
import { memo, useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHistory } from '@/features/progress/hooks/useHistory';
import { SessionRow } from '@/features/sessions/components/SessionRow';
import { dayInWords } from '@/features/sessions/utils/dayWording';
import { ActionButton } from '@/shared/components/ActionButton';
import { ListPage } from '@/shared/components/ListPage';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useNewestInView } from '@/shared/hooks/useNewestInView';
import { useToday } from '@/shared/hooks/useToday';
import { color, layout, space, target } from '@/shared/theme';
import { BestResults } from '../components/BestResults';

function DayHeading({ day, today }) {
  const copy = useCopy();
  return (
    <ThemedText preset="caps" role="heading" aria-level={2} style={styles.day}>
      {dayInWords(copy, day, today)}
    </ThemedText>
  );
}

// Each row brings its own day heading, so opening the list never groups years of sessions.
const Row = memo(function Row({ session, opensDay, today, navigation }) {
  return (
    <View style={styles.item}>
      {opensDay && <DayHeading day={session.day} today={today} />}
      <SessionRow
        testID="history-row"
        session={session}
        onPress={() => navigation.navigate('Session', { sessionId: session.id })}
      />
    </View>
  );
});

export function HistoryScreen({ navigation }) {
  const { t } = useCopy();
  const today = useToday();
  const { sessions } = useHistory();
  const newestFirst = useMemo(() => [...sessions].reverse(), [sessions]);
  const list = useRef(null);
  useScrollToTop(list);

  useNewestInView(newestFirst[0]?.id, () => list.current.scrollToOffset({ offset: 0, animated: false }));

  const renderItem = useCallback(
    ({ item, index }) => (
      <Row
        session={item}
        opensDay={item.day !== newestFirst[index - 1]?.day}
        today={today}
        navigation={navigation}
      />
    ),
    [newestFirst, today, navigation],
  );

  return (
    <ListPage
      ref={list}
      title={t('tabs.history')}
      data={newestFirst}
      renderItem={renderItem}
      ListEmptyComponent={
        <View style={[styles.empty, styles.day]}>
          <ThemedText tint={color.muted}>{t('history.empty')}</ThemedText>
          <ActionButton title={t('history.pickWorkout')} onPress={() => navigation.navigate('Train')} />
        </View>
      }
    >
      <BestResults />
      <View style={layout.row}>
        <ActionButton
          title={t('history.records')}
          style={styles.link}
          onPress={() => navigation.navigate('Records')}
        />
        <ActionButton
          title={t('history.add')}
          style={styles.link}
          onPress={() => navigation.navigate('AddSession')}
        />
      </View>
    </ListPage>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, minHeight: target.min, paddingHorizontal: space.sm },
  empty: { gap: space.md },
  item: { gap: space.sm, paddingTop: space.sm },
  day: { marginTop: space.md },
});
