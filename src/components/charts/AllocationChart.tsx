import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { categoryPalettes, radii, type Category } from '@/theme';

import { Amount, Percent } from '../Amount';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface AllocationSlice {
  category: Category;
  label: string;
  valueEur: string;
  /** A fraction of the total. */
  weight: string;
}

export function AllocationChart({ slices }: { slices: readonly AllocationSlice[] }): ReactElement {
  return (
    <Column>
      {slices.map(({ category, label, valueEur, weight }) => (
        <Row key={category} accessible gap="sm">
          <View style={[styles.swatch, { backgroundColor: categoryPalettes[category].fill }]} />
          <Text variant="bodyMedium" style={styles.label}>
            {label}
          </Text>
          <Amount value={valueEur} hideCents variant="description" />
          <Percent value={weight} align="right" style={styles.weight} />
        </Row>
      ))}
      <Row gap="xxs">
        {slices.map(({ category, weight }) => (
          <View
            key={category}
            style={[
              styles.segment,
              { flexGrow: Number(weight) * 100, backgroundColor: categoryPalettes[category].fill },
            ]}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: radii.full },
  label: { flex: 1 },
  weight: { minWidth: 64 },
  segment: { minWidth: 4, height: 20, borderRadius: 4 },
});
