import { StyleSheet, View } from 'react-native';
import { useAchievements } from '@/features/progress/services/progressStores';
import { ACHIEVEMENTS } from '@/features/progress/utils/achievements';
import { Disc } from '@/shared/components/Disc';
import { Section } from '@/shared/components/Section';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { accent, color, panel, space } from '@/shared/theme';

export function AchievementGrid() {
  const { t } = useCopy();
  const unlockedIds = useAchievements().items.map(({ id }) => id);
  return (
    <Section title={`${t('you.achievements')} ${unlockedIds.length}/${ACHIEVEMENTS.length}`}>
      <View style={styles.grid}>
        {ACHIEVEMENTS.map(({ id, icon }) => {
          const unlocked = unlockedIds.includes(id);
          const title = t(`achievements.${id}`);
          return (
            <View
              key={id}
              style={[panel.plain, styles.cell]}
              accessible
              role="img"
              aria-label={`${title}: ${t(unlocked ? 'you.unlocked' : 'you.locked')}`}
            >
              <Disc
                icon={unlocked ? icon : 'lock'}
                fill={unlocked ? accent.amber : color.border}
                tint={unlocked ? color.onAccent : color.muted}
                size={36}
              />
              <ThemedText preset="detail" tint={unlocked ? color.text : undefined} centred>
                {title}
              </ThemedText>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: {
    flexGrow: 1,
    flexBasis: '45%',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    paddingTop: 12,
  },
});
