import { View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { WEEKDAYS } from '@/stores/alert-preferences';
import { corners, createThemedStyles, spacing } from '@/theme';

import { formatWeekday } from './weekday-text';

interface WeekdayPickerProps {
  days: number[];
  /** Receives the days in ascending order. */
  onChange: (days: number[]) => void;
}

export function WeekdayPicker({ days, onChange }: WeekdayPickerProps) {
  const styles = useStyles();

  function toggleDay(day: number): void {
    onChange(days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort());
  }

  return (
    <View style={styles.days}>
      {WEEKDAYS.map((day) => {
        const isSelected = days.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-checked={isSelected}
            accessibilityLabel={formatWeekday(day, 'long')}
            onPress={() => toggleDay(day)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text variant="captionStrong" color={isSelected ? 'onAccent' : 'text'}>
              {formatWeekday(day, 'short')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  day: {
    ...corners.button,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.accent },
}));
