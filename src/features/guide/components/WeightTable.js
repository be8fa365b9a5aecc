import { StyleSheet, View } from 'react-native';
import { LEVELS } from '@/features/profile/constants/choices';
import { Section } from '@/shared/components/Section';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { layout, panel, space } from '@/shared/theme';

// For upper-body and for lower-body movements.
const STARTING_KG = {
  beginner: ['6–12', '8–16'],
  intermediate: ['10–16', '16–24'],
  advanced: ['16–24', '24–32'],
};

function TableRow({ cells, header }) {
  return (
    <View role="row" style={[layout.row, styles.row]} accessible>
      {cells.map((cell, index) => (
        <View
          key={index}
          role={header ? 'columnheader' : 'cell'}
          style={index === 0 ? styles.first : layout.fill}
        >
          <ThemedText preset={header ? 'detail' : 'strong'} style={styles.text}>
            {cell}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

export function WeightTable() {
  const { t } = useCopy();
  return (
    <Section title={t('guide.weights')}>
      <View role="table" aria-label={t('guide.weights')} style={panel.padded}>
        <TableRow header cells={[t('you.level'), t('guide.upperBody'), t('guide.lowerBody')]} />
        {LEVELS.map((level) => (
          <TableRow
            key={level}
            cells={[t(`levels.${level}`), ...STARTING_KG[level].map((range) => `${range} kg`)]}
          />
        ))}
      </View>
      <ThemedText preset="detail">{t('guide.weightsHow')}</ThemedText>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  first: { flex: 1.35 },
  text: { fontSize: 14 },
});
