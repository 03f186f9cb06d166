import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Chip } from '@/components/chip';
import { spacing } from '@/theme';

export type CategoryFilter = Schemas['CameraCategory'] | 'all';

const FILTERS: CategoryFilter[] = ['all', 'centre', 'coast', 'tourist', 'district'];

interface CategoryChipsProps {
  value: CategoryFilter;
  onChange: (value: CategoryFilter) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);

  // A filter reset selects the first chip, which may have been scrolled out of view.
  useEffect(() => {
    if (value === 'all') scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [value]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={t(`cameras.filter.${filter}`)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  // With this gap a 320 pt screen shows the edge of the last chip, as the sign that the row scrolls.
  chips: { gap: 6, paddingHorizontal: spacing.lg },
});
